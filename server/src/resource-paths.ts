import { createRequire } from 'node:module';
import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';

// These resolve from src/ in the checkout and from bin/ in the built server.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const CERTIFICATE_WORKER_PATH = fileURLToPath(
  new URL(`certificate-worker${extname(import.meta.url)}`, import.meta.url),
);

export function resolvePackageFile(specifier: string): string {
  return createRequire(import.meta.url).resolve(specifier);
}
