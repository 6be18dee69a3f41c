const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js'];

const DEVICE_ONLY_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-keep-awake',
  'react-native-ble-plx',
  'react-native-image-picker',
  'react-native-share',
  'react-native-view-shot',
];

const UI_LAYERS = [
  'components',
  'navigation',
  'common',
  'hooks',
  'drawings',
  'scene',
];

/** The directories of src/ that each directory must not import. */
const FORBIDDEN_LAYERS = {
  api: [...UI_LAYERS, 'store', 'services'],
  common: ['components', 'services'],
  components: ['services'],
  domain: [
    ...UI_LAYERS,
    'store',
    'services',
    'api',
    'theme',
    'localization',
    'assets',
  ],
  drawings: ['components', 'navigation', 'store', 'services', 'api'],
  hooks: ['components', 'services'],
  navigation: ['services'],
  scene: ['components', 'navigation', 'store', 'services', 'api'],
  services: [...UI_LAYERS, 'store'],
  store: [...UI_LAYERS, 'services'],
};

function createImportRule(layer) {
  const patterns = [
    {regex: '(^|/)dev/', message: 'src/ must not import dev/.'},
    {
      regex: '^lucide-react-native$',
      message:
        'Import lucide-react-native/icons/<name>; the root import adds 2 MB.',
    },
    {
      regex: `^(${FORBIDDEN_LAYERS[layer].join('|')})(/|$)`,
      message: `src/${layer} must not import this directory; see docs/architecture.md.`,
    },
  ];
  if (layer !== 'services') {
    patterns.push({
      group: DEVICE_ONLY_PACKAGES,
      message: 'Import device-only packages in src/services.',
    });
  }
  if (layer === 'domain') {
    patterns.push({
      regex: '^(react|redux|expo|@react|@redux)',
      message: 'src/domain must not import React, Redux or a platform API.',
    });
  }
  return {
    files: [`src/${layer}/**/*.js`],
    ignores: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

const MISSING_IN_HERMES = 'Hermes does not implement this method.';

module.exports = [
  {ignores: ['android', 'ios', 'output', '.local', 'server', '**/*.d.ts']},
  ...reactNativeConfig,
  {
    rules: {
      'no-undef': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'no-bitwise': 'off',
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['src/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        '__DEV__',
      ],
      'no-restricted-properties': [
        'error',
        {property: 'toSorted', message: MISSING_IN_HERMES},
        {object: 'Object', property: 'groupBy', message: MISSING_IN_HERMES},
        {object: 'Map', property: 'groupBy', message: MISSING_IN_HERMES},
      ],
    },
  },
  ...Object.keys(FORBIDDEN_LAYERS).map(createImportRule),
  {
    files: ['*.js', 'dev/**', 'e2e/**', 'benchmarks/**', ...TEST_FILES],
    languageOptions: {globals: {...globals.node, ...globals.browser}},
  },
  {files: ['dev/testing/**'], languageOptions: {globals: globals.jest}},
];
