import { defineConfig } from '@playwright/test';
import { BASE_CONFIG } from './e2e/testing/base-config';

export default defineConfig(BASE_CONFIG, { testDir: 'e2e', testIgnore: '**/e2e/screenshots/**' });
