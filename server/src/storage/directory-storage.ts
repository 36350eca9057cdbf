import { randomUUID } from 'node:crypto';
import { link, mkdir, open, readdir, readFile, unlink, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { ListableStorage } from './object-storage';

const hasErrorCode = (error: unknown, code: string): boolean =>
  (error as NodeJS.ErrnoException).code === code;

async function flushDirectory(directory: string): Promise<void> {
  const handle = await open(directory, 'r');
  await handle.sync().finally(() => handle.close());
}

export function createDirectoryStorage(rootDirectory: string): ListableStorage {
  return {
    async createObject(key, content) {
      const filePath = join(rootDirectory, key);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(dirname(filePath), { recursive: true, mode: 0o700 });
      try {
        await writeFile(temporaryPath, content, { flush: true, mode: 0o600 });
        // Unlike rename, link fails when the target exists. Neither exposes a partial file.
        await link(temporaryPath, filePath);
        await flushDirectory(dirname(filePath));
        return true;
      } catch (error) {
        if (hasErrorCode(error, 'EEXIST')) return false;
        throw error;
      } finally {
        // The file does not exist when the write could not open it.
        await unlink(temporaryPath).catch(() => undefined);
      }
    },

    async readObject(key) {
      try {
        return await readFile(join(rootDirectory, key));
      } catch (error) {
        if (hasErrorCode(error, 'ENOENT')) return null;
        throw error;
      }
    },

    async listObjectNames(directory) {
      try {
        return await readdir(join(rootDirectory, directory));
      } catch (error) {
        if (hasErrorCode(error, 'ENOENT')) return [];
        throw error;
      }
    },
  };
}
