import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

// Resolves from src/ in the checkout and from bin/ in the built server.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

export function resolvePackageFile(specifier: string): string {
  return createRequire(import.meta.url).resolve(specifier);
}
