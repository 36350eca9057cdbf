import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

/** `modules/play-services`. Without them, expo-location starts a watch that never reports. */
interface PlayServicesModule {
  isAvailable(): boolean;
}

/** False on an Android phone whose Google Play services are absent, disabled or too old. */
export function hasRequiredPlayServices(): boolean {
  return (
    Platform.OS !== 'android' ||
    requireNativeModule<PlayServicesModule>('PlayServices').isAvailable()
  );
}
