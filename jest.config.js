const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@gorhom',
  '@shopify/flash-list',
  '@noble',
  'p-queue',
  'p-timeout',
  'supercluster',
  'kdbush',
  'react-error-boundary',
];

function createPlatformProject(platform, testDirectories) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: testDirectories.map((directory) => `<rootDir>/test/${directory}/**/*.test.{ts,tsx}`),
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/setup.js'],
    moduleNameMapper: {
      '^~/(.*)$': '<rootDir>/src/$1',
      '\\.css$': '<rootDir>/test/support/emptyModule.js',
      // The entry that Metro resolves; the CommonJS build throws in Jest.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

const PLATFORM_TEST_DIRECTORIES = ['acceptance', 'e2e', 'screens', 'services'];

module.exports = {
  // With an empty cache, the first test of a file also waits for Babel to transform lazy imports.
  testTimeout: 180_000,
  testSequencer: '<rootDir>/test/support/sequencer.js',
  projects: [
    // Unit and reference tests have no platform branches, so one preset covers them.
    createPlatformProject('ios', [...PLATFORM_TEST_DIRECTORIES, 'unit', 'reference']),
    createPlatformProject('android', PLATFORM_TEST_DIRECTORIES),
    {
      displayName: 'node',
      testEnvironment: 'node',
      globalSetup: '<rootDir>/test/browser/support/createRunDirectory.js',
      globalTeardown: '<rootDir>/test/browser/support/removeRunDirectory.js',
      testMatch: ['<rootDir>/test/{browser,tooling}/**/*.test.ts'],
      moduleNameMapper: { '^~/(.*)$': '<rootDir>/src/$1' },
      transform: {
        '\\.[jt]sx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
      },
      transformIgnorePatterns: ['/node_modules/(?!@noble)'],
    },
  ],
};
