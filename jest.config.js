const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
  '^@domain/(.*)$': '<rootDir>/domain/$1',
};

/** Packages that ship only ES modules, which Jest must transform. */
const ES_MODULE_PACKAGES = [
  'flatbush',
  'flatqueue',
  'osm-pbf-parser-node',
  'pbf',
  'jose',
  'p-timeout',
  '@noble',
];
const NATIVE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  'standard-navigation',
];

/** Large packages that run under Jest without the plugins of Expo's Babel preset. */
const SWC_PACKAGES = [
  'react-native(-(gesture-handler|maps|reanimated|screens|svg|worklets))?',
  '@react-native',
  '@react-navigation',
  ...ES_MODULE_PACKAGES,
];

const transformOnly = (packages) => [`/node_modules/(?!(${packages.join('|')}))`];

const SWC_TRANSFORM = ['@swc/jest', { jsc: { target: 'es2022' } }];
const FLOW_PARSER = { syntax: 'flow', all: true, components: true, enums: true, jsx: true };

function createSwcPackageTransform(parser) {
  const transform = { react: { runtime: 'automatic' }, useDefineForClassFields: false };
  return ['@swc/jest', { jsc: { target: 'es2022', parser, transform } }];
}

const ADAPTER_TESTS = '<rootDir>/tests/unit/src/adapters/**/*.test.ts';
const IOS_TESTS = [ADAPTER_TESTS, '<rootDir>/tests/unit/**/*.test.tsx'];
/** The adapters, the shared components, and the screens that are safety-critical or read `Platform`. */
const ANDROID_TESTS = [
  ADAPTER_TESTS,
  '<rootDir>/tests/unit/src/{adapters,components,navigation}/**/*.test.tsx',
  '<rootDir>/tests/unit/src/screens/{account,check,pin,route,sos,watch}-screen*.test.tsx',
];

const commonOptions = {
  moduleNameMapper,
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/dev/.*package.json'],
  setupFiles: ['<rootDir>/tests/support/limit-stack-traces.ts'],
  // A global is slow to look up in Jest's sandbox, and React and the geometry code use these heavily.
  sandboxInjectedGlobals: ['Array', 'Math', 'Object'],
};

function createNodeProject(displayName, directory, options = {}) {
  return {
    ...commonOptions,
    displayName,
    restoreMocks: true,
    testMatch: [`<rootDir>/tests/${directory}/**/*.test.ts`],
    transform: { '\\.m?[jt]s$': SWC_TRANSFORM },
    transformIgnorePatterns: transformOnly(ES_MODULE_PACKAGES),
    ...options,
  };
}

function createEmulatorProject(name) {
  return createNodeProject(name, name, {
    setupFilesAfterEnv: ['<rootDir>/tests/functions/support/environment.ts'],
  });
}

function createNativeProject(platform, testMatch) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch,
    // Other files get the preset's Babel, which is 10 to 20 times slower on a cold cache.
    transform: {
      '^(?!.*/node_modules/).*\\.ts$': SWC_TRANSFORM,
      [`/node_modules/(${SWC_PACKAGES.join('|')})/.*\\.js$`]:
        createSwcPackageTransform(FLOW_PARSER),
      [`/node_modules/(${SWC_PACKAGES.join('|')})/.*\\.tsx?$`]: createSwcPackageTransform(),
    },
    setupFilesAfterEnv: ['<rootDir>/tests/support/native-setup.ts'],
    transformIgnorePatterns: transformOnly([...ES_MODULE_PACKAGES, ...NATIVE_PACKAGES]),
  };
}

module.exports = {
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  // The slowest test is the small fault run, against the emulators.
  testTimeout: 120_000,
  projects: [
    createNodeProject('node', 'unit', { testPathIgnorePatterns: ['/tests/unit/src/adapters/'] }),
    createNativeProject('ios', IOS_TESTS),
    createNativeProject('android', ANDROID_TESTS),
    createEmulatorProject('rules'),
    createEmulatorProject('functions'),
    createEmulatorProject('faults'),
  ],
};
