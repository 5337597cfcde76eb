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
  'three',
  'uuid',
];

function createAppProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/*.test.ts?(x)'],
    moduleNameMapper,
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.ts'],
    transformIgnorePatterns: [`/node_modules/(?!(${transformedPackages.join('|')}))`],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'core',
      testEnvironment: 'node',
      roots: ['<rootDir>/core'],
      testMatch: ['**/*.test.ts'],
      transformIgnorePatterns: ['/node_modules/(?!three/examples)'],
    },
    createAppProject('ios'),
    createAppProject('android'),
  ],
};
