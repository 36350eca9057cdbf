import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { location } from './location';

let mockHasPlayServices;
jest.mock('expo', () => ({
  requireNativeModule: () => ({ isAvailable: () => mockHasPlayServices }),
}));
jest.mock('expo-location', () => ({
  Accuracy: { Highest: 5 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));
const createPosition = (accuracy) => ({
  coords: { latitude: -12.08, longitude: -77.03, accuracy },
  timestamp: 1000.6,
});

function startWatch(subscriptionPromise = Promise.resolve({ remove() {} })) {
  Location.watchPositionAsync.mockReturnValue(subscriptionPromise);
  const [onReading, onError] = [jest.fn(), jest.fn()];
  const stopWatch = location.watchPosition(onReading, onError);
  const [options, emitPosition, emitError] = Location.watchPositionAsync.mock.lastCall;
  return { onReading, onError, stopWatch, options, emitPosition, emitError };
}

beforeEach(() => {
  jest.resetAllMocks();
  mockHasPlayServices = true;
});

it('reports missing Google Play services on Android, until they are enabled', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  mockHasPlayServices = false;
  expect(await location.requestAccess()).toBe(
    Platform.select({ android: 'play_services_missing', ios: 'granted' }),
  );
  mockHasPlayServices = true;
  expect(await location.requestAccess()).toBe('granted');
});

it.each([
  ['granted', { granted: true, android: { accuracy: 'fine' } }, true],
  ['denied', { granted: false }, true],
  ['approximate', { granted: true, android: { accuracy: 'coarse' } }, true],
  ['approximate', { granted: true, ios: { accuracy: 'reduced' } }, true],
  ['services_disabled', { granted: true }, false],
  ['services_disabled', { granted: false }, false],
])('reports %s for permission=%j, hasServices=%s', async (expected, permission, hasServices) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    granted: false,
    status: 'undetermined',
  });
  Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.hasServicesEnabledAsync.mockResolvedValue(hasServices);
  expect(await location.requestAccess()).toBe(expected);
});

it('does not repeat a request that the user has refused', async () => {
  const refusal = { granted: false, status: 'denied' };
  Location.getForegroundPermissionsAsync
    .mockResolvedValueOnce({ granted: false, status: 'undetermined' })
    .mockResolvedValue(refusal);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(refusal);
  await location.requestAccess();
  await location.requestAccess();
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

it('makes one request for the checks that overlap its dialog', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  Location.requestForegroundPermissionsAsync.mockReturnValue(
    flushPromises().then(() => ({ granted: true })),
  );
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  const results = await Promise.all([location.requestAccess(), location.requestAccess()]);
  expect(results).toEqual(['granted', 'granted']);
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

it('does not request a permission that is already granted', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  await location.requestAccess();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it.each([
  [8, 8],
  [0, null],
  [-1, null],
  [null, null],
])('watches without a distance filter and maps accuracy=%s to %s', (accuracy, accuracyM) => {
  const { options, emitPosition, onReading } = startWatch();
  emitPosition(createPosition(accuracy));
  expect(options).toEqual({
    accuracy: 5,
    distanceInterval: 0,
    timeInterval: 1000,
    mayShowUserSettingsDialog: false,
  });
  expect(onReading.mock.calls).toEqual([
    [{ lat: -12.08, lng: -77.03, accuracyM, timestampMs: 1001, mocked: false }],
  ]);
});

it('removes a subscription that resolves after the watch has stopped', async () => {
  const remove = jest.fn();
  const { stopWatch, emitPosition, onReading } = startWatch(Promise.resolve({ remove }));
  stopWatch();
  stopWatch();
  emitPosition(createPosition(8));
  await flushPromises();
  expect(remove).toHaveBeenCalledTimes(1);
  expect(onReading).not.toHaveBeenCalled();
});

it('reports both a rejected watch and a call of the error handler', async () => {
  const { emitError, onError } = startWatch(Promise.reject('dialog declined'));
  emitError('services off');
  await flushPromises();
  expect(onError.mock.calls.map(([error]) => error.message)).toEqual([
    'Location watch failed: reason=services off',
    'Location watch failed: reason=dialog declined',
  ]);
});
