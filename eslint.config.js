const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const globals = require('globals');

const TEST_FILES = ['test/**', '**/__tests__/**'];
// A layer may import only the layers after it.
const LAYERS = ['screens', 'components', 'hooks', 'contexts', 'services', 'domain'];
const SHIPPED_PATHS = ['./src', './modules', './App.tsx', './index.ts'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  })),
  { target: SHIPPED_PATHS, from: ['./dev', './test', './organizer', './bench'] },
  {
    target: ['./App.tsx', './src/!(services)/**', './src/services/!(device){,/**}'],
    from: './src/services/device',
  },
  { target: './organizer', from: './src', except: ['./domain', './theme'] },
  { target: './organizer', from: ['./dev', './test'] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
          groups: ['builtin', 'external', 'parent', 'sibling'],
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'max-lines': ['error', 220],
    },
  },
  {
    files: ['src/**', 'App.tsx'],
    ignores: [...TEST_FILES, 'src/theme/**'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Use a colour from src/theme/palettes.',
        },
        {
          selector: "Property[key.name='fontSize'] > Literal",
          message: 'Use a variant from src/theme/typography.',
        },
      ],
      'no-restricted-imports': [
        'error',
        ...['date-fns', '@expo/vector-icons'].map((name) => ({
          name,
          message: 'Import a subpath: Metro bundles the whole package index.',
        })),
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: ['date-fns'],
          patterns: [
            { regex: '^(@?react|@?expo)', message: 'src/domain has no React or Expo imports.' },
          ],
        },
      ],
    },
  },
]);
