import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

const MAX_PHOTO_SIZE_PX = 1280;
const TARGET_PHOTO_BYTES = 200 * 1024;
const JPEG_QUALITIES = [0.7, 0.55, 0.4];
const MIN_JPEG_QUALITY = 0.3;
const BYTES_PER_BASE64_CHARACTER = 3 / 4;

export type DeleteTemporaryFile = (uri: string) => void;

async function saveJpeg(image: ImageRef, deleteFile: DeleteTemporaryFile): Promise<string> {
  const format = SaveFormat.JPEG;
  for (const compress of JPEG_QUALITIES) {
    const { uri, base64 = '' } = await image.saveAsync({ format, compress, base64: true });
    if (base64.length * BYTES_PER_BASE64_CHARACTER <= TARGET_PHOTO_BYTES) return uri;
    deleteFile(uri);
  }
  return (await image.saveAsync({ format, compress: MIN_JPEG_QUALITY })).uri;
}

/** Replaces a camera original with a small JPEG in the cache, and returns the new URI. */
export async function compressPhoto(
  { uri, width, height }: { uri: string; width: number; height: number },
  deleteFile: DeleteTemporaryFile,
): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image: ImageRef | undefined;
  try {
    if (Math.max(width, height) > MAX_PHOTO_SIZE_PX) {
      context.resize({ [width >= height ? 'width' : 'height']: MAX_PHOTO_SIZE_PX });
    }
    image = await context.renderAsync();
    return await saveJpeg(image, deleteFile);
  } finally {
    image?.release();
    context.release();
    deleteFile(uri);
  }
}
