const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const TESTS = ['**/__tests__/**', 'test/**', 'e2e/**', 'bench/**', 'playwright.config.ts'];
const UNSHIPPED = ['dev', 'test', 'e2e', 'bench'];

// A layer may import only from the layers after it.
const APP_LAYERS = ['app', 'components', 'hooks', 'services', 'api', 'stores', 'utils', 'constants'];

const zones = [
  ...APP_LAYERS.map((layer, index) => ({
    target: layer,
    from: [...APP_LAYERS.slice(0, index), 'server', ...UNSHIPPED],
  })),
  { target: 'index.ts', from: ['server', ...UNSHIPPED] },
  { target: 'components/ui', from: ['hooks', 'services', 'api', 'stores'] },
  { target: 'components/ui', from: 'components', except: ['./ui'] },
  { target: 'server', from: [...APP_LAYERS, ...UNSHIPPED] },
  { target: 'domain', from: [...APP_LAYERS, 'server', ...UNSHIPPED] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/', 'playwright-report/']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      // TypeScript checks these, and knows CommonJS packages better.
      'import/no-named-as-default-member': 'off',
      'import/no-named-as-default': 'off',
      'import/namespace': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [
            { pattern: '@heartnote/**', group: 'external' },
            { pattern: '@/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: {
      parserOptions: {
        project: ['.', 'server', 'dev/server'].map((folder) => `${folder}/tsconfig.json`),
        tsconfigRootDir: __dirname,
      },
    },
    rules: {
      ...Object.assign({}, ...typescript.configs.recommendedTypeChecked.map(({ rules }) => rules)),
      curly: ['error', 'multi-line'],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'no-restricted-imports': [
        'error',
        ...['@expo/vector-icons', '@expo-google-fonts/inter', 'date-fns'].map((name) => ({
          name,
          message: 'Import the one file that you need: the whole package would ship in the app.',
        })),
      ],
    },
  },
  {
    files: ['{api,hooks,services,stores,utils}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^zod$|/contracts/(?!endpoint$)',
              allowTypeImports: true,
              message: 'Import only its types: loading the schemas here would delay the first screen.',
            },
          ],
        },
      ],
    },
  },
  {
    files: TESTS,
    rules: { 'import/no-restricted-paths': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
