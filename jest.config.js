const { availableParallelism } = require('node:os');

const MAX_WORKER_COUNT = 4;

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@core/(.*)$': '<rootDir>/core/$1',
};

/** Packages that ship ES modules or untranspiled source. */
const transformedPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'three/examples',
  'uuid',
];

/** Passed to each module as arguments, because reading a global of Jest's sandbox is slow. */
const sandboxInjectedGlobals = [
  'Array',
  'Boolean',
  'Error',
  'Map',
  'Math',
  'Number',
  'Object',
  'Reflect',
  'Set',
  'String',
];

function createAppProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/*.test.ts?(x)'],
    moduleNameMapper,
    sandboxInjectedGlobals,
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${transformedPackages.join('|')}))`,
      // These builds are already transpiled.
      '/node_modules/.*/lib/commonjs/.*\\.js$',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  // The default leaves one core idle, which is half of a machine with two.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  projects: [
    {
      displayName: 'core',
      testEnvironment: 'node',
      roots: ['<rootDir>/core'],
      testMatch: ['**/*.test.ts'],
      sandboxInjectedGlobals,
      transformIgnorePatterns: ['/node_modules/(?!three/examples)'],
    },
    createAppProject('ios'),
    createAppProject('android'),
  ],
};
