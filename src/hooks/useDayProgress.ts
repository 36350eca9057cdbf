import { computeDayProgress, type DayProgress } from '../services/orders/dayProgress';
import { useBusinessDate, useProfile } from '../store/sessionHooks';
import { useOrdersWhileFocused } from './useOrdersWhileFocused';

export function useDayProgress(): DayProgress {
  const orders = useOrdersWhileFocused();
  const today = useBusinessDate();
  const { businessTimeZone } = useProfile();
  return computeDayProgress(orders, today, businessTimeZone);
}
