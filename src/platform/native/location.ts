import {
  Accuracy,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationObject,
  type LocationPermissionResponse,
} from 'expo-location';
import type { LocationAccess, LocationProvider, LocationReading } from '../location';
import { hasRequiredPlayServices } from './playServices';

const WATCH_OPTIONS = {
  accuracy: Accuracy.Highest,
  // Android's default distance filter would withhold better fixes from a courier who stands still.
  distanceInterval: 0,
  timeInterval: 1000,
  // The dialog asks for Google's network location, and declining it fails the watch despite GPS.
  mayShowUserSettingsDialog: false,
};

function classifyPermission({ granted, android, ios }: LocationPermissionResponse): LocationAccess {
  if (!granted) return 'denied';
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'granted';
}

function convertToReading({ coords, timestamp, mocked }: LocationObject): LocationReading {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // Unknown accuracy is 0 on Android and negative on iOS.
    accuracyM: coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null,
    timestampMs: Math.round(timestamp),
    mocked: mocked ?? false,
  };
}

// A request pauses the Android activity even without a dialog. Callers check again on each return
// to the foreground, so repeating a refused request would never end.
let hasRequestedPermission = false;
// Shared, because callers also check again while the dialog is open.
let pendingRequest: Promise<LocationPermissionResponse> | undefined;

export const location: LocationProvider = {
  async requestAccess() {
    if (!hasRequiredPlayServices()) return 'play_services_missing';
    let permission = await getForegroundPermissionsAsync();
    const canRequest = !hasRequestedPermission || permission.status === 'undetermined';
    if (canRequest && classifyPermission(permission) !== 'granted') {
      hasRequestedPermission = true;
      pendingRequest ??= requestForegroundPermissionsAsync().finally(() => {
        pendingRequest = undefined;
      });
      permission = await pendingRequest;
    }
    // Takes precedence, because iOS reports a denial while services are off.
    return (await hasServicesEnabledAsync()) ? classifyPermission(permission) : 'services_disabled';
  },

  watchPosition(onReading, onError) {
    let isStopped = false;
    const reportError = (reason: unknown): void => {
      if (!isStopped) onError(new Error(`Location watch failed: reason=${String(reason)}`));
    };
    const subscriptionPromise = watchPositionAsync(
      WATCH_OPTIONS,
      (position) => {
        if (!isStopped) onReading(convertToReading(position));
      },
      reportError,
    ).catch(reportError);

    return () => {
      if (isStopped) return;
      isStopped = true;
      void subscriptionPromise.then((subscription) => subscription?.remove());
    };
  },
};
