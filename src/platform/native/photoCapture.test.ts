import { Camera } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { createPhotoCapture } from './photoCapture';

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: async () => ({ granted: false }),
    requestCameraPermissionsAsync: jest.fn(),
  },
}));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function setUpCamera({ width = 3000, height = 4000, fullQualityBytes = 200_000 } = {}) {
  const image = {
    release: jest.fn(),
    saveAsync: jest.fn(async ({ compress }) => ({
      uri: `quality-${compress}.jpg`,
      base64: 'A'.repeat((fullQualityBytes * compress * 4) / 3),
    })),
  };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
  const picture = { uri: 'original.jpg', width, height };
  ImageManipulator.manipulate.mockReturnValue(context);
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockReset().mockResolvedValue({ assets: [picture] });
  const requestPicture = jest.fn(async () => picture);
  const deletedUris = [];
  const camera = createPhotoCapture({ requestPicture }, (uri) => deletedUris.push(uri));
  return { camera, context, image, requestPicture, deletedUris };
}

it.each([
  [3000, 4000, [[{ height: 1280 }]]],
  [4000, 3000, [[{ width: 1280 }]]],
  [640, 480, []],
])('limits the longer side of a %s x %s photo to 1280 px', async (width, height, expectedCalls) => {
  const { camera, context } = setUpCamera({ width, height });
  expect(await camera.capturePhoto()).toEqual({
    type: 'captured',
    temporaryUri: 'quality-0.7.jpg',
  });
  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

it('lowers the quality until the photo fits 200 KB, and deletes every other file', async () => {
  const { camera, deletedUris } = setUpCamera({ fullQualityBytes: 500_000 });
  expect((await camera.capturePhoto()).temporaryUri).toBe('quality-0.4.jpg');
  expect(deletedUris).toEqual(['quality-0.7.jpg', 'quality-0.55.jpg', 'original.jpg']);
});

it('releases the bitmaps when saving fails', async () => {
  const { camera, context, image } = setUpCamera();
  image.saveAsync.mockRejectedValue(new Error('ENOSPC'));
  await expect(camera.capturePhoto()).rejects.toThrow('ENOSPC');
  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});

it('reports a cancellation and a denied camera', async () => {
  const { camera, requestPicture } = setUpCamera();
  ImagePicker.launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  requestPicture.mockResolvedValueOnce(null);
  expect(await camera.capturePhoto()).toEqual({ type: 'cancelled' });

  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await camera.capturePhoto()).toEqual({ type: 'denied' });
});

it('opens the system camera only on iOS', async () => {
  const { camera, requestPicture } = setUpCamera();
  await camera.capturePhoto();
  expect(ImagePicker.launchCameraAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  expect(requestPicture).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
});
