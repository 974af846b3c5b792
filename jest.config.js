/** Packages that ship only ES modules, which Jest has to transform. */
const ESM_PACKAGES = ['@exodus/bytes', '@noble', 'media-captions', 'uuid', 'entities', 'iso-639-2'];

/** Packages that ship untransformed React Native source. */
const NATIVE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'nativewind',
  'standard-navigation',
];

const transformIgnorePatterns = [`/node_modules/(?!(${[...ESM_PACKAGES, ...NATIVE_PACKAGES].join('|')}))`];
const modulePathIgnorePatterns = ['<rootDir>/backend/', '<rootDir>/dist/'];

function createNodeProject(displayName, testMatch, ignoredDirectories = []) {
  return {
    displayName,
    testEnvironment: 'node',
    testMatch,
    testPathIgnorePatterns: ['/node_modules/', ...ignoredDirectories],
    modulePathIgnorePatterns,
    transformIgnorePatterns,
    transform: {
      '\\.m?jsx?$': [
        'babel-jest',
        {
          configFile: false,
          plugins: [
            '@babel/plugin-transform-export-namespace-from',
            '@babel/plugin-transform-modules-commonjs',
          ],
        },
      ],
    },
    setupFilesAfterEnv: ['<rootDir>/test/jest/setupCleanup.js'],
  };
}

function createPhoneProject(platformName) {
  return {
    displayName: platformName,
    preset: `jest-expo/${platformName}`,
    testMatch: ['<rootDir>/{src,dev,test}/**/*.test.jsx'],
    modulePathIgnorePatterns,
    transformIgnorePatterns,
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      '\\.css$': '<rootDir>/test/jest/emptyStyleSheet.js',
    },
    setupFilesAfterEnv: ['<rootDir>/test/jest/setupCleanup.js', '<rootDir>/test/jest/setupScreenTests.js'],
  };
}

module.exports = {
  testTimeout: 60000,
  // Jest's default on two cores is one process, which slows down as each file's modules pile up in its heap.
  maxWorkers: 2,
  workerIdleMemoryLimit: '1GB',
  projects: [
    createNodeProject(
      'node',
      ['<rootDir>/{src,dev,test,web}/**/*.test.js'],
      ['<rootDir>/test/integration/', '<rootDir>/test/interop/'],
    ),
    createPhoneProject('ios'),
    createPhoneProject('android'),
    createNodeProject('integration', ['<rootDir>/test/integration/**/*.test.js']),
    createNodeProject('interop', ['<rootDir>/test/interop/**/*.test.js']),
  ],
};
