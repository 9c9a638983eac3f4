import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.*', '**/testing/**', 'e2e/**', 'bench/**'];

/** Each folder may import only from those after it. */
function layers(root, folders) {
  return folders.slice(1).map((folder, index) => ({
    target: `${root}/${folder}`,
    from: folders.slice(0, index + 1).map((above) => `${root}/${above}`),
  }));
}

const zones = [
  ...layers('app/src', [
    'navigation',
    'components',
    'hooks',
    'contexts',
    'services',
    'locales',
    'constants',
    'utils',
  ]),
  { target: 'server/src/platform', from: 'server/src', except: ['./platform'] },
  { target: 'server/src/!(cli)/**', from: 'server/src/cli' },
  { target: ['app', 'contract'], from: 'server' },
  { target: ['server', 'contract'], from: 'app' },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'app/ios', 'app/android', 'data', 'test-results']),
  expo,
  {
    rules: Object.assign({}, ...typescript.configs.recommended.map(({ rules }) => rules)),
    files: ['**/*.{ts,tsx}'],
  },
  {
    settings: {
      react: { version: '19.1' },
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: true },
    },
    rules: {
      // The compiler checks these, and far sooner.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {
      globals: { process: 'readonly', __filename: 'readonly', __dirname: 'readonly' },
    },
  },
  {
    files: ['{app,server,contract}/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['server/src/**/*.ts'],
    ignores: tests,
    languageOptions: { parserOptions: { project: 'server/tsconfig.json' } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: ['{app,contract}/src/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression[callee.property.name="tz"]',
          message: 'Invalid on Hermes. Use wallClock.',
        },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'RelativeTimeFormat', message: 'Hermes lacks it.' },
        { object: 'Alert', property: 'alert', message: 'It does nothing on the web. Use Dialog.' },
      ],
    },
  },
  {
    files: ['app/src/**/*.tsx'],
    ignores: tests,
    rules: { 'react/jsx-no-literals': ['error', { allowedStrings: ['·', '/', '→', '–'] }] },
  },
  {
    files: tests,
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
);
