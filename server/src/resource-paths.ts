import { fileURLToPath } from 'node:url';

// Resolves from src/ in the checkout and from bin/ in the built server.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
