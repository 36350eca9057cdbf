import { useEffect, useRef } from 'react';
import type { LocationAccess } from '../../../platform/location';
import { useCapture, useLocationState } from '../../../store/captureHooks';
import { usePlatform } from '../../../store/PlatformContext';

export interface LocationSettings {
  /** Why deliveries are blocked, or null while they are not. */
  blockedAccess: Exclude<LocationAccess, 'granted'> | null;
  openSettings: () => void;
  checkAgain: () => void;
}

export function useLocationSettings(): LocationSettings {
  const { location } = useCapture();
  const { appLifecycle, externalLinks } = usePlatform();
  const access = useLocationState((state) => state.access);
  const wasSettingsOpenedRef = useRef(false);

  useEffect(
    () =>
      appLifecycle.onForegroundChange((isForeground) => {
        // Without permission, a check pauses the Android activity and would run this handler again.
        if (!isForeground || (access !== 'granted' && !wasSettingsOpenedRef.current)) return;
        wasSettingsOpenedRef.current = false;
        void location.checkAccess();
      }),
    [access, appLifecycle, location],
  );

  return {
    blockedAccess: access === 'granted' ? null : access,
    openSettings() {
      wasSettingsOpenedRef.current = true;
      if (access === 'services_disabled') void externalLinks.openLocationSettings();
      else void externalLinks.openAppSettings();
    },
    checkAgain: () => void location.checkAccess(),
  };
}
