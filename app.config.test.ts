import { execFileSync } from 'node:child_process';
import { beforeAll, describe, expect, it } from 'vitest';

function introspectConfig(googleMapsApiKey) {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      GOOGLE_MAPS_ANDROID_API_KEY: googleMapsApiKey,
    },
  });
  const config = JSON.parse(output);
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  return { config, ios, manifest, application: manifest.application[0] };
}

const findMapsApiKey = (application) =>
  application['meta-data'].find(({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY')
    ?.$['android:value'];

describe('native configuration', () => {
  let native;
  beforeAll(() => {
    native = introspectConfig('');
  });

  it('declares only the Android permissions that the app uses', () => {
    const permissionNames = native.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(permissionNames.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  it('has a purpose string for each linked iOS API, in English and Spanish', () => {
    const promptKeys = Object.keys(native.ios.infoPlist).filter((key) =>
      key.endsWith('UsageDescription'),
    );
    expect(promptKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    for (const key of promptKeys) {
      expect(native.ios.infoPlist[key]).toMatch(/^Constancia (uses|takes|does not) /);
      expect(native.config.locales.en.ios[key]).toBe(native.ios.infoPlist[key]);
      expect(native.config.locales.es.ios[key]).toMatch(/^Constancia (usa|toma|no) /);
    }
  });

  it("has only the task scheduler's background modes, and no service, push entitlement, backup or cleartext traffic", () => {
    expect(native.ios.infoPlist.UIBackgroundModes.sort()).toEqual(['fetch', 'processing']);
    expect(native.ios.entitlements).toEqual({});
    expect(native.ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
    expect(native.application.service ?? []).toEqual([]);
    expect(native.application.$['android:allowBackup']).toBe('false');
    expect(native.application.$['android:usesCleartextTraffic']).toBeUndefined();
  });

  it('keeps the Android activity when a ring scanner connects', () => {
    const configChanges = native.application.activity[0].$['android:configChanges'].split('|');
    expect(configChanges).toEqual(
      expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']),
    );
  });

  it.each([
    ['android', 'boot-clock', 'BootClockModule'],
    ['apple', 'boot-clock', 'BootClockModule'],
    ['android', 'play-services', 'PlayServicesModule'],
  ])('links on %s the local module %s', (platform, moduleName, className) => {
    const output = execFileSync(
      'npx',
      ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'],
      { encoding: 'utf8' },
    );
    const linkedModule = JSON.parse(output).modules.find(
      ({ packageName }) => packageName === moduleName,
    );
    expect(JSON.stringify(linkedModule)).toContain(className);
  });

  it('registers the sign-in redirect scheme on both platforms', () => {
    expect(native.ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('constancia');
    const intentData = native.application.activity[0]['intent-filter'].flatMap(({ data }) => data);
    expect(intentData).toContainEqual({ $: { 'android:scheme': 'constancia' } });
  });

  it('reports a Google Maps key to the app only when the manifest has one', () => {
    expect(native.config.extra.hasGoogleMapsApiKey).toBe(false);
    expect(findMapsApiKey(native.application)).toBeUndefined();

    const { config, application } = introspectConfig('maps-key');
    expect(config.extra.hasGoogleMapsApiKey).toBe(true);
    expect(findMapsApiKey(application)).toBe('maps-key');
  });
});
