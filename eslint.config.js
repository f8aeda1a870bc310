const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

// A directory may import from its own row and from the rows below it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['hooks'],
  ['store'],
  ['components'],
  ['session'],
  ['sync', 'reminders', 'export'],
  ['storage', 'api', 'services'],
  ['selectors'],
  ['models', 'utils', 'theme'],
];

const layerZones = LAYERS.slice(1).flatMap((directories, index) =>
  LAYERS.slice(0, index + 1)
    .flat()
    .map((upperDirectory) => ({
      target: directories.map((directory) => `./src/${directory}`),
      from: `./src/${upperDirectory}`,
      except: upperDirectory === 'navigation' ? ['./routes.ts'] : [],
    })),
);

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'src/api/schema.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
    },
  },
  {
    files: ['index.ts', '{src,dev,bench}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'src/test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'src/test/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './index.ts'], from: ['./dev', './server', './src/test'] },
          ],
        },
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', '__DEV__'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes does not implement Array.prototype.toSorted.' },
        { property: 'localeCompare', message: 'localeCompare is slow on Android; use compareStrings.' },
      ],
    },
  },
]);
