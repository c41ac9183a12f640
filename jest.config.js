const expoPreset = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = ['@shopify/flash-list', 'd3-', 'fast-check', 'internmap', 'pure-rand'];
const [packagePattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;

const sharedOptions = {
  roots: ['src', 'dev', 'test', 'plugins'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  transformIgnorePatterns: [
    packagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ...otherPatterns,
  ],
};

const logicProject = {
  ...sharedOptions,
  displayName: 'logic',
  testMatch: ['**/*.test.ts'],
  transform: { '\\.[jt]s$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
};

const screenProjects = ['ios', 'android'].map((platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  // The d3 packages ship .mjs files, which the preset does not transform.
  transform: { '\\.mjs$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup-native-mocks.js'],
}));

module.exports = {
  projects: [logicProject, ...screenProjects],
  // On a cold cache the first screen test transforms the whole app.
  testTimeout: 300_000,
  workerIdleMemoryLimit: '1500MB',
  // Node takes over the default 500 ms to free a heap of that size, which Jest reports as a leak.
  workerGracefulExitTimeout: 10_000,
  collectCoverageFrom: ['src/{domain,services,utils}/**/*.ts', '!**/*.test.ts'],
  coverageReporters: ['text-summary', 'html'],
  coverageThreshold: {
    'src/domain/': { statements: 95, lines: 95, functions: 95 },
    'src/services/': { statements: 90, lines: 90, functions: 90 },
  },
};
