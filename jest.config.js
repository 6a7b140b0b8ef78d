const PATH_ALIASES = { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' };

const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@?react-native',
  '@?expo',
  '@shopify/flash-list',
  'jotai',
  'lucide',
  'standard-navigation',
  'unbash',
];

module.exports = {
  testTimeout: 60_000,
  // Each screen test file loads the whole app, and a worker's heap would otherwise grow to about 2 GB.
  workerIdleMemoryLimit: '700MB',
  projects: [
    {
      displayName: 'engine',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,test,scripts,dev,plugins}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/browser/'],
      moduleNameMapper: PATH_ALIASES,
      transform: { '\\.[jt]s$': '<rootDir>/test/setup/esbuild-transformer.js' },
      transformIgnorePatterns: ['/node_modules/(?!unbash/)'],
    },
    {
      displayName: 'screens',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/{src,test,dev}/**/*.test.tsx'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/native-modules.ts', '<rootDir>/test/setup/fail-on-console.ts'],
      moduleNameMapper: {
        ...PATH_ALIASES,
        '^react-native-worklets$': 'react-native-worklets/src/mock',
      },
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`],
    },
  ],
};
