import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { runExpo } from '../../scripts/expo-cli';
import { ROOT_DIRECTORY } from '../../scripts/root-directory';

// Prebuild edits package.json, so it runs in a copy of the files that it reads.
const projectDirectory = mkdtempSync(join(tmpdir(), 'constancia-prebuild-'));
const readOutput = (path: string) => readFileSync(join(projectDirectory, path), 'utf8');

beforeAll(async () => {
  for (const path of ['app.config.ts', 'assets', 'modules', 'package.json', 'plugins']) {
    cpSync(join(ROOT_DIRECTORY, path), join(projectDirectory, path), { recursive: true });
  }
  symlinkSync(join(ROOT_DIRECTORY, 'node_modules'), join(projectDirectory, 'node_modules'));
  await runExpo(projectDirectory, ['prebuild', '--no-install'], { APPLICATION_ID: 'app.example' });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

it('starts React Native from a scene on iOS, after excluding the documents from backups', () => {
  expect(readOutput('ios/Constancia/Info.plist')).toMatch(
    /<key>UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</,
  );
  const appDelegate = readOutput('ios/Constancia/AppDelegate.swift');
  expect(appDelegate).toContain(
    'class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider',
  );
  expect(appDelegate).toMatch(/isExcludedFromBackup = true.*reactNativeFactory = factory/s);
  expect(appDelegate).not.toContain('startReactNative');
});

it('permits the identifier under which expo-background-task schedules its work', () => {
  const [, identifier] = /BackgroundWorkerIdentifier = "(.+)"/.exec(
    readOutput('node_modules/expo-background-task/ios/BackgroundTaskConstants.swift'),
  )!;
  expect(readOutput('ios/Constancia/Info.plist')).toMatch(
    new RegExp(`BGTaskSchedulerPermittedIdentifiers</key>\\s*<array>\\s*<string>${identifier}<`),
  );
});

it.each(['en', 'es'])('translates every iOS purpose string to language=%s', (language) => {
  const listPurposeKeys = (path: string) =>
    readOutput(path)
      .match(/NS\w+UsageDescription/g)!
      .sort();
  expect(listPurposeKeys(`ios/Constancia/Supporting/${language}.lproj/InfoPlist.strings`)).toEqual(
    listPurposeKeys('ios/Constancia/Info.plist'),
  );
});

it('gives Android exact alarms, no shared storage or microphone, and no picture in Recents', () => {
  const manifest = readOutput('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('"android.permission.SCHEDULE_EXACT_ALARM"/>');
  for (const name of ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'RECORD_AUDIO']) {
    expect(manifest).toMatch(new RegExp(`permission\\.${name}"[^>]*tools:node="remove"`));
  }
  expect(readOutput('android/app/src/main/java/app/example/MainActivity.kt')).toMatch(
    /super\.onCreate.*setRecentsScreenshotEnabled\(false\)/s,
  );
});

it("delivers the sign-in redirect to Android's one activity", () => {
  expect(readOutput('android/app/src/main/AndroidManifest.xml')).toMatch(
    /<activity [^>]*launchMode="singleTask".*<data android:scheme="constancia"\/>.*<\/activity>/s,
  );
});
