// Each layer may import only the layers after it.
const LAYERS = [
  'app',
  'views',
  'components',
  'helpers',
  'store',
  'formats',
  'domain',
];
const TOOLING_DIRECTORIES = ['bench', 'dev', 'test'];
const TEST_FILES = ['*.test.ts', '*.test.tsx'];

const DEVICE_PACKAGES = [
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@sayem314/*',
  '@trimheight/*',
  'react-native-audio-api',
  'react-native-blob-util',
  'react-native-device-info',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-navigation',
  'react-native-nitro-*',
  'react-native-permissions',
  'react-native-share',
  'react-native-udp',
  'react-native-vision-camera',
  'react-native-webview',
];
const UI_PACKAGES = ['react', 'react-*', '@reduxjs/*', 'redux*'];
const GLOBALS_MISSING_ON_HERMES = [
  'Buffer',
  'crypto',
  'document',
  'structuredClone',
  'TextDecoder',
  'WebAssembly',
  'window',
];

const viewNames = require('node:fs').readdirSync(`${__dirname}/views`);

const importZones = [
  ...LAYERS.map((layer, index) => ({
    target: layer,
    from: [
      ...LAYERS.slice(0, index),
      'platform',
      'modules',
      ...TOOLING_DIRECTORIES,
    ],
  })),
  {
    target: ['platform', 'services'],
    from: [
      ...LAYERS.slice(0, LAYERS.indexOf('formats')),
      ...TOOLING_DIRECTORIES,
    ],
  },
  ...viewNames.map(name => ({
    target: `views/${name}`,
    from: 'views',
    except: [name],
  })),
];

function restrictPackages(directories, packages) {
  return {
    files: directories.map(directory => `${directory}/**`),
    excludedFiles: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        // Metro does no tree shaking, so these two are imported by path.
        {paths: ['date-fns', 'lodash-es'], patterns: ['node:*', ...packages]},
      ],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  env: {es2020: true},
  plugins: ['import'],
  ignorePatterns: ['/build/', '/coverage/'],
  settings: {'import/resolver': {node: {extensions: ['.js', '.ts', '.tsx']}}},
  rules: {
    'import/order': [
      'error',
      {
        groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],
        alphabetize: {order: 'asc', caseInsensitive: true},
      },
    ],
    'no-bitwise': 'off',
    'no-empty': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/consistent-type-imports': [
          'error',
          {disallowTypeAnnotations: false, fixStyle: 'inline-type-imports'},
        ],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: [...LAYERS, 'platform', 'services'].map(layer => `${layer}/**`),
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-restricted-paths': ['error', {zones: importZones}],
        'no-restricted-globals': ['error', ...GLOBALS_MISSING_ON_HERMES],
      },
    },
    {
      files: TOOLING_DIRECTORIES.map(directory => `${directory}/**`),
      env: {browser: true, jest: true, node: true},
      rules: {'no-alert': 'off'},
    },
    restrictPackages(['platform'], []),
    restrictPackages([...LAYERS, 'services'], DEVICE_PACKAGES),
    restrictPackages(
      ['formats', 'domain'],
      [...DEVICE_PACKAGES, ...UI_PACKAGES],
    ),
  ],
};
