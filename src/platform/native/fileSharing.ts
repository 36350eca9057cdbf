import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharing, SharedFile } from '../device';

const UTI_BY_MIME_TYPE: Record<SharedFile['mimeType'], string> = {
  'text/csv': 'public.comma-separated-values-text',
  'application/pdf': 'com.adobe.pdf',
};

export function createFileSharing(): FileSharing {
  const directory = new Directory(Paths.cache, 'exports');
  // A recipient can read a file after the share sheet closes, so files last until the next start.
  try {
    if (directory.exists) directory.delete();
  } catch (error) {
    console.warn(`Cannot delete old exports: uri=${directory.uri}`, error);
  }

  return {
    async shareFile({ fileName, mimeType, content, dialogTitle }) {
      directory.create({ idempotent: true });
      // A file name can contain a receipt number, and that can contain a path separator.
      const file = new File(directory, fileName.replace(/[^\w.-]/g, '_'));
      file.write(content);
      await shareAsync(file.uri, { mimeType, UTI: UTI_BY_MIME_TYPE[mimeType], dialogTitle });
    },
  };
}
