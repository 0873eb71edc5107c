const ES_MODULE_PACKAGES = [
  '@ant-design',
  '@formatjs',
  '@react-native[^/]*',
  '@reduxjs',
  '@sayem314',
  '@shopify',
  'immer',
  'intl-messageformat',
  'lodash-es',
  'react-intl',
  'react-native[^/]*',
  'react-redux',
  'redux-persist',
  'suncalc',
  'uuid',
];

// Reading a global inside Jest's sandbox is slow, and hot loops read these.
const INJECTED_GLOBALS = [
  'Array',
  'Error',
  'Infinity',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Reflect',
  'Set',
  'String',
  'Uint8Array',
];

const baseProject = {
  sandboxInjectedGlobals: INJECTED_GLOBALS,
  // Libraries' pending callbacks still read globals after a test file ends.
  testEnvironmentOptions: {globalsCleanup: 'off'},
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transform: {'\\.(m?js|tsx?)$': '<rootDir>/test/transformer.js'},
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
};

module.exports = {
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  // With a cold cache, the first test of a file also transforms every module that it loads.
  testTimeout: 300000,
  // A worker can take longer than the default 500 ms just to free its heap.
  workerGracefulExitTimeout: 5000,
  projects: [
    {
      ...baseProject,
      displayName: 'unit',
      setupFilesAfterEnv: ['<rootDir>/test/clearIntervals.ts'],
      testMatch: ['<rootDir>/(domain|formats|store|dev)/**/*.test.ts'],
    },
    {
      ...baseProject,
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      // Metro takes this entry point's source. Its compiled form has no worklets.
      moduleNameMapper: {
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: [
        '<rootDir>/test/clearIntervals.ts',
        '<rootDir>/test/setUpScreenTests.ts',
      ],
      testMatch: [
        '<rootDir>/(app|components|helpers|platform|views)/**/*.test.ts?(x)',
        '<rootDir>/test/(acceptance|phone)/**/*.test.ts?(x)',
      ],
    },
    {
      ...baseProject,
      displayName: 'browser',
      globalSetup: '<rootDir>/test/browser/globalSetup.ts',
      testMatch: ['<rootDir>/test/browser/**/*.test.ts'],
    },
    {
      ...baseProject,
      displayName: 'corpus',
      testMatch: ['<rootDir>/test/corpus/**/*.test.ts'],
    },
    {
      ...baseProject,
      displayName: 'hermes',
      testMatch: ['<rootDir>/test/hermes/**/*.test.ts'],
    },
    {
      ...baseProject,
      displayName: 'interop',
      testMatch: ['<rootDir>/test/interop/**/*.test.ts'],
    },
  ],
};
