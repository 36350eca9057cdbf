import { signatureSchema } from '@constancia/domain';
import sharp from 'sharp';
import { parseLargeJson } from '../http/parse-json';
import { ProblemError } from '../http/problem';

const MAX_PHOTO_PIXELS = 25_000_000;

/** Only decoding finds a truncated image. The small output size lets the decoder skip detail. */
async function decodeJpeg(content: Buffer): Promise<void> {
  const image = sharp(content, { failOn: 'error', limitInputPixels: MAX_PHOTO_PIXELS });
  const { format } = await image.metadata();
  if (format !== 'jpeg') throw new Error(`Expected format=jpeg, received format=${format}`);
  await image.resize(16, 16, { fit: 'fill' }).raw().toBuffer();
}

/** Throws unless `content` is what the extension of `path` promises. */
export async function validateEvidence(path: string, content: Buffer): Promise<void> {
  const isSignature = path.endsWith('.json');
  try {
    if (isSignature) signatureSchema.parse(parseLargeJson(content.toString()));
    else await decodeJpeg(content);
  } catch {
    const expectedContent = isSignature
      ? 'signature stroke data'
      : `a complete JPEG image of at most ${MAX_PHOTO_PIXELS} pixels`;
    throw new ProblemError(
      'invalid_evidence',
      `file: Expected ${expectedContent} for path=${path}`,
    );
  }
}
