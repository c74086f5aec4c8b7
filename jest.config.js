const emulatorSetup = '<rootDir>/test/support/setUpEmulatorHosts.ts';

/** Packages that publish only ES modules, JSX or Flow. */
const untranspiledPackages = [
  '(jest-)?react-native.*',
  '@react-native(-community)?',
  '@react-navigation',
  '@shopify/flash-list',
  'flatbush',
  'flatqueue',
  'kdbush',
  'p-timeout',
  'plist',
  'robust-predicates',
  'standard-navigation',
  'tinybench',
  'uuid',
];

const common = {
  transform: {'\\.(m?js|tsx?)$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${untranspiledPackages.join('|')})/)`],
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
};

module.exports = {
  testTimeout: 120_000,
  // One file at a time. The Firestore emulator locks whole collections in a transaction, and fails
  // a commit when any client closes its stream at that moment, so parallel files fail each other.
  maxWorkers: 1,
  // Keeps the files in a worker process, which is replaced when it grows past this size.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...common,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src/domain,functions,scripts,e2e}/**/*.test.ts'],
      setupFiles: [emulatorSetup],
    },
    {
      ...common,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/{src,dev,test}/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/domain/'],
      resolver: '<rootDir>/test/support/resolver.js',
      setupFiles: [emulatorSetup],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpReactNative.ts'],
    },
  ],
};
