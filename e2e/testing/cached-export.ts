import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { ROOT_DIRECTORY } from '../../scripts/root-directory';

const APP_PATHS = ['App.tsx', 'assets', 'babel.config.js', 'package-lock.json', 'packages', 'src'];
const UNBUNDLED_NAME =
  /^(\..*|node_modules|testing|scripts|identity-provider|in-memory-server|.*\.test\.tsx?)$/;

function listSourceFiles(path: string): string[] {
  if (UNBUNDLED_NAME.test(basename(path))) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path).flatMap((name) => listSourceFiles(join(path, name)));
}

function computeSourceHash(sourcePaths: string[]) {
  const hash = createHash('sha256');
  for (const filePath of sourcePaths.flatMap((path) =>
    listSourceFiles(join(ROOT_DIRECTORY, path)),
  )) {
    hash.update(filePath).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

/** Calls `runExport`, unless `outputDirectory` was built from the same app and `entryPaths`. */
export async function ensureExport(
  outputDirectory: string,
  entryPaths: string[],
  runExport: () => Promise<void>,
) {
  const hashPath = join(outputDirectory, 'sources.sha256');
  const sourceHash = computeSourceHash([...APP_PATHS, ...entryPaths]);
  if (existsSync(hashPath) && readFileSync(hashPath, 'utf8') === sourceHash) return;
  console.log(`Exporting the app to ${outputDirectory}…`);
  await runExport();
  writeFileSync(hashPath, sourceHash);
}
