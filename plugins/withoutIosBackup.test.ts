import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { expect, it } from 'vitest';
import appConfig from '../app.config';
import withoutIosBackup from './withoutIosBackup';

const expoDirectory = dirname(createRequire(import.meta.url).resolve('expo/package.json'));
const templateAppDelegate = execFileSync(
  'tar',
  ['-xzOf', join(expoDirectory, 'template.tgz'), 'package/ios/HelloWorld/AppDelegate.swift'],
  { encoding: 'utf8' },
);

async function applyPlugin(contents) {
  const config = withoutIosBackup({ name: 'Constancia', slug: 'constancia' });
  const result = await config.mods.ios.appDelegate({
    ...config,
    modRequest: {},
    modResults: { contents, language: 'swift' },
  });
  return result.modResults.contents;
}

it('is part of the app configuration', () => {
  expect(appConfig.plugins).toContain('./plugins/withoutIosBackup.ts');
});

it("excludes the document directory in Expo's template, once, before React Native starts", async () => {
  const contents = await applyPlugin(templateAppDelegate);
  expect(contents).toMatch(
    /didFinishLaunchingWithOptions[^}]*\.documentsDirectory.*isExcludedFromBackup = true.*setResourceValues.*startReactNative/s,
  );
  expect(await applyPlugin(contents)).toBe(contents);
});

it('fails the build when the app delegate lacks the expected launch code', async () => {
  await expect(applyPlugin('class AppDelegate {}')).rejects.toThrow('Failed to match');
});
