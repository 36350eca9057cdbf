import { getBusinessDate } from '@constancia/domain';
import type { SessionContext } from '../session/sessionContext';

const MINUTE_MS = 60_000;

/**
 * Keeps `stores.businessDate` current, and returns the function that stops doing so. Checking on
 * each minute boundary also follows a corrected clock and daylight saving time.
 */
export function startBusinessDateTimer({ platform, stores, orders }: SessionContext): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function updateBusinessDate(): void {
    clearTimeout(timer);
    timer = setTimeout(updateBusinessDate, MINUTE_MS - (Date.now() % MINUTE_MS));
    const businessDate = getBusinessDate(Date.now(), stores.profile.getState().businessTimeZone);
    if (businessDate === stores.businessDate.getState()) return;
    stores.businessDate.setState(businessDate);
    orders.publishRescheduledOrders();
  }

  updateBusinessDate();
  const removeForegroundHandler = platform.appLifecycle.onForegroundChange(updateBusinessDate);
  return () => {
    clearTimeout(timer);
    removeForegroundHandler();
  };
}
