const ESM_ONLY = ['jose', 'fastify-type-provider-zod'];

const onNode = {
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY.join('|')})/)`],
};

module.exports = {
  testTimeout: 60_000,
  // Each worker's servers take up to 35 of PostgreSQL's default 100 connections.
  maxWorkers: 3,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/(domain|test/server)/**/*.test.ts'],
      ...onNode,
    },
    { displayName: 'release', testMatch: ['<rootDir>/test/release/*.test.ts'], ...onNode },
    {
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/(api|components|hooks|services|stores|utils)/**/*.test.ts?(x)'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
      setupFiles: ['<rootDir>/test/support/nativeModules.ts'],
    },
  ],
};
