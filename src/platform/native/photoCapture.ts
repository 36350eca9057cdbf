import { Camera } from 'expo-camera';
import { launchCameraAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import type { PhotoCapture } from '../device';
import type { InAppCamera } from '../inAppCamera';
import { compressPhoto, type DeleteTemporaryFile } from './photoCompression';

// A request pauses the Android activity even when the permission is already granted.
const requestCameraAccess = async (): Promise<boolean> =>
  (await Camera.getCameraPermissionsAsync()).granted ||
  (await Camera.requestCameraPermissionsAsync()).granted;

/**
 * iOS presents its camera inside the app's process. Android's is another app, behind which the
 * system can kill this one and lose the photo, so Android uses `inAppCamera`.
 */
export function createPhotoCapture(
  inAppCamera: InAppCamera,
  deleteTemporaryFile: DeleteTemporaryFile,
): PhotoCapture {
  return {
    async capturePhoto() {
      if (!(await requestCameraAccess())) return { type: 'denied' };
      const picture =
        Platform.OS === 'ios'
          ? (await launchCameraAsync({ mediaTypes: 'images' })).assets?.[0]
          : await inAppCamera.requestPicture();
      if (!picture) return { type: 'cancelled' };
      return { type: 'captured', temporaryUri: await compressPhoto(picture, deleteTemporaryFile) };
    },
  };
}
