import { render, screen } from '@testing-library/react-native';
import { defineTask } from 'expo-task-manager';
import { AppRegistry, Platform } from 'react-native';
import { App } from './App';
import { SchematicMap } from './src/components/map/SchematicMap';
import { NativeMapView } from './src/platform/native/NativeMapView';

// Only the native halves that jest-expo lacks are replaced. Every adapter is the real one.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const requireNativeModule = (name) =>
    name === 'BootClock' ? { getElapsedTimeMs: () => 0 } : expo.requireNativeModule(name);
  return { ...expo, requireNativeModule };
});
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({ registerTaskAsync: jest.fn(async () => {}) }));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
}));

// With a cold cache, the test includes the transformation of the whole app.
jest.setTimeout(180_000);

it('mounts the production entry point up to the Sign-in screen', async () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.invalid/';
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const logError = jest.spyOn(console, 'error');

  jest.requireActual('./index');
  expect(defineTask).toHaveBeenCalledTimes(1);
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'main');
  const RootComponent = getRootComponent();
  render(<RootComponent />);

  expect(
    await screen.findByRole('button', { name: 'Corporate sign-in' }, { timeout: 30_000 }),
  ).toBeEnabled();
  expect(screen.UNSAFE_getByType(App).props.platform).toMatchObject({
    apiBaseUrl: 'https://api.invalid',
    MapView: Platform.select({ ios: NativeMapView, android: SchematicMap }),
  });
  expect(logError).not.toHaveBeenCalled();
});
