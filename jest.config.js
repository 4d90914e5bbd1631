const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@domain/(.*)$': '<rootDir>/domain/$1',
  // Jest 29 cannot resolve the two-wildcard pattern in chrono-node's exports map.
  '^chrono-node/en$': require.resolve('chrono-node/en'),
};

/** Dependencies that publish only ES modules, which Jest must transform. */
const ESM_PACKAGES = ['uuid', 'fractional-indexing', 'd3-shape', 'd3-path', 'cookie'];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      moduleNameMapper,
      transform: { '\\.[jt]s$': '@swc/jest' },
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
    },
  ],
};
