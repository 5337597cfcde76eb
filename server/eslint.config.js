import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const APP_IMPORTS = {
  regex: '^(@/|(\\.\\./){2,}src/)',
  message: "The server imports core/, never the app's src/.",
};
const DEV_IMPORTS = { regex: '/(dev|tests)/', message: 'Only tests and dev code import dev code.' };
const PG_IMPORTS = { regex: '^pg$', message: 'Only src/db/ uses pg.' };
const DB_IMPORTS = {
  regex: '/db/',
  allowTypeImports: true,
  message: 'Routes and middleware reach the database through a service.',
};

function forbidLayers(...layers) {
  return {
    regex: `/(${layers.join('|')})(/|$)`,
    message: 'Imports run one way: routes -> middleware -> services -> db -> endpoints.',
  };
}

function restrictSourceImports(files, ...patterns) {
  return {
    files: [files],
    rules: {
      'no-restricted-imports': ['error', { patterns: [APP_IMPORTS, DEV_IMPORTS, ...patterns] }],
    },
  };
}

export default defineConfig([
  globalIgnores(['dist']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    files: ['**/*.ts'],
    ignores: ['tests/**', 'vitest.config.ts'],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      'no-restricted-imports': ['error', { patterns: [APP_IMPORTS] }],
    },
  },
  restrictSourceImports('src/**', PG_IMPORTS),
  restrictSourceImports('src/routes/**', PG_IMPORTS, DB_IMPORTS),
  restrictSourceImports('src/middleware/**', PG_IMPORTS, DB_IMPORTS, forbidLayers('routes')),
  restrictSourceImports('src/services/**', PG_IMPORTS, forbidLayers('routes', 'middleware')),
  restrictSourceImports('src/db/**', forbidLayers('routes', 'middleware', 'services')),
  restrictSourceImports(
    'src/endpoints/**',
    PG_IMPORTS,
    forbidLayers('routes', 'middleware', 'services', 'db'),
  ),
  {
    files: ['src/**'],
    ignores: ['src/db/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "CallExpression[callee.property.name='query']",
          message: 'SQL belongs in src/db/.',
        },
      ],
    },
  },
  { files: ['src/**'], ignores: ['src/commands/**'], rules: { 'no-console': 'error' } },
]);
