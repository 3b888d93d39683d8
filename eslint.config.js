const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** Each directory of `src/`, with the other directories of `src/` that it may import. */
const ALLOWED_LAYER_IMPORTS = {
  app: ['features', 'map', 'providers', 'ui', 'runtime', 'storage', 'services', 'core'],
  features: ['map', 'providers', 'ui', 'runtime', 'storage', 'services', 'core'],
  map: ['providers', 'ui', 'runtime', 'storage', 'services', 'core'],
  providers: ['ui', 'runtime', 'storage', 'services', 'core'],
  ui: ['core'],
  runtime: ['storage', 'services', 'core'],
  storage: ['services', 'core'],
  services: ['core'],
  platform: ['services', 'core'],
  core: [],
};

const DEVICE_LIBRARIES = [
  '@nozbe/watermelondb/adapters/sqlite',
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  'burnt',
  'expo-audio',
  'expo-clipboard',
  'expo-file-system',
  'expo-haptics',
  'expo-keep-awake',
  'expo-location',
  'expo-notifications',
  'expo-print',
  'expo-sensors',
  'expo-sharing',
  'expo-speech',
  'expo-status-bar',
  'expo-task-manager',
  'react-native-ble-plx',
  'react-native-maps',
  'react-native-udp',
  'react-native-volume-manager',
  'react-native-wifi-reborn',
  'react-native-zip-archive',
];

const layerNames = Object.keys(ALLOWED_LAYER_IMPORTS);
const layerZones = layerNames.map((layer) => ({
  target: `./src/${layer}`,
  from: layerNames
    .filter((other) => other !== layer && !ALLOWED_LAYER_IMPORTS[layer].includes(other))
    .map((other) => `./src/${other}`),
}));
const workspaceZones = [
  {
    target: ['./index.ts', './src', './server', './contract'],
    from: ['./bench', './dev', './scripts', './test'],
  },
  { target: './src', from: './server' },
  { target: './server', from: './src' },
  { target: './contract', from: ['./src', './server'] },
];

function restrictImports(group, message) {
  return { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] };
}

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/.cache', 'android', 'ios', 'dist', 'coverage', 'screenshots']),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      // These rules parse every imported package, to find errors that tsc reports too.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: ['date-fns', 'lucide-react-native'].map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Metro bundles every export of this module. Import from a subpath.',
          })),
        },
      ],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...workspaceZones] },
      ],
    },
  },
  {
    files: TEST_FILES,
    extends: [typescriptEslint.configs.strict],
  },
  {
    files: ['src/**'],
    ignores: ['src/platform/**', ...TEST_FILES],
    rules: restrictImports(DEVICE_LIBRARIES, 'Only src/platform imports device libraries.'),
  },
  {
    files: ['src/{core,runtime,storage}/**'],
    ignores: TEST_FILES,
    rules: restrictImports(
      [...DEVICE_LIBRARIES, 'react', 'react-native', 'react-native-*', 'expo', 'expo-*'],
      'core, runtime and storage run without React, React Native and Expo.',
    ),
  },
  {
    files: ['src/core/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'fetch', 'performance', 'setInterval', 'setTimeout'],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
      ],
    },
  },
]);
