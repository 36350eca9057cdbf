import type { AppLifecycle } from '../../src/platform/device';
import { appLifecycle as nativeAppLifecycle } from '../../src/platform/native/appLifecycle';
import { deviceSettings } from './deviceSettings';
import { getLocationAccess } from './location';

/** On a phone, a change of permission or a jump in idle time ends with a return to the app. */
export const appLifecycle: AppLifecycle = {
  isForeground: nativeAppLifecycle.isForeground,
  onForegroundChange(handler) {
    const removeNativeHandler = nativeAppLifecycle.onForegroundChange(handler);
    const unsubscribe = deviceSettings.subscribe((settings, previousSettings) => {
      if (
        settings.idleOffsetMs !== previousSettings.idleOffsetMs ||
        settings.camera !== previousSettings.camera ||
        getLocationAccess(settings) !== getLocationAccess(previousSettings)
      ) {
        handler(true);
      }
    });
    return () => {
      removeNativeHandler();
      unsubscribe();
    };
  },
};
