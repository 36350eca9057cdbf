import { getEvidenceMimeType } from '@constancia/domain';
import { createStore, del, get, set } from 'idb-keyval';
import type { EvidenceFiles } from '../../src/platform/storage';
import { deviceSettings } from './deviceSettings';

function encodeBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Keeps each user's files in an IndexedDB database of their own. */
export function openEvidenceFiles(storageName: string): EvidenceFiles {
  const store = createStore(`evidence-${storageName}`, 'files');
  const displayUris = new Map<string, string>();

  async function readBlob(path: string): Promise<Blob> {
    const content = await get<BlobPart>(path, store);
    if (content === undefined) throw new Error(`Evidence file not found: path=${path}`);
    return new Blob([content], { type: getEvidenceMimeType(path) });
  }

  function revokeDisplayUri(path: string): void {
    URL.revokeObjectURL(displayUris.get(path) ?? '');
    displayUris.delete(path);
  }

  async function writeContent(path: string, content: BlobPart): Promise<void> {
    if (deviceSettings.getState().isStorageFull) {
      throw new Error(`ENOSPC: no space left on device, path=${path}`);
    }
    await set(path, content, store);
    revokeDisplayUri(path);
  }

  return {
    importPhoto: async (temporaryUri, path) =>
      writeContent(path, await (await fetch(temporaryUri)).blob()),
    writeFile: (path, content) => writeContent(path, content.slice()),
    copyFile: async (sourcePath, targetPath) =>
      writeContent(targetPath, await readBlob(sourcePath)),
    readText: async (path) => (await readBlob(path)).text(),
    readBase64: async (path) => encodeBase64(await readBlob(path)),
    writeBase64: (path, contentBase64) =>
      writeContent(
        path,
        Uint8Array.from(atob(contentBase64), (character) => character.charCodeAt(0)),
      ),
    hasFile: async (path) => (await get(path, store)) !== undefined,
    async deleteFile(path) {
      await del(path, store);
      revokeDisplayUri(path);
    },
    async getDisplayUri(path) {
      const uri = displayUris.get(path) ?? URL.createObjectURL(await readBlob(path));
      displayUris.set(path, uri);
      return uri;
    },
    appendToFormData: async (formData, fieldName, path) =>
      formData.append(fieldName, await readBlob(path), path),
  };
}
