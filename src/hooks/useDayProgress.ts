import { useMemo } from 'react';
import { computeDayProgress, type DayProgress } from '../services/orders/dayProgress';
import { useBusinessDate, useOrders, useProfile } from '../store/sessionHooks';

export function useDayProgress(): DayProgress {
  const orders = useOrders();
  const today = useBusinessDate();
  const { businessTimeZone } = useProfile();
  return useMemo(
    () => computeDayProgress(orders, today, businessTimeZone),
    [orders, today, businessTimeZone],
  );
}
