import { useDeferredValue, useMemo } from 'react';
import { computeDayProgress, type DayProgress } from '../services/orders/dayProgress';
import { useBusinessDate, useProfile } from '../store/sessionHooks';
import { useOrdersWhileFocused } from './useOrdersWhileFocused';

export function useDayProgress(): DayProgress {
  // Deferred, so that a screen returns from a delivery without waiting for the recount.
  const orders = useDeferredValue(useOrdersWhileFocused());
  const today = useBusinessDate();
  const { businessTimeZone } = useProfile();
  return useMemo(
    () => computeDayProgress(orders, today, businessTimeZone),
    [orders, today, businessTimeZone],
  );
}
