import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { SharedObject } from './expo-objects';
import type { Runtime } from './runtime';
import { CACHE_DIRECTORY } from './storage-modules';

export const getGrantedPermission = async () => ({
  status: 'granted',
  granted: true,
  canAskAgain: true,
});

export function createCameraModules({ phone }: Runtime) {
  function writeCacheFile(jpeg: Buffer) {
    const uri = `${CACHE_DIRECTORY}${randomUUID()}.jpg`;
    phone.fileByUri.set(uri, jpeg);
    return uri;
  }

  async function takePicture() {
    const { jpeg, width, height } = phone.cameraPicture;
    return { uri: writeCacheFile(jpeg), width, height };
  }

  /** Serves as both the manipulation context and the image that it renders. */
  class Context extends SharedObject {
    constructor(readonly image: sharp.Sharp) {
      super();
    }

    resize({ width, height }) {
      this.image.resize(width, height);
      return this;
    }

    async renderAsync() {
      return this;
    }

    async saveAsync({ compress, base64 }) {
      const jpeg = await this.image.jpeg({ quality: Math.round(100 * compress) }).toBuffer();
      return { uri: writeCacheFile(jpeg), base64: base64 ? jpeg.toString('base64') : undefined };
    }
  }

  return {
    ExpoCamera: {
      getCameraPermissionsAsync: getGrantedPermission,
      ViewPrototypes: { ExpoCamera: { takePicture } },
    },
    // Unlisted on Android, where the system camera can cost the app its process.
    ExponentImagePicker:
      phone.platformName === 'ios'
        ? { launchCameraAsync: async () => ({ canceled: false, assets: [await takePicture()] }) }
        : {},
    ExpoImageManipulator: {
      Context,
      manipulate: (uri: string) => new Context(sharp(phone.fileByUri.get(uri))),
    },
    ExpoImage: { Image: class extends SharedObject {} },
  };
}
