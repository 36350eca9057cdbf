import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useCapture } from '../store/captureHooks';

/** Runs the GPS while the screen is focused, so that a fix is at hand when it is needed. */
export function useLocationWatch(): void {
  const { location } = useCapture();
  useFocusEffect(
    useCallback(() => {
      void location.checkAccess();
      return location.retainWatch();
    }, [location]),
  );
}
