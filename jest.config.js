/** Packages that are published as ES modules only, which Jest has to transform. */
const ES_MODULE_PACKAGES = [
  'cookie',
  'flatbush',
  'flatqueue',
  'quick-lru',
  'p-limit',
  'yocto-queue',
];

/** Name prefixes of the React Native packages, which are published untranspiled. */
const REACT_NATIVE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@gorhom',
  'burnt',
  'standard-navigation',
];

function createNodeProject(displayName, testMatch, options = {}) {
  return {
    displayName,
    testEnvironment: 'node',
    testMatch: testMatch.map((pattern) => `<rootDir>/${pattern}`),
    transform: {
      '\\.m?[jt]sx?$': [
        '@swc/jest',
        {
          jsc: {
            target: 'es2022',
            parser: { syntax: 'typescript', decorators: true },
            // WatermelonDB's decorators define accessors that class fields would shadow.
            transform: { useDefineForClassFields: false, react: { runtime: 'automatic' } },
          },
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
    ...options,
  };
}

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,dev,test}/**/*.test.tsx'],
    setupFiles: ['<rootDir>/test/jest-setup.ts'],
    // The preset selects the package's .mjs build, which it does not transform.
    moduleNameMapper: {
      '^lucide-react-native/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/$1',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${[...REACT_NATIVE_PACKAGES, ...ES_MODULE_PACKAGES].join('|')})`,
    ],
  };
}

module.exports = {
  // The first screen test of each platform transforms every route.
  testTimeout: 240_000,
  // Each screen test file enlarges its worker's heap.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createNodeProject(
      'unit',
      ['{src,contract,dev,bench,plugins,scripts}/**/*.test.ts', 'test/runtime/**/*.test.ts'],
      {
        testPathIgnorePatterns: ['/node_modules/', '<rootDir>/dev/server/'],
      },
    ),
    createPlatformProject('ios'),
    createPlatformProject('android'),
    createNodeProject('server', ['{server,dev/server,test/server}/**/*.test.ts']),
    createNodeProject('browser', ['test/browser/**/*.test.ts'], {
      globalSetup: '<rootDir>/test/browser/global-setup.ts',
      globalTeardown: '<rootDir>/test/browser/global-teardown.ts',
    }),
  ],
};
