import { AppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle } from '../device';

// iOS reports `inactive` under Face ID and permission dialogs, while the app keeps running.
const isForegroundState = (state: AppStateStatus): boolean => state !== 'background';

export const appLifecycle: AppLifecycle = {
  isForeground: () => isForegroundState(AppState.currentState),

  onForegroundChange(handler) {
    let isForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', (state) => {
      if (isForegroundState(state) === isForeground) return;
      isForeground = !isForeground;
      handler(isForeground);
    });
    return () => subscription.remove();
  },
};
