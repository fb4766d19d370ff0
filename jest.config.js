const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@shopify/flash-list',
  '@formatjs',
  '@noble',
  '@scure',
  '@ark',
  'arktype',
  'arkregex',
  'fast-check',
  'geolib',
  'lucide-react-native',
  'pure-rand',
  'qr/',
  'standard-navigation',
  'uuid',
];

const sharedOptions = {
  setupFiles: ['<rootDir>/test/support/removeNonHermesGlobals.ts'],
  modulePathIgnorePatterns: ['<rootDir>/(dev/dist|dist|android|ios)/'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

const BOTH_PLATFORMS_TEST_MATCH = [
  '<rootDir>/src/adapters/**/*.test.{ts,tsx}',
  '<rootDir>/test/acceptance/*.test.tsx',
];

function createPlatformProject(platform, testMatch) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }] },
    testMatch,
    setupFilesAfterEnv: [
      '<rootDir>/test/support/setUpFakeTimers.ts',
      '<rootDir>/test/support/setUpReactNative.ts',
    ],
  };
}

module.exports = {
  maxWorkers: '100%',
  // The first screen test of a run compiles React Native.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      transform: { '\\.(ts|m?js)$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/adapters/', '<rootDir>/benchmarks/night/'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpFakeTimers.ts'],
    },
    // Screens read the platform from `Ports`, so one preset serves the screen tests of both platforms.
    createPlatformProject('ios', [...BOTH_PLATFORMS_TEST_MATCH, '<rootDir>/**/*.test.tsx']),
    createPlatformProject('android', BOTH_PLATFORMS_TEST_MATCH),
  ],
};
