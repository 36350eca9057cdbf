import { useEffect, useState } from 'react';

/** Returns epoch milliseconds, and re-renders the caller every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const intervalId = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(intervalId);
  }, [intervalMs]);
  return nowMs;
}
