const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js', '**/*.test.jsx'];

/** The directories of src/ that each layer must not import. */
const FORBIDDEN_IMPORTS = {
  domain: ['store', 'services', 'theme', 'hooks', 'components', 'screens', 'navigation', 'platform'],
  store: ['services', 'theme', 'hooks', 'components', 'screens', 'navigation', 'platform'],
  services: ['theme', 'hooks', 'components', 'screens', 'navigation', 'platform'],
  theme: ['components', 'screens', 'navigation', 'platform'],
  hooks: ['screens', 'platform'],
  components: ['screens', 'platform'],
  screens: ['platform'],
  navigation: ['platform'],
  platform: ['store', 'theme', 'hooks', 'components', 'screens', 'navigation'],
  'App.jsx': ['platform'],
};

const zones = [
  { target: ['./src', './index.js'], from: ['./dev', './test', './e2e', './bench'] },
  ...Object.entries(FORBIDDEN_IMPORTS).map(([layer, directories]) => ({
    target: `./src/${layer}`,
    from: directories.map((directory) => `./src/${directory}`),
  })),
];

module.exports = defineConfig([
  globalIgnores([
    'backend/',
    'android/',
    'ios/',
    '**/dist/',
    '**/.expo/',
    'dev/public/',
    'web/generated/',
    'test-results/',
    '**/*.d.ts',
  ]),
  expoConfig,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      // These rules parse every imported package, which takes minutes; Metro and Jest report the same faults.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'no-console': ['error', { allow: ['error'] }],
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'throwIfAborted'].map((property) => ({
          property,
          message: 'Hermes lacks it.',
        })),
      ],
    },
  },
  {
    files: ['src/{domain,services,store}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-native*', 'expo*', 'node:*'] }],
    },
  },
  {
    files: [...TEST_FILES, 'test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['web/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: [
      '**/*.config.js',
      'web/*.mjs',
      'dev/**',
      'e2e/**',
      'bench/**',
      'plugins/**',
      'scripts/**',
      '.ci/**',
    ],
    languageOptions: { globals: globals.node },
  },
]);
