import { useEffect, useState } from 'react';
import { useUserSession } from '../store/UserSessionProvider';

/** Returns the server's time in epoch milliseconds, and re-renders the caller every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const { clock } = useUserSession();
  const [nowMs, setNowMs] = useState(clock.getTimeMs);
  useEffect(() => {
    const intervalId = setInterval(() => setNowMs(clock.getTimeMs()), intervalMs);
    return () => clearInterval(intervalId);
  }, [clock, intervalMs]);
  return nowMs;
}
