import { join, relative } from 'node:path';
import { buildApp, checkAppTypes, HAS_HERMES_COMPILER } from './build-app';
import { buildServer } from './build-server';
import { ROOT_DIRECTORY } from './root-directory';
import { runScript } from './run-script';

const TARGETS = ['server', 'app'];

await runScript(async () => {
  const targets = process.argv.length > 2 ? process.argv.slice(2) : TARGETS;
  const unknownTarget = targets.find((target) => !TARGETS.includes(target));
  if (unknownTarget) {
    throw new Error(`Unknown target=${unknownTarget}. Usage: npm run build -- [server] [app]`);
  }

  if (targets.includes('server')) {
    await buildServer(join(ROOT_DIRECTORY, 'server/dist'));
    console.log('Built server/dist');
  }
  if (targets.includes('app')) {
    console.log('Checking types and translation keys…');
    await checkAppTypes();
    console.log(
      `Bundling for Android and iOS as ${HAS_HERMES_COMPILER ? 'Hermes bytecode' : 'JavaScript'}…`,
    );
    for (const bundlePath of await buildApp(join(ROOT_DIRECTORY, 'dist'))) {
      console.log(`Built ${relative(ROOT_DIRECTORY, bundlePath)}`);
    }
  }
  console.log('No bundle contains development or test code.');
});
