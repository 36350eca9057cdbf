import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { assertProductionSources } from './bundle-contents';
import { runExpo } from './expo-cli';
import { ROOT_DIRECTORY } from './root-directory';

const PLATFORMS = ['android', 'ios'];

// The Hermes compiler is published for Arm only on macOS.
export const HAS_HERMES_COMPILER = process.platform === 'darwin' || !process.arch.startsWith('arm');

/** Translation keys are typed, so this also fails on a key that either language lacks. */
export async function checkAppTypes(): Promise<void> {
  const compilerPath = createRequire(import.meta.url).resolve('typescript/bin/tsc');
  await promisify(execFile)(process.execPath, [compilerPath, '--project', ROOT_DIRECTORY]).catch(
    ({ stdout }: { stdout: string }) => {
      throw new Error(`${stdout}\nThe app has a type error or a missing translation key.`);
    },
  );
}

/** Exports the production entry point for each phone platform and returns the bundles' paths. */
export async function buildApp(outputDirectory: string): Promise<string[]> {
  await runExpo(ROOT_DIRECTORY, [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    // Metro's cache would keep the EXPO_PUBLIC_API_URL of an earlier build.
    ...(process.env.EXPO_PUBLIC_API_URL ? ['--clear'] : []),
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
  const { fileMetadata } = JSON.parse(
    await readFile(join(outputDirectory, 'metadata.json'), 'utf8'),
  );
  return Promise.all(
    PLATFORMS.map(async (platform) => {
      const bundlePath = join(outputDirectory, fileMetadata[platform].bundle);
      const { sources } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
      assertProductionSources(platform, 'index.ts', sources);
      return bundlePath;
    }),
  );
}
