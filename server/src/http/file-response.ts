import type { Logger } from 'pino';
import { describeError } from '../database/query-error';

interface FileResponse {
  description: string;
  content: Record<string, { schema: { type: 'string'; format: 'binary' } }>;
}

export function describeFileResponse(mediaType: string, description: string): FileResponse {
  return {
    description,
    content: { [mediaType]: { schema: { type: 'string', format: 'binary' } } },
  };
}

/** Returns text that is safe in a header and as one segment of a path. */
export function sanitizeFileName(text: string): string {
  return text.replace(/[^\w-]+/g, '_');
}

export function buildAttachmentHeaders(
  contentType: string,
  fileName: string,
): Record<string, string> {
  return {
    'Content-Type': contentType,
    'Content-Disposition': `attachment; filename="${fileName}"`,
  };
}

/** A failure after the headers were sent closes the connection, and never reaches the error handler. */
export function createLoggedStream(
  chunks: AsyncIterable<Uint8Array>,
  logger: Logger,
): ReadableStream<Uint8Array> {
  async function* readChunks(): AsyncGenerator<Uint8Array> {
    try {
      yield* chunks;
    } catch (error) {
      logger.error({ error: describeError(error) }, 'Response stream failed');
      // The HTTP adapter prints this error, and a query error holds its parameters.
      throw new Error('Response stream failed');
    }
  }
  return ReadableStream.from(readChunks());
}
