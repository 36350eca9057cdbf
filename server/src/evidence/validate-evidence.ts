import { MAX_SIGNATURE_POINTS, signatureSchema } from '@constancia/domain';
import sharp from 'sharp';
import { parseLargeJson } from '../http/parse-json';
import { ProblemError } from '../http/problem';

const MAX_PHOTO_PIXELS = 25_000_000;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
/** Two coordinates for each point, and the canvas's width and height. */
const MAX_SIGNATURE_VALUE_COUNT = 2 * MAX_SIGNATURE_POINTS + 2;

/** Applies to the whole process. */
export function blockNonJpegLoaders(): void {
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer'] });
}

/** Only decoding finds a truncated image. The small output size lets the decoder skip detail. */
export async function decodeJpeg(content: Buffer): Promise<void> {
  // sharp chooses its loader by content, and reading the header of a small SVG can take gigabytes.
  if (!JPEG_SIGNATURE.equals(content.subarray(0, JPEG_SIGNATURE.length))) {
    throw new Error('Expected the JPEG signature at offset=0');
  }
  await sharp(content, { failOn: 'error', limitInputPixels: MAX_PHOTO_PIXELS })
    .resize(16, 16, { fit: 'fill' })
    .raw()
    .toBuffer();
}

function parseSignature(content: Buffer): void {
  const text = content.toString();
  // Counted before parsing, which blocks the process for seconds on millions of values.
  if (text.split(',', MAX_SIGNATURE_VALUE_COUNT + 1).length > MAX_SIGNATURE_VALUE_COUNT) {
    throw new Error(`The signature exceeds maxValueCount=${MAX_SIGNATURE_VALUE_COUNT}`);
  }
  signatureSchema.parse(parseLargeJson(text));
}

/** Throws unless `content` is what the extension of `path` promises. */
export async function validateEvidence(path: string, content: Buffer): Promise<void> {
  const isSignature = path.endsWith('.json');
  try {
    if (isSignature) parseSignature(content);
    else await decodeJpeg(content);
  } catch {
    const expectedContent = isSignature
      ? `signature stroke data of at most ${MAX_SIGNATURE_POINTS} points`
      : `a complete JPEG image of at most ${MAX_PHOTO_PIXELS} pixels`;
    throw new ProblemError(
      'invalid_evidence',
      `file: Expected ${expectedContent} for path=${path}`,
    );
  }
}
