import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { assertProductionSources } from './bundle-contents';
import { ROOT_DIRECTORY } from './root-directory';
import { selectRuntimePackages, type LockedPackages } from './runtime-packages';

const MAIN_ENTRY_PATH = 'server/src/main.ts';
const BUNDLED_WORKSPACES = ['server', 'packages/domain'];

function writeJsonFile(path: string, value: object): Promise<void> {
  return writeFile(path, `${JSON.stringify(value, null, 2)}\n`);
}

/** Writes a server that runs outside the checkout after `npm ci` in `outputDirectory`. */
export async function buildServer(outputDirectory: string): Promise<void> {
  const lockfile: { version: string; packages: LockedPackages } = JSON.parse(
    await readFile(join(ROOT_DIRECTORY, 'package-lock.json'), 'utf8'),
  );
  const { dependencies, packages } = selectRuntimePackages(lockfile.packages, BUNDLED_WORKSPACES);
  await rm(outputDirectory, { recursive: true, force: true });

  const { metafile } = await build({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [MAIN_ENTRY_PATH, 'server/src/cli.ts', 'server/src/certificate-worker.ts'],
    outdir: join(outputDirectory, 'bin'),
    bundle: true,
    external: Object.keys(dependencies),
    platform: 'node',
    target: 'node20',
    format: 'esm',
    sourcemap: true,
    metafile: true,
  });
  assertProductionSources('server', MAIN_ENTRY_PATH, Object.keys(metafile.inputs));

  await cp(join(ROOT_DIRECTORY, 'server/migrations'), join(outputDirectory, 'migrations'), {
    recursive: true,
  });
  const identity = { name: 'constancia-server', version: lockfile.version };
  await writeJsonFile(join(outputDirectory, 'package.json'), {
    ...identity,
    private: true,
    type: 'module',
    scripts: { start: 'node bin/main.js', cli: 'node bin/cli.js' },
    dependencies,
    // swagger-ui-dist reports each installation to a third party unless this is set.
    scarfSettings: { enabled: false },
  });
  await writeJsonFile(join(outputDirectory, 'package-lock.json'), {
    ...identity,
    lockfileVersion: 3,
    packages: { '': { ...identity, dependencies }, ...packages },
  });
}
