import { createContext, useContext } from 'react';

/** Holds the function that restarts the inactivity timer. It does nothing while signed out. */
export const ActivityContext = createContext<() => void>(() => {});

/** For input that bypasses the root touch observer: typing, scans, native gestures and modals. */
export function useRecordActivity(): () => void {
  return useContext(ActivityContext);
}

/** Returns an `onStartShouldSetResponderCapture` handler that records a touch without claiming it. */
export function useTouchObserver(): () => boolean {
  const recordActivity = useRecordActivity();
  return () => {
    recordActivity();
    return false;
  };
}
