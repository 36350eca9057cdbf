import type { PhotoCapture } from '../../src/platform/device';
import { createPhotoCapture } from '../../src/platform/native/photoCapture';
import { deviceSettings } from './deviceSettings';
import { loadDoorImage } from './doorImage';

const PENDING_PHOTO_KEY = 'dev.pendingPhoto';

const nativePhotoCapture = createPhotoCapture(URL.revokeObjectURL);
let photoCount = 0;

async function drawPhotoUri(): Promise<string> {
  const image = await loadDoorImage(photoCount++);
  const { width, height } = image;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return canvas.toDataURL('image/jpeg', 0.8);
}

export const photoCapture: PhotoCapture = {
  async capturePhoto() {
    const { camera, photoResult } = deviceSettings.getState();
    if (camera === 'webcam') return nativePhotoCapture.capturePhoto();
    if (camera === 'denied') return { type: 'denied' };
    if (photoResult === 'cancelled') return { type: 'cancelled' };
    const temporaryUri = await drawPhotoUri();
    if (photoResult === 'captured') return { type: 'captured', temporaryUri };
    localStorage.setItem(PENDING_PHOTO_KEY, temporaryUri);
    deviceSettings.setState({ photoResult: 'captured' });
    window.location.reload();
    // The process that asked for the photo never receives it.
    return new Promise(() => {});
  },
  async recoverPendingPhoto() {
    const temporaryUri = localStorage.getItem(PENDING_PHOTO_KEY);
    localStorage.removeItem(PENDING_PHOTO_KEY);
    return temporaryUri;
  },
};
