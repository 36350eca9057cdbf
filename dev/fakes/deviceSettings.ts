import type { Coordinates } from '@constancia/domain';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { BiometricResult } from '../../src/platform/device';
import type { LocationAccess } from '../../src/platform/location';
import type { RingLayout } from './ringKeystrokes';

export type LocationMode =
  'at_address' | 'outside_zone' | 'weak' | 'mocked' | 'none' | Exclude<LocationAccess, 'granted'>;

export interface FixedPosition extends Coordinates {
  accuracyM?: number | null;
  mocked?: boolean;
}

export interface DeviceSettings {
  location: LocationMode | FixedPosition;
  isOffline: boolean;
  biometricResult: BiometricResult;
  /** `webcam` uses the browser's own video device. */
  camera: 'simulated' | 'webcam' | 'denied';
  /** `viewfinder` opens the app's own camera, as on Android. The others answer at once. */
  photoResult: 'captured' | 'cancelled' | 'viewfinder';
  isStorageFull: boolean;
  /** Without streets, the map is that of an Android build with no Google Maps key. */
  hasStreetMap: boolean;
  /** The system's text size, where 2 is 200 %. */
  fontScale: number;
  /** How far the inactivity lock's clock runs ahead of the real one. */
  idleOffsetMs: number;
  /** How far the phone's date and time are set ahead. The time since boot is not affected. */
  clockOffsetMs: number;
  /** The phone's layout for hardware keyboards. The ring always sends US key positions. */
  ringLayout: RingLayout;
  isCapsLockOn: boolean;
  /** Whether the ring starts each code with the symbology identifier of QR codes. */
  hasSymbologyPrefix: boolean;
}

/** The state of the simulated phone. Like a phone's, it survives a restart of the app. */
export const deviceSettings = createStore<DeviceSettings>()(
  persist(
    (): DeviceSettings => ({
      location: 'at_address',
      isOffline: false,
      biometricResult: 'passed',
      camera: 'simulated',
      photoResult: 'captured',
      isStorageFull: false,
      hasStreetMap: true,
      fontScale: 1,
      idleOffsetMs: 0,
      clockOffsetMs: 0,
      ringLayout: 'us',
      isCapsLockOn: false,
      hasSymbologyPrefix: false,
    }),
    { name: 'dev.deviceSettings' },
  ),
);

export function onSettingChange(key: keyof DeviceSettings, handler: () => void): () => void {
  return deviceSettings.subscribe((settings, previousSettings) => {
    if (settings[key] !== previousSettings[key]) handler();
  });
}
