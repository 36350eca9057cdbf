import type { PhotoCapture } from '../../src/platform/device';
import { createInAppCamera } from '../../src/platform/inAppCamera';
import { createPhotoCapture } from '../../src/platform/native/photoCapture';
import { deviceSettings } from './deviceSettings';
import { loadDoorImage } from './doorImage';

export const inAppCamera = createInAppCamera();
const nativePhotoCapture = createPhotoCapture(inAppCamera, URL.revokeObjectURL);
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
    if (camera === 'denied') return { type: 'denied' };
    if (photoResult === 'cancelled') return { type: 'cancelled' };
    return camera === 'webcam' || photoResult === 'viewfinder'
      ? nativePhotoCapture.capturePhoto()
      : { type: 'captured', temporaryUri: await drawPhotoUri() };
  },
};
