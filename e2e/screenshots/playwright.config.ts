import { defineConfig } from '@playwright/test';
import { BASE_CONFIG } from '../testing/base-config';

export default defineConfig(BASE_CONFIG, { testDir: '.', timeout: 600_000 });
