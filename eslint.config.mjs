import { existsSync, readdirSync, readFileSync } from 'node:fs';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.*', '**/testing/**', 'e2e/**', 'tests/**', 'bench/**'];

// A layer may import only the layers after it.
const APP_LAYERS = [
  ['navigation'],
  ['features'],
  ['components'],
  ['hooks'],
  ['store'],
  ['services'],
  ['platform'],
].map((names) => names.map((name) => `./src/${name}`));

const SERVICE_LAYERS = [
  'auth',
  'session',
  'capture',
  'supervision',
  'sync',
  'settings',
  'orders',
  'visits',
  'outbox',
  'clock',
  'tasks',
  'api',
  'storage',
].map((name) => [`./src/services/${name}`]);

const listLayerBoundaries = (layers) =>
  layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1).flat() }));

const featureNames = existsSync('src/features') ? readdirSync('src/features') : [];

const importBoundaries = [
  ...listLayerBoundaries(APP_LAYERS),
  ...listLayerBoundaries(SERVICE_LAYERS),
  // Screens call services, never the database or the HTTP client.
  { target: APP_LAYERS.slice(0, -2).flat(), from: './src/services/storage' },
  { target: APP_LAYERS.slice(0, -2).flat(), from: './src/services/api', except: ['./apiError.ts'] },
  ...featureNames.map((name) => ({
    target: `./src/features/${name}`,
    from: './src/features',
    except: [`./${name}`],
  })),
  { target: APP_LAYERS.slice(0, -1).flat(), from: './src/platform/native' },
  { target: ['./src', './App.tsx', './index.ts'], from: ['./dev', './server'] },
  { target: './server', from: ['./dev', './src'] },
  { target: './packages', from: ['./dev', './src', './server'] },
];

// tests/native removes the same built-ins, which also covers the libraries' code.
const hermesSupport = JSON.parse(
  readFileSync(new URL('scripts/hermes-support.json', import.meta.url), 'utf8'),
);
const missingBuiltInPaths = hermesSupport.missingBuiltIns.map((path) => path.split('.'));

const UNSUPPORTED_API_MESSAGE = 'It is missing or incomplete in Hermes and React Native.';
const UNSUPPORTED_GLOBALS = [
  ...missingBuiltInPaths.filter((path) => path.length === 1).flat(),
  'BroadcastChannel',
  'Buffer',
  'CompressionStream',
  'EventSource',
  'MessageChannel',
  'Worker',
  'crypto',
  'document',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
];
const UNSUPPORTED_PROPERTIES = [
  { object: 'Intl', allowProperties: hermesSupport.intlMembers },
  ...missingBuiltInPaths
    .filter((path) => path.length > 1)
    .map((path) => ({
      ...(!path.includes('prototype') && { object: path[0] }),
      property: path.at(-1),
    })),
  { object: 'AbortSignal', property: 'abort' },
  { object: 'signal', property: 'reason' },
  { property: 'throwIfAborted' },
];
// Such as map.values().filter(…), which differs from Object.values(object).filter(…) in its arguments.
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[object.callee.property.name=/^(entries|keys|values)$/][object.arguments.length=0][property.name!="next"]';

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'dev/.data/',
    'android/',
    'ios/',
    'test-results/',
    'playwright-report/',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptConfigs.recommended],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // tsc checks exported names; these rules would parse every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '**/{drizzle,playwright}.config.ts'],
    languageOptions: { parserOptions: { project: ['./tsconfig.node.json', './tsconfig.json'] } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importBoundaries }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}', 'packages/domain/src/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...UNSUPPORTED_GLOBALS.map((name) => ({ name, message: UNSUPPORTED_API_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: UNSUPPORTED_API_MESSAGE },
      ],
      'no-restricted-properties': [
        'error',
        ...UNSUPPORTED_PROPERTIES.map((entry) => ({ ...entry, message: UNSUPPORTED_API_MESSAGE })),
      ],
    },
  },
  {
    files: ['src/services/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react$|react-native|@react-native|expo)',
              message: 'Services also run in Node. Reach the device through Platform.',
            },
          ],
        },
      ],
    },
  },
  // Playwright names a fixture's continuation `use`, which is not React's hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
);
