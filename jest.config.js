const pathAliases = { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' };

module.exports = {
  projects: [
    {
      displayName: 'engine',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,test,scripts,dev,plugins}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/browser/'],
      moduleNameMapper: pathAliases,
      transform: { '\\.[jt]s$': '<rootDir>/test/setup/esbuild-transformer.js' },
      transformIgnorePatterns: ['/node_modules/(?!unbash/)'],
    },
  ],
};
