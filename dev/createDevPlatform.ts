import { version as appVersion } from '../package.json';
import { generateId } from '../src/platform/native/ids';
import { keyValueStorage } from '../src/platform/native/keyValueStorage';
import { createSignInBrowser } from '../src/platform/native/signInBrowser';
import type { Platform } from '../src/platform/platform';
import { DEV_API_URL } from './apiBaseUrl';
import { appLifecycle } from './fakes/appLifecycle';
import { biometrics } from './fakes/biometrics';
import { installCamera } from './fakes/camera';
import { trackScannedCode } from './fakes/courierRoute';
import { DatePicker } from './fakes/DatePicker';
import { openEvidenceFiles } from './fakes/evidenceFiles';
import { externalLinks } from './fakes/externalLinks';
import { feedback } from './fakes/feedback';
import { fileSharing } from './fakes/fileSharing';
import { idleClock, systemClock } from './fakes/clocks';
import { localNotifications } from './fakes/localNotifications';
import { location } from './fakes/location';
import { connectivity, installOfflineSwitch } from './fakes/network';
import { inAppCamera, photoCapture } from './fakes/photoCapture';
import { createPushChannel } from './fakes/pushChannel';
import { installQrDecoder } from './fakes/qrDecoder';
import { onRingCode } from './fakes/ringScanner';
import { secureStorage } from './fakes/secureStorage';
import { openSqliteConnection } from './fakes/sqliteConnection';
import { StreetMap } from './fakes/StreetMap';
import { SIGN_IN_REDIRECT_PATH } from './signInRedirect';

/** Returns the real adapters that work in a browser, and stand-ins for the rest. Call it once. */
export function createDevPlatform(): Platform {
  installOfflineSwitch();
  installCamera();
  installQrDecoder(trackScannedCode);
  onRingCode(trackScannedCode);

  return {
    apiBaseUrl: DEV_API_URL,
    appVersion,
    generateId,
    keyValueStorage,
    openSqliteConnection,
    feedback,
    signInBrowser: createSignInBrowser({
      apiBaseUrl: DEV_API_URL,
      secureStorage,
      redirectUri: window.location.origin + SIGN_IN_REDIRECT_PATH,
    }),
    secureStorage,
    openEvidenceFiles,
    createPushChannel,
    location,
    biometrics,
    photoCapture,
    inAppCamera,
    fileSharing,
    localNotifications,
    connectivity,
    appLifecycle,
    systemClock,
    idleClock,
    externalLinks,
    // The stand-ins are drawn in the app's own theme.
    setSystemTheme: () => {},
    MapView: StreetMap,
    DatePicker,
  };
}
