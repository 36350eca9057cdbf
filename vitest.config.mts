import { defineConfig } from 'vitest/config';

const timeouts = { testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          ...timeouts,
          name: 'unit',
          include: [
            '{packages,src,dev,plugins,scripts}/**/*.test.ts',
            'tests/sync/**/*.test.ts',
            '*.test.ts',
          ],
          exclude: ['**/node_modules/**', 'src/platform/native/**'],
        },
      },
      {
        test: {
          ...timeouts,
          name: 'server',
          include: ['server/src/**/*.test.ts', 'tests/integration/**/*.test.ts'],
        },
      },
      {
        test: {
          name: 'native',
          include: ['tests/native/**/*.test.ts'],
          globalSetup: 'tests/native/testing/native-export.ts',
          testTimeout: 300_000,
          hookTimeout: 300_000,
        },
      },
      {
        test: {
          name: 'operations',
          include: ['tests/{operations,upgrade}/**/*.test.ts'],
          testTimeout: 300_000,
          hookTimeout: 300_000,
        },
      },
    ],
  },
});
