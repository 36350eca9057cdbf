import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { Modal } from 'react-native';
import '../../i18n/i18n';
import { createInAppCamera } from '../../platform/inAppCamera';
import { ActivityContext } from '../../store/ActivityContext';
import { PlatformProvider } from '../../store/PlatformContext';
import { PhotoCameraHost } from './PhotoCameraHost';

const mockTakePicture = jest.fn();
jest.mock('expo-camera', () => ({
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = mockTakePicture;
    render = () => null;
  },
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const picture = { uri: 'file:///cache/1.jpg', width: 960, height: 1280 };
const emitCameraEvent = (name) => fireEvent(screen.UNSAFE_getByType(CameraView), name);

async function pressShutter() {
  fireEvent.press(screen.getByTestId('photo-shutter'));
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

function openCamera() {
  const inAppCamera = createInAppCamera();
  const recordActivity = jest.fn();
  render(
    <PlatformProvider platform={{ inAppCamera }}>
      <ActivityContext value={recordActivity}>
        <PhotoCameraHost />
      </ActivityContext>
    </PlatformProvider>,
  );
  let result;
  act(() => void (result = inAppCamera.requestPicture()));
  return { inAppCamera, recordActivity, result };
}

beforeEach(() => {
  jest.useFakeTimers();
  mockTakePicture.mockReset().mockResolvedValue(picture);
});
afterEach(() => jest.useRealTimers());

it('takes a small picture once the camera is ready, and counts its use as activity', async () => {
  const { result, recordActivity } = openCamera();
  expect(screen.UNSAFE_getByType(CameraView).props.pictureSize).toBe('1280x960');
  await pressShutter();
  expect(mockTakePicture).not.toHaveBeenCalled();

  screen.getByTestId('photo-camera').props.onStartShouldSetResponderCapture();
  emitCameraEvent('cameraReady');
  await pressShutter();
  expect(await result).toBe(picture);
  expect(recordActivity).toHaveBeenCalledTimes(2);
  expect(screen.queryByTestId('photo-camera')).toBeNull();
});

it('recovers from a failed start and from a failed picture', async () => {
  const { result } = openCamera();
  emitCameraEvent('mountError');
  fireEvent.press(screen.getByText('Retry'));
  emitCameraEvent('cameraReady');
  mockTakePicture.mockRejectedValueOnce(new Error('ImageCaptureFailed'));
  await pressShutter();
  expect(screen.getByText('The photo was not taken. Try again.')).toBeOnTheScreen();
  await pressShutter();
  expect(await result).toBe(picture);
});

it("cancels on Android's back button", async () => {
  const { result } = openCamera();
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(await result).toBeNull();
  expect(screen.queryByTestId('photo-camera')).toBeNull();
});

it('cancels the open request, and later ones, when the lock unmounts it', async () => {
  const { inAppCamera, result } = openCamera();
  screen.unmount();
  expect(await result).toBeNull();
  expect(await inAppCamera.requestPicture()).toBeNull();
});
