import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { PlatformName } from './native-export';

const NATIVE_SOURCE_PATH = /\.(kt|java|swift|mm?)$/;

const listMatches = (source: string, pattern: RegExp) =>
  new Set(Array.from(source.matchAll(pattern), ([, name]) => name));

function readPackageDeclarations({ projects, pods, modules = [] }) {
  const source = (projects ?? pods)
    .map(({ sourceDir, podspecDir }) => sourceDir ?? podspecDir)
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true, encoding: 'utf8' })
        .filter((path) => NATIVE_SOURCE_PATH.test(path))
        .map((path) => readFileSync(join(directory, path), 'utf8')),
    )
    .join('\n');
  return {
    // A Swift module without a Name is named after its class.
    moduleNames: [
      ...listMatches(source, /\bName\("(\w+)"\)/g),
      ...modules.map((entry) => entry.class),
    ],
    /** A superset of the names of the package's functions, constants, properties and events. */
    quotedNames: listMatches(source, /"(\w+)"/g),
    viewPropNames: listMatches(source, /\bProp\("(\w+)"/g),
  };
}

/** Reads the Kotlin or Swift source of each Expo package that autolinking adds to the platform. */
export function listExpoDeclarations(platformName: PlatformName): ExpoDeclarations[] {
  const platform = platformName === 'ios' ? 'apple' : platformName;
  const output = execFileSync(
    'npx',
    ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'],
    { encoding: 'utf8' },
  );
  return JSON.parse(output).modules.map(readPackageDeclarations);
}
export type ExpoDeclarations = ReturnType<typeof readPackageDeclarations>;
