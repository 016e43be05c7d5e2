import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**/*.{spec,screenshots}.ts'];

/** From top to bottom. A file may import its own layer and any lower one. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['sync', 'services'],
  ['store'],
  ['components/ui'],
  ['domain', 'platform', 'theme', 'i18n'],
];

const NATIVE_ONLY_MODULES = [
  'react-native-notify-kit',
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  '@react-native-documents/*',
  '@sentry/*',
  'react-native-background-fetch',
  'react-native-compass-heading',
  'react-native-device-info',
  'react-native-fs',
  'react-native-geolocation-service',
  'react-native-get-random-values',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-pager-view',
  'react-native-share',
  'react-native-track-player',
  'react-native-webview',
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';

function createImportRules(higherDirectories, { isNative = false } = {}) {
  const patterns = [
    { regex: '/(dev|e2e|server)/', message: 'src/ must not import dev code.' },
    ...higherDirectories.map((directory) => ({
      regex: `^(\\.\\./)+${directory}/(?!types$${directory === 'components' ? '|ui' : ''})`,
      message: `${directory}/ is a higher layer.`,
    })),
  ];
  if (!isNative) {
    patterns.push({
      group: [...NATIVE_ONLY_MODULES, '**/platform/native/*'],
      message: 'Use an adapter from PlatformAdapters.',
    });
  }
  return { 'no-restricted-imports': ['error', { patterns }] };
}

const layerConfigs = LAYERS.map((directories, index) => ({
  files: directories.map((directory) => `src/${directory}/**`),
  ignores: TEST_FILES,
  rules: createImportRules(LAYERS.slice(0, index).flat()),
}));

export default defineConfig(
  globalIgnores(['server', 'android', 'ios', '.output', '**/*.generated.ts']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-dynamic-delete': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
    languageOptions: { globals: { __DEV__: 'readonly' } },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    languageOptions: { parserOptions: { projectService: true } },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: 'TextDecoder', message: HERMES_MESSAGE },
        { name: 'structuredClone', message: HERMES_MESSAGE },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'formatToParts', message: 'It is unreliable on iOS.' },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
        {
          object: 'Intl',
          property: 'RelativeTimeFormat',
          message: HERMES_MESSAGE,
        },
      ],
    },
  },
  layerConfigs,
  {
    files: ['src/platform/native/**'],
    ignores: TEST_FILES,
    rules: createImportRules(LAYERS.slice(0, -1).flat(), { isNative: true }),
  },
  {
    files: ['src/screens/*/*'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportDeclaration[source.value=/^\\.\\.\\u002F[^.]/]',
          message: 'An area must not import from another area.',
        },
      ],
    },
  },
);
