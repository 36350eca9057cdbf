import { fileURLToPath } from 'node:url';
import type { PlaywrightTestConfig } from '@playwright/test';
import { getLaunchOptions } from './chromium';

export const BASE_CONFIG: PlaywrightTestConfig = {
  testMatch: '*.spec.ts',
  globalSetup: fileURLToPath(new URL('global-setup.ts', import.meta.url)),
  outputDir: fileURLToPath(new URL('../../test-results', import.meta.url)),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { actionTimeout: 30_000, launchOptions: getLaunchOptions(), screenshot: 'only-on-failure' },
};
