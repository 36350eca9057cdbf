import { getEvidenceMimeType } from '@constancia/domain';
import { createStore, del, get, set } from 'idb-keyval';
import type { EvidenceFiles } from '../../src/platform/storage';
import { deviceSettings } from './deviceSettings';

/** Keeps each user's files in an IndexedDB database of their own. */
export function openEvidenceFiles(storageName: string): EvidenceFiles {
  const store = createStore(`evidence-${storageName}`, 'files');
  const displayUris = new Map<string, string>();

  async function readBlob(path: string): Promise<Blob> {
    const blob = await get<Blob>(path, store);
    if (!blob) throw new Error(`Evidence file not found: path=${path}`);
    return blob;
  }

  function revokeDisplayUri(path: string): void {
    URL.revokeObjectURL(displayUris.get(path) ?? '');
    displayUris.delete(path);
  }

  async function writeBlob(path: string, content: BlobPart): Promise<void> {
    if (deviceSettings.getState().isStorageFull) {
      throw new Error(`ENOSPC: no space left on device, path=${path}`);
    }
    const type = getEvidenceMimeType(path);
    await set(path, new Blob([content], { type }), store);
    revokeDisplayUri(path);
  }

  return {
    importPhoto: async (temporaryUri, path) =>
      writeBlob(path, await (await fetch(temporaryUri)).blob()),
    writeFile: (path, content) => writeBlob(path, content.slice()),
    copyFile: async (sourcePath, targetPath) => writeBlob(targetPath, await readBlob(sourcePath)),
    readText: async (path) => (await readBlob(path)).text(),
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
