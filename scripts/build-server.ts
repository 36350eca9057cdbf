import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { assertProductionSources } from './bundle-contents';
import { ROOT_DIRECTORY } from './root-directory';

const MAIN_ENTRY_PATH = 'server/src/main.ts';
const BUNDLED_WORKSPACES = ['server', 'packages/domain'];

interface Lockfile {
  version: string;
  packages: Record<string, { version?: string; dependencies?: Record<string, string> }>;
}

/** Returns the locked version of each npm package that the bundled workspaces import. */
function listRuntimeDependencies({ packages }: Lockfile): Record<string, string> {
  return Object.fromEntries(
    BUNDLED_WORKSPACES.flatMap((workspace) =>
      Object.keys(packages[workspace]?.dependencies ?? {}).flatMap((name) => {
        const entry =
          packages[`${workspace}/node_modules/${name}`] ?? packages[`node_modules/${name}`];
        // A link to another workspace has no version.
        return entry?.version ? [[name, entry.version]] : [];
      }),
    ),
  );
}

/** Writes a server that runs outside the checkout after `npm install` in `outputDirectory`. */
export async function buildServer(outputDirectory: string): Promise<void> {
  const lockfile: Lockfile = JSON.parse(
    await readFile(join(ROOT_DIRECTORY, 'package-lock.json'), 'utf8'),
  );
  const dependencies = listRuntimeDependencies(lockfile);
  await rm(outputDirectory, { recursive: true, force: true });

  const { metafile } = await build({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [MAIN_ENTRY_PATH, 'server/src/cli.ts'],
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
  const manifest = {
    name: 'constancia-server',
    version: lockfile.version,
    private: true,
    type: 'module',
    scripts: { start: 'node bin/main.js', cli: 'node bin/cli.js' },
    dependencies,
    // swagger-ui-dist reports each installation to a third party unless this is set.
    scarfSettings: { enabled: false },
  };
  await writeFile(join(outputDirectory, 'package.json'), `${JSON.stringify(manifest, null, 2)}\n`);
}
