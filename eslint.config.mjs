import js from '@eslint/js';
import {createTypeScriptImportResolver} from 'eslint-import-resolver-typescript';
import {importX} from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import {readdirSync} from 'node:fs';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**'];

/** The directories of src/ that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  navigation: ['features', 'services', 'shared', 'domain', 'ports'],
  features: ['services', 'shared', 'domain', 'ports'],
  services: ['domain', 'ports', 'assets'],
  shared: ['domain', 'ports', 'assets'],
  native: ['ports', 'domain', 'config'],
  config: ['ports'],
  ports: ['domain'],
  domain: [],
};

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-clipboard/clipboard',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@rnmapbox/maps',
  '@sayem314/react-native-keep-awake',
  'react-native-background-actions',
  'react-native-linear-gradient',
  'react-native-localize',
  'react-native-mmkv',
  'react-native-permissions',
  'react-native-sensitive-info',
  'react-native-sensors',
  'react-native-share',
  'react-native-tts',
  'react-native-video',
  'react-native-vision-camera',
];

const featureNames = readdirSync(new URL('src/features', import.meta.url));

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `src/${layer}`,
    from: 'src',
    except: [layer, ...allowedLayers],
    message: `src/${layer} may import only: ${[layer, ...allowedLayers].join(', ')}.`,
  })),
  ...featureNames.map(featureName => ({
    target: `src/features/${featureName}`,
    from: 'src/features',
    except: [featureName],
    message: 'A feature imports no other feature.',
  })),
  {target: 'functions/src', from: 'src', except: ['domain']},
  {
    target: ['index.js', 'App.tsx', 'src', 'functions'],
    from: ['dev', 'scripts', 'test'],
    message: 'Release code imports no development tooling.',
  },
];

export default defineConfig(
  globalIgnores(['android', 'ios', 'dist', 'gallery', 'functions/lib', 'src/assets/generated']),
  js.configs.recommended,
  tseslint.configs.strict,
  reactHooks.configs.flat.recommended,
  {
    languageOptions: {globals: globals.node, parserOptions: {ecmaFeatures: {jsx: true}}},
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', {fixStyle: 'inline-type-imports'}],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        {allowInterfaces: 'with-single-extends'},
      ],
      '@typescript-eslint/no-unused-vars': ['error', {ignoreRestSiblings: true}],
    },
  },
  {
    files: ['**/*.js'],
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['**/*.{ts,tsx}', 'index.js'],
    ignores: TEST_FILES,
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-restricted-paths': [
        'error',
        {basePath: import.meta.dirname, zones: importZones},
      ],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    ignores: ['src/native/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': ['error', ...DEVICE_LIBRARIES],
      'no-restricted-globals': ['error', 'window', 'document'],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', {patterns: ['react', 'react-*', '@react*', 'firebase*']}],
      'no-restricted-properties': [
        'error',
        {object: 'Date', property: 'now', message: 'Take the time as an argument.'},
        {object: 'Math', property: 'random', message: 'Take the generator as an argument.'},
      ],
    },
  },
  {
    files: TEST_FILES,
    languageOptions: {globals: globals.jest},
  },
);
