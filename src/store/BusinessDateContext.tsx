import { getBusinessDate } from '@constancia/domain';
import { createContext, useCallback, useContext, useMemo, useSyncExternalStore } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { createFormatter } from '../i18n/formatter';
import { useLanguage } from '../i18n/i18n';
import { FormatterContext } from '../i18n/useFormatter';
import { usePlatform } from './PlatformContext';

// Polling, unlike a timer set for midnight, also follows a change of the phone's clock.
const DATE_POLL_INTERVAL_MS = 15_000;

/** Provides today's date in the company's time zone, and the formatter that depends on it. */
export function BusinessDateProvider({
  timeZone,
  children,
}: {
  timeZone: string;
  children: ReactNode;
}): ReactElement {
  const { appLifecycle } = usePlatform();
  const language = useLanguage();
  const subscribe = useCallback(
    (checkDate: () => void) => {
      const intervalId = setInterval(checkDate, DATE_POLL_INTERVAL_MS);
      const unsubscribe = appLifecycle.onForegroundChange(checkDate);
      return () => {
        clearInterval(intervalId);
        unsubscribe();
      };
    },
    [appLifecycle],
  );
  const today = useSyncExternalStore(subscribe, () => getBusinessDate(Date.now(), timeZone));
  const formatter = useMemo(
    () => createFormatter({ language, timeZone, today }),
    [language, timeZone, today],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

/** Returns today as `YYYY-MM-DD`, and re-renders the caller when the date changes. */
export function useBusinessDate(): string {
  return useContext(FormatterContext).today;
}
