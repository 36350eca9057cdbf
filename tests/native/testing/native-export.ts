import { mkdirSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Script } from 'node:vm';
import { DATA_DIRECTORY } from '../../../dev/scripts/settings';
import { ensureExport } from '../../../e2e/testing/cached-export';
import { runExpo } from '../../../scripts/expo-cli';
import { ROOT_DIRECTORY } from '../../../scripts/root-directory';

export const PLATFORM_NAMES = ['android', 'ios'] as const;
export type PlatformName = (typeof PLATFORM_NAMES)[number];

/** The address in the bundles. The simulated network maps it to the test's server. */
export const BUNDLED_API_URL = 'https://constancia.invalid';

const EXPORT_DIRECTORY = join(DATA_DIRECTORY, 'native-export');

/** Exports the production entry point as the JavaScript that a build hands to Hermes's compiler. */
export default function ensureNativeExport() {
  // Metro's cache holds the inlined address, so it must not be shared with `npm run build`.
  const cacheDirectory = join(tmpdir(), 'constancia-native-export');
  mkdirSync(cacheDirectory, { recursive: true });
  return ensureExport(EXPORT_DIRECTORY, ['index.ts', 'app.config.ts'], () =>
    runExpo(
      ROOT_DIRECTORY,
      [
        'export',
        ...PLATFORM_NAMES.flatMap((name) => ['--platform', name]),
        '--no-bytecode',
        '--no-minify',
        '--output-dir',
        EXPORT_DIRECTORY,
      ],
      {
        NODE_ENV: 'production',
        EXPO_PUBLIC_API_URL: BUNDLED_API_URL,
        EXPO_NO_DOTENV: '1',
        TMPDIR: cacheDirectory,
      },
    ),
  );
}

export function compileBundle(platformName: PlatformName) {
  const { fileMetadata } = JSON.parse(
    readFileSync(join(EXPORT_DIRECTORY, 'metadata.json'), 'utf8'),
  );
  const filename = join(EXPORT_DIRECTORY, fileMetadata[platformName].bundle);
  return new Script(readFileSync(filename, 'utf8'), { filename });
}
