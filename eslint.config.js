const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescript = require('typescript-eslint');

const { createImportRestrictions, LAYER_ZONES } = require('./scripts/lint/importRules');
const {
  ENVIRONMENT_SELECTOR,
  HERMES_RULES,
  WEB_BRANCH_SELECTORS,
} = require('./scripts/lint/runtimeRules');

const TEST_FILES = ['test/**', 'scripts/bench/screens/**'];
const SHIPPED_FILES = ['{app,components,core,device,domains,tokens}/**', 'App.tsx', 'index.ts'];

module.exports = defineConfig([
  globalIgnores(['{,dev/}{.expo,android,dist,ios}/', 'assets/', 'dev/public/', 'drizzle/']),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    settings: {
      'import/internal-regex': '^@/',
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
    },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{..,../..,../../..}/**', group: 'parent', position: 'before' }],
          distinctGroup: false,
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
      // The compiler checks names, and these rules parse every imported package to do it again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-empty': 'error',
      'no-warning-comments': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-confusing-void-expression': 'off',
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      // `async` without `await` turns a synchronous throw into the rejection that callers expect.
      '@typescript-eslint/require-await': 'off',
      // Interfaces here declare plain functions in method syntax, and none of them uses `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: SHIPPED_FILES,
    rules: {
      ...HERMES_RULES,
      'no-restricted-syntax': ['error', ENVIRONMENT_SELECTOR, ...WEB_BRANCH_SELECTORS],
    },
  },
  { files: ['index.ts'], rules: { 'no-restricted-syntax': ['error', ...WEB_BRANCH_SELECTORS] } },
  ...createImportRestrictions(SHIPPED_FILES),
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
]);
