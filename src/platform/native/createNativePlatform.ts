import Constants from 'expo-constants';
import { Appearance, Platform as ReactNativePlatform } from 'react-native';
import { createInAppCamera } from '../inAppCamera';
import type { Platform } from '../platform';
import { parseApiBaseUrl } from './apiBaseUrl';
import { appLifecycle } from './appLifecycle';
import { biometrics } from './biometrics';
import { createConnectivity } from './connectivity';
import { deleteFileIfPresent, openEvidenceFiles } from './evidenceFiles';
import { externalLinks } from './externalLinks';
import { createFeedback } from './feedback';
import { createFileSharing } from './fileSharing';
import { generateId } from './ids';
import { keyValueStorage } from './keyValueStorage';
import { createLocalNotifications } from './localNotifications';
import { location } from './location';
import { NativeDatePicker } from './NativeDatePicker';
import { NativeMapView } from './NativeMapView';
import { createPhotoCapture } from './photoCapture';
import { hasRequiredPlayServices } from './playServices';
import { createNativePushChannel } from './pushChannel';
import { secureStorage } from './secureStorage';
import { createSignInBrowser } from './signInBrowser';
import { openSqliteConnection } from './sqliteConnection';
import { createSystemClock } from './systemClock';

interface NativePlatformOptions {
  /** For Android without a Google Maps key or Play services, which the native map needs. */
  FallbackMapView: Platform['MapView'];
}

export function createNativePlatform({ FallbackMapView }: NativePlatformOptions): Platform {
  const apiBaseUrl = parseApiBaseUrl(process.env.EXPO_PUBLIC_API_URL);
  const hasNativeMap =
    ReactNativePlatform.OS === 'ios' ||
    (Constants.expoConfig?.extra?.hasGoogleMapsApiKey === true && hasRequiredPlayServices());

  const inAppCamera = createInAppCamera();
  const systemClock = createSystemClock();
  return {
    apiBaseUrl,
    appVersion: Constants.expoConfig?.version ?? '',
    generateId,
    systemClock,
    idleClock: systemClock,
    secureStorage,
    keyValueStorage,
    openSqliteConnection,
    openEvidenceFiles,
    createPushChannel: (options) => createNativePushChannel(apiBaseUrl, options),
    signInBrowser: createSignInBrowser({ apiBaseUrl, secureStorage }),
    location,
    biometrics,
    photoCapture: createPhotoCapture(inAppCamera, deleteFileIfPresent),
    inAppCamera,
    fileSharing: createFileSharing(),
    localNotifications: createLocalNotifications(),
    connectivity: createConnectivity(),
    appLifecycle,
    feedback: createFeedback(),
    externalLinks,
    setSystemTheme: (theme) =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    MapView: hasNativeMap ? NativeMapView : FallbackMapView,
    DatePicker: NativeDatePicker,
  };
}
