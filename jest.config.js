const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.local/'],
};

const inNode = {
  ...shared,
  testEnvironment: 'node',
  // Looking Math up through Jest's sandbox makes day-long rides eight times slower.
  sandboxInjectedGlobals: ['Math'],
  transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', isServer: true } }] },
  transformIgnorePatterns: ['node_modules/(?!supercluster|kdbush)'],
};

module.exports = {
  // With a cold cache, a test that opens a screen also waits for Babel to compile it.
  testTimeout: 180_000,
  projects: [
    {
      ...inNode,
      displayName: 'logic',
      testMatch: ['<rootDir>/**/__tests__/*.test.ts'],
    },
    {
      ...shared,
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/**/__tests__/*.test.tsx'],
      transformIgnorePatterns: [
        'node_modules/(?!(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@rnmapbox|sonner-native|standard-navigation|@gorhom|@shopify|supercluster|kdbush)',
      ],
    },
    {
      // Needs the emulators, which `npm run test:backend` starts.
      ...inNode,
      displayName: 'backend',
      testMatch: ['<rootDir>/test/{rules,functions,contracts}/*.test.ts'],
    },
  ],
};
