const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@domain/(.*)$': '<rootDir>/domain/$1',
  // Jest 29 cannot resolve the two-wildcard pattern in chrono-node's exports map.
  '^chrono-node/en$': require.resolve('chrono-node/en'),
};

/** Dependencies that publish only ES modules, which Jest must transform. */
const ESM_PACKAGES = [
  'uuid',
  'fractional-indexing',
  'd3-shape',
  'd3-path',
  'cookie',
  'node-diff3',
  'htmlparser2',
  'entities',
  'dom(handler|utils|elementtype|-serializer)',
];

/** Dependencies whose React Native entry points must be transformed. */
const NATIVE_PACKAGES = [
  ...ESM_PACKAGES,
  '@?(expo|react-native)[\\w-]*',
  '@bugsnag',
  '@gorhom',
  '@lucide',
  '@notifee',
  '@reduxjs',
  '@shopify',
  'axios',
  'immer',
  'react-redux',
  'standard-navigation',
];

/** These need Expo's Babel preset. SWC transforms the rest, which halves a run with a cold cache. */
const BABEL_PACKAGES = ['react-native', '@react-native[\\w-]*', '@?expo(?!-router)[\\w-]*'];
const SWC_PATH = `^(?!.*/node_modules/(${BABEL_PACKAGES.join('|')})/).*`;

/** Babel transforms the app's source with React Compiler, as it does for a release. */
const APP_SOURCE_PATH = '^(?!.*/node_modules/).*/src/.*\\.tsx?$';

/** `*.test.tsx` files run once for each phone platform. */
function createNativeProject(platform) {
  const transform = { react: { runtime: 'automatic' } };
  const parser = { syntax: 'ecmascript', jsx: true };
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    moduleNameMapper,
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.ts'],
    // The in-process server needs these to answer.
    fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'] },
    transform: {
      [APP_SOURCE_PATH]: ['babel-jest', { caller }],
      [`${SWC_PATH}\\.tsx?$`]: ['@swc/jest', { jsc: { transform } }],
      [`${SWC_PATH}\\.m?js$`]: ['@swc/jest', { jsc: { transform, parser } }],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${NATIVE_PACKAGES.join('|')})/)`],
  };
}

module.exports = {
  testTimeout: 180_000,
  // The default leaves one core idle, which doubles a run on two cores.
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      moduleNameMapper,
      transform: { '\\.m?[jt]s$': '@swc/jest' },
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
