import { getEvidenceMimeType } from '@constancia/domain';
import { Directory, File, Paths } from 'expo-file-system';
import type { EvidenceFiles } from '../storage';

export function deleteFileIfPresent(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export function openEvidenceFiles(storageName: string): EvidenceFiles {
  // Resolved in each process, because iOS moves the document directory between builds.
  const directory = new Directory(Paths.document, 'evidence', storageName);
  const getFile = (path: string): File => new File(directory, path);
  const createDirectory = (): void => directory.create({ intermediates: true, idempotent: true });

  function replaceFile(
    path: string,
    content: string | Uint8Array,
    encoding: 'utf8' | 'base64',
  ): void {
    createDirectory();
    // Renamed once complete, so that a full disk cannot leave a truncated file under `path`.
    const partialFile = getFile(`${path}.partial`);
    partialFile.write(content, { encoding });
    partialFile.moveSync(getFile(path), { overwrite: true });
  }

  return {
    async importPhoto(temporaryUri, path) {
      createDirectory();
      await new File(temporaryUri).move(getFile(path));
    },
    writeFile: async (path, content) => replaceFile(path, content, 'utf8'),
    writeBase64: async (path, contentBase64) => replaceFile(path, contentBase64, 'base64'),
    copyFile: async (sourcePath, targetPath) =>
      getFile(sourcePath).copy(getFile(targetPath), { overwrite: true }),
    readText: async (path) => getFile(path).text(),
    readBase64: async (path) => getFile(path).base64(),
    hasFile: async (path) => getFile(path).exists,
    deleteFile: async (path) => deleteFileIfPresent(getFile(path).uri),
    getDisplayUri: async (path) => getFile(path).uri,
    async appendToFormData(formData, fieldName, path) {
      const file = getFile(path);
      // React Native would report a missing file as a network error.
      if (!file.exists) throw new Error(`Evidence file not found: path=${path}`);
      const type = getEvidenceMimeType(path);
      // React Native streams a `uri` part from disk; the DOM types do not describe that form.
      formData.append(fieldName, { uri: file.uri, name: path, type } as unknown as Blob);
    },
  };
}
