/** Libraries that need a phone. Only src/services/adapters imports them. */
const PHONE_ONLY_LIBRARIES = [
  '@notifee/react-native',
  '@rnmapbox/maps',
  'react-native-device-info',
  'react-native-haptic-feedback',
  'react-native-in-app-review',
  'react-native-linear-gradient',
  'react-native-share',
  'react-native-sound',
];

const DEV_IMPORTS = ['**/dev/**', 'react-native-web', 'react-dom'];
const SERVER_IMPORTS = ['**/server/**', '@torenwacht/server'];
const APP_IMPORTS = ['**/src/**', 'react', 'react-native'];
const TEST_FILES = ['*.test.ts', '*.test.tsx'];
const TEST_DIRECTORIES = ['__tests__/**', 'e2e/**', 'server/test/**'];

function forbidImports(files, patterns) {
  return {
    files,
    excludedFiles: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android', 'ios', 'build'],
  rules: {
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: [...TEST_FILES, ...TEST_DIRECTORIES],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: [...TEST_FILES, ...TEST_DIRECTORIES],
      env: { jest: true, node: true },
    },
    {
      files: ['src/**', 'App.tsx'],
      rules: { 'react-native/no-color-literals': 'error' },
    },
    forbidImports(
      ['src/**', 'App.tsx', 'index.js'],
      [...DEV_IMPORTS, ...SERVER_IMPORTS, ...PHONE_ONLY_LIBRARIES],
    ),
    forbidImports(
      ['src/services/adapters/**'],
      [...DEV_IMPORTS, ...SERVER_IMPORTS],
    ),
    forbidImports(['server/src/**'], [...DEV_IMPORTS, ...APP_IMPORTS]),
    forbidImports(
      ['common/**'],
      [...DEV_IMPORTS, ...SERVER_IMPORTS, ...APP_IMPORTS, 'node:*'],
    ),
  ],
};
