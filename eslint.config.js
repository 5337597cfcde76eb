const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** Each directory of core/ imports only those in earlier groups, and those in its own group. */
const CORE_LAYERS = [
  ['types'],
  ['geometry'],
  ['theme'],
  ['units'],
  ['construction'],
  ['catalog'],
  ['project'],
  [
    'access',
    'accounts',
    'calculators',
    'cutList',
    'drawing',
    'optimizer',
    'projectFile',
    'sceneEditor',
    'sync',
  ],
  ['sheetLayout', 'scene'],
  ['quote'],
  ['reports', 'share'],
].map((layer) => layer.map((name) => `./core/${name}`));

const APP_LAYERS = [
  ['./core'],
  ['./src/config'],
  ['./src/services'],
  ['./src/stores'],
  ['./src/hooks', './src/components'],
  ['./src/screens'],
];

/** Forbids each layer to import any later one. */
function createLayerZones(layers) {
  return layers
    .slice(0, -1)
    .map((target, index) => ({ target, from: layers.slice(index + 1).flat() }));
}

const PLATFORM_IMPORTS = {
  group: [
    'react',
    'react-*',
    'expo',
    'expo-*',
    '@expo/*',
    '@react-*/*',
    'node:*',
    '@/*',
    '@core/*',
  ],
  message: 'core/ is pure TypeScript with relative imports: no React, Expo, Node or I/O.',
};
const THREE_IMPORTS = { group: ['three', 'three/*'], message: 'Only core/scene imports three.' };
const LODASH_ROOT = { name: 'lodash', message: "Import one function: 'lodash/groupBy'." };
const HERMES_MESSAGE = 'Hermes does not implement this.';

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'src/services/api/schema.d.ts']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // tsc checks these, and the rules parse every imported package to repeat the check.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@core}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**', 'core/**'].map((pattern) => [pattern, '**/*.{ts,tsx}']),
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...createLayerZones(CORE_LAYERS),
            ...createLayerZones(APP_LAYERS),
            { target: './core', from: './src' },
            { target: ['./index.ts', './src', './core'], from: ['./dev', './server'] },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Buffer', 'FinalizationRegistry'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
        ...['window', 'document', '__DEV__'].map((name) => ({
          name,
          message: 'Preview and development behaviour belongs in dev/.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'ListFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['core/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [LODASH_ROOT], patterns: [PLATFORM_IMPORTS, THREE_IMPORTS] },
      ],
    },
  },
  {
    files: ['core/scene/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths: [LODASH_ROOT], patterns: [PLATFORM_IMPORTS] }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/components/ui/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        LODASH_ROOT,
        {
          name: 'expo-three',
          message: "Its root installs a fake document. Import 'expo-three/build/Renderer'.",
        },
        {
          name: 'react-native',
          importNames: ['Text', 'TextInput', 'Button', 'TouchableOpacity', 'Alert'],
          message: 'Use the primitives in @/components/ui.',
        },
      ],
    },
  },
]);
