// Jest runs the tests that need React Native. Vitest runs the rest.
const createProject = (platformName, testMatch) => ({
  displayName: platformName,
  preset: `jest-expo/${platformName}`,
  // The preset's transform, with React Compiler on as it is in the app's bundles.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        caller: {
          name: 'metro',
          bundler: 'jest',
          platform: platformName,
          supportsReactCompiler: true,
        },
      },
    ],
  },
  // These two packages are published only as ES modules.
  transformIgnorePatterns: require('jest-expo/jest-preset').transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(supercluster|kdbush|'),
  ),
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  testMatch,
});

const platformSpecificTests = [
  '<rootDir>/*.test.tsx',
  '<rootDir>/tests/native/*.test.tsx',
  '<rootDir>/src/platform/native/**/*.test.{ts,tsx}',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('android', [...platformSpecificTests, '<rootDir>/src/**/*.test.tsx']),
    createProject('ios', platformSpecificTests),
  ],
};
