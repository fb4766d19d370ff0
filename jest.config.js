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
  // A global lookup in Jest's sandbox is many times slower than that of an injected variable.
  sandboxInjectedGlobals: ['Array', 'BigInt', 'Error', 'Math', 'Number', 'Object', 'String', 'Uint8Array'],
  setupFiles: ['<rootDir>/test/support/removeNonHermesGlobals.ts'],
  modulePathIgnorePatterns: ['<rootDir>/(dev/dist|dist|android|ios)/'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

const SWC_TRANSFORM = ['@swc/jest', { jsc: { target: 'es2022' } }];
const BABEL_LIBRARY_PATTERN = [
  // Its hooks need the worklets plugin.
  'react-native-sortables/',
  // `jest.spyOn` cannot redefine the exports that SWC generates.
  'react-native/Libraries/ReactNative/AppRegistry',
].join('|');
const FLOW_PARSER = { syntax: 'flow', all: true, components: true, enums: true, jsx: true };

function createLibraryTransform(platform, parser) {
  const transform = {
    optimizer: { simplify: false, globals: { envs: { EXPO_OS: JSON.stringify(platform) } } },
    react: { runtime: 'automatic' },
    useDefineForClassFields: false,
  };
  // A module is evaluated on first use, so a test file loads only the part of a library that it runs.
  const module = { lazy: { patterns: ['.*'] } };
  return ['@swc/jest', { jsc: { target: 'es2022', parser, transform }, module }];
}

/** SWC is many times faster than the preset's Babel, which compiles the rest: components and their worklets. */
function createSwcTransforms(platform) {
  return {
    '^(?!.*/node_modules/).*/(dev|src/(core|i18n|ports|services|storage))/.+\\.ts$': SWC_TRANSFORM,
    [`/node_modules/(${PLAIN_PACKAGES.join('|')}).*\\.m?js$`]: SWC_TRANSFORM,
    [`/node_modules/(?!${BABEL_LIBRARY_PATTERN}).+\\.js$`]: createLibraryTransform(platform, FLOW_PARSER),
    [`/node_modules/(?!${BABEL_LIBRARY_PATTERN}).+\\.tsx?$`]: createLibraryTransform(platform),
  };
}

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
    transform: createSwcTransforms(platform),
    testMatch,
    setupFilesAfterEnv: [
      '<rootDir>/test/support/setUpFakeTimers.ts',
      '<rootDir>/test/support/setUpReactNative.ts',
      '<rootDir>/test/support/failOnConsoleWarnings.ts',
    ],
  };
}

module.exports = {
  maxWorkers: '100%',
  // The first screen test of a run compiles the app and its libraries.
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
