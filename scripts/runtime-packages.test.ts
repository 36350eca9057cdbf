import { expect, it } from 'vitest';
import { selectRuntimePackages } from './runtime-packages';

it('keeps what the server needs at its locked version, and leaves out optional peers', () => {
  const { dependencies, packages } = selectRuntimePackages(
    {
      server: { dependencies: { orm: '^1', cli: '^2', domain: '*' } },
      'server/node_modules/cli': { version: '2.1.0' },
      'node_modules/cli': { version: '1.0.0' },
      'node_modules/domain': {},
      'node_modules/orm': {
        version: '1.4.0',
        dependencies: { parser: '^3' },
        peerDependencies: { driver: '*', mobile: '*' },
        peerDependenciesMeta: { mobile: { optional: true } },
      },
      'node_modules/orm/node_modules/parser': { version: '3.0.0' },
      'node_modules/parser': { version: '2.0.0' },
      'node_modules/driver': { version: '8.0.0', dependencies: { orm: '*' } },
      'node_modules/mobile': { version: '57.0.0' },
    },
    ['server'],
  );

  expect(dependencies).toEqual({ orm: '1.4.0', cli: '2.1.0' });
  expect(Object.entries(packages).map(([path, { version }]) => `${path}@${version}`)).toEqual([
    'node_modules/orm@1.4.0',
    'node_modules/orm/node_modules/parser@3.0.0',
    'node_modules/driver@8.0.0',
    'node_modules/cli@2.1.0',
  ]);
});
