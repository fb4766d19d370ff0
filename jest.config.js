/** ES modules without Flow, JSX or worklets. */
const PLAIN_PACKAGES = [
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
  'uuid',
];
const TRANSFORMED_PACKAGES = [
  ...PLAIN_PACKAGES,
  '@?react-native',
  '@?expo',
  '@shopify/flash-list',
  'standard-navigation',
];

const sharedOptions = {
  setupFiles: ['<rootDir>/test/support/removeNonHermesGlobals.ts'],
  modulePathIgnorePatterns: ['<rootDir>/(dev/dist|dist|android|ios)/'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

const SWC_TRANSFORM = ['@swc/jest', { jsc: { target: 'es2022' } }];
/** The code that needs none of Babel's React Native transforms. SWC compiles it many times faster. */
const PLAIN_CODE_PATTERNS = [
  `/node_modules/(${PLAIN_PACKAGES.join('|')}).*\\.m?js$`,
  '^(?!.*/node_modules/).*/(dev|src/(core|i18n|ports|services|storage))/.+\\.ts$',
];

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
    transform: Object.fromEntries(PLAIN_CODE_PATTERNS.map((pattern) => [pattern, SWC_TRANSFORM])),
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
      transform: { '\\.(ts|m?js)$': SWC_TRANSFORM },
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/adapters/', '<rootDir>/benchmarks/night/'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpFakeTimers.ts'],
    },
    // Screens read the platform from `Ports`, so one preset serves the screen tests of both platforms.
    createPlatformProject('ios', [...BOTH_PLATFORMS_TEST_MATCH, '<rootDir>/**/*.test.tsx']),
    createPlatformProject('android', BOTH_PLATFORMS_TEST_MATCH),
  ],
};
