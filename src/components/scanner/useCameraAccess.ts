import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';
import { usePlatform } from '../../store/PlatformContext';

export type CameraAccess = 'checking' | 'granted' | 'denied';

async function readCameraAccess(): Promise<CameraAccess> {
  return (await Camera.getCameraPermissionsAsync()).granted ? 'granted' : 'denied';
}

async function requestCameraAccess(): Promise<CameraAccess> {
  if ((await readCameraAccess()) === 'granted') return 'granted';
  return (await Camera.requestCameraPermissionsAsync()).granted ? 'granted' : 'denied';
}

/** Asks for camera permission once `isNeeded`, and notices a change made in the phone's settings. */
export function useCameraAccess(isNeeded: boolean): CameraAccess {
  const { appLifecycle } = usePlatform();
  const [access, setAccess] = useState<CameraAccess>('checking');

  useEffect(() => {
    if (!isNeeded) return;
    const updateAccess = (result: Promise<CameraAccess>): void =>
      void result.then(setAccess, () => setAccess('denied'));
    updateAccess(requestCameraAccess());
    // Only reads: a request pauses the Android activity, which would run this handler again.
    return appLifecycle.onForegroundChange((isForeground) => {
      if (isForeground) updateAccess(readCameraAccess());
    });
  }, [appLifecycle, isNeeded]);

  return access;
}
