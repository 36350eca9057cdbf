import { expect, it } from 'vitest';
import { assertProductionSources } from './bundle-contents';

const checkSources = (...paths) =>
  assertProductionSources('ios', 'index.ts', ['/index.ts', ...paths]);

it.each([
  'dev/fakes/location.ts',
  'e2e/testing/phone.ts',
  'src/services/testing/nodePlatform.ts',
  'server/src/testing/fixtures.ts',
  'src/theme/colors.test.ts',
  'node_modules/@constancia/dev/index.tsx',
  'node_modules/oidc-provider/lib/index.js',
])('refuses a bundle that contains %s', (path) => {
  expect(() => checkSources(path)).toThrow(`bundle=ios: ${path}`);
  expect(() => checkSources(`/${path}`)).toThrow(`bundle=ios: ${path}`);
});

it('accepts production code, and libraries with a dev directory of their own', () => {
  expect(() =>
    checkSources('/src/platform/device.ts', '/node_modules/library/dev/index.js'),
  ).not.toThrow();
});

it('refuses source paths of a form in which it would find nothing', () => {
  const paths = ['/checkout/index.ts', '/checkout/dev/index.tsx'];
  expect(() => assertProductionSources('ios', 'index.ts', paths)).toThrow('entryPath=index.ts');
});
