import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useRecordActivity } from '../store/ActivityContext';

/** While `isEnabled`, Android's back button calls `onBack` instead of leaving the screen. */
export function useHardwareBack(isEnabled: boolean, onBack: () => void): void {
  const recordActivity = useRecordActivity();
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      recordActivity();
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, onBack, recordActivity]);
}
