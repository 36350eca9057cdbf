import {
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { PhotoCapture } from '../device';
import { compressPhoto, type DeleteTemporaryFile } from './photoCompression';

// Android 9 and older also ask for the storage permission, inside launchCameraAsync.
const isPermissionError = (error: unknown): boolean =>
  error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS';

export function createPhotoCapture(deleteTemporaryFile: DeleteTemporaryFile): PhotoCapture {
  return {
    async capturePhoto() {
      if (!(await requestCameraPermissionsAsync()).granted) return { type: 'denied' };
      try {
        const photo = (await launchCameraAsync({ mediaTypes: 'images' })).assets?.[0];
        if (!photo) return { type: 'cancelled' };
        return { type: 'captured', temporaryUri: await compressPhoto(photo, deleteTemporaryFile) };
      } catch (error) {
        if (isPermissionError(error)) return { type: 'denied' };
        throw error;
      }
    },

    async recoverPendingPhoto() {
      const result = await getPendingResultAsync();
      const photo = result && 'assets' in result ? result.assets?.[0] : undefined;
      return photo ? compressPhoto(photo, deleteTemporaryFile) : null;
    },
  };
}
