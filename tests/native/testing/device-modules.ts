import { createHash, randomFillSync, randomUUID } from 'node:crypto';
import appConfig from '../../../app.config';
import { getGrantedPermission } from './camera-modules';
import { SharedObject } from './expo-objects';
import { listNoOpMethods, type Runtime } from './runtime';

export const TASK_EVENT_NAME = 'TaskManager.executeTask';
const LOCATION_INTERVAL_MS = 250;

function createLocationModule({ phone, global }: Runtime) {
  const timerIdByWatchId = new Map<number, number>();
  return {
    getForegroundPermissionsAsync: getGrantedPermission,
    hasServicesEnabledAsync: async () => true,
    async watchPositionImplAsync(watchId: number) {
      const emitLocation = () => {
        if (!phone.hasPlayServices) return;
        const coords = { latitude: phone.position.lat, longitude: phone.position.lng, accuracy: 8 };
        const location = { coords, timestamp: phone.getTimeMs() };
        global.expo.modules.ExpoLocation.emit('Expo.locationChanged', { watchId, location });
      };
      timerIdByWatchId.set(watchId, global.setInterval(emitLocation, LOCATION_INTERVAL_MS));
    },
    removeWatchAsync: async (watchId) => global.clearInterval(timerIdByWatchId.get(watchId)),
  };
}

function createBrowserModule({ phone, emitDeviceEvent }: Runtime) {
  return {
    // Android's browser is another activity, which returns the redirect as a link.
    async openBrowserAsync(url: string) {
      emitDeviceEvent('appStateDidChange', { app_state: 'background' });
      const redirectToApp = (appUrl: string) => {
        emitDeviceEvent('url', { url: appUrl });
        emitDeviceEvent('appStateDidChange', { app_state: 'active' });
      };
      phone.browser = { url, redirectToApp };
      return { type: 'opened' };
    },
    async openAuthSessionAsync(url: string) {
      const appUrl = await new Promise((redirectToApp) => (phone.browser = { url, redirectToApp }));
      return { type: 'success', url: appUrl };
    },
  };
}

function createNotificationModules({ phone: { notificationById } }: Runtime) {
  return {
    ExpoNotificationPermissionsModule: { getPermissionsAsync: getGrantedPermission },
    ExpoNotificationChannelManager: listNoOpMethods('setNotificationChannelAsync'),
    ExpoNotificationPresenter: listNoOpMethods(
      'dismissNotificationAsync',
      'dismissAllNotificationsAsync',
    ),
    ExpoNotificationsEmitter: { getLastNotificationResponse: () => null },
    NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
    ExpoNotificationScheduler: {
      scheduleNotificationAsync: async (id, content) => void notificationById.set(id, content),
      cancelScheduledNotificationAsync: async (id) => void notificationById.delete(id),
      cancelAllScheduledNotificationsAsync: async () => notificationById.clear(),
    },
  };
}

/** `onTaskResult` receives the `BackgroundTaskResult` of each run. */
export function createDeviceModules(runtime: Runtime, onTaskResult: (result: number) => void) {
  const { phone } = runtime;
  return {
    BootClock: { getElapsedTimeMs: () => phone.getTimeMs() - phone.bootTimeMs },
    PlayServices: { isAvailable: () => phone.hasPlayServices },
    ExponentConstants: {
      executionEnvironment: 'bare',
      manifest: { ...appConfig, extra: { hasGoogleMapsApiKey: true } },
    },
    ExpoLocalization: { getLocales: () => [{ languageCode: 'en', languageTag: 'en-GB' }] },
    ExpoAsset: { downloadAsync: async (url: string) => url },
    ExpoFontLoader: { getLoadedFonts: () => [], ...listNoOpMethods('loadAsync') },
    ExpoSplashScreen: listNoOpMethods('preventAutoHideAsync', 'hide'),
    ExpoSystemUI: listNoOpMethods('setBackgroundColorAsync'),
    ExpoKeepAwake: listNoOpMethods('activate', 'deactivate'),
    ExpoHaptics: listNoOpMethods('notificationAsync'),
    ExpoAudio: {
      AudioPlayer: class extends SharedObject {
        async seekTo() {}
        play() {}
      },
      AudioRecorder: class {},
      ...listNoOpMethods('setAudioModeAsync'),
    },
    ExpoCrypto: {
      randomUUID: () => randomUUID(),
      getRandomValues: (array) => randomFillSync(array),
      digestStringAsync: async (algorithm, text, { encoding }) =>
        createHash(algorithm).update(text).digest(encoding),
    },
    ExpoCryptoAES: { EncryptionKey: class {}, SealedData: class {} },
    ExpoLocalAuthentication: {
      hasHardwareAsync: async () => true,
      isEnrolledAsync: async () => true,
      authenticateAsync: async () => ({ success: true }),
    },
    ExpoLocation: createLocationModule(runtime),
    ExpoWebBrowser: createBrowserModule(runtime),
    ...createNotificationModules(runtime),
    ExpoBackgroundTask: {
      // BackgroundTaskStatus.Available
      getStatusAsync: async () => 2,
      registerTaskAsync: async (name, options) => void phone.optionsByTaskName.set(name, options),
    },
    ExpoTaskManager: {
      EVENT_NAME: TASK_EVENT_NAME,
      isTaskRegisteredAsync: async (name) => phone.optionsByTaskName.has(name),
      notifyTaskFinishedAsync: async (_name, { result }) => onTaskResult(result),
    },
  };
}
