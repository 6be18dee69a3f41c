const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@react-three',
  '@reduxjs',
  '@expo',
  'expo',
  'clipper2-ts',
  'immer',
  'lucide-react-native',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
  'three',
  'uuid',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
  ],
};

function createScreenProject(platform) {
  const {transform} = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.screen.test.js'],
    transform: {'\\.mjs$': transform['\\.[jt]sx?$']},
    // Metro compiles this component from source, where the worklets plugin recognises its callbacks.
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    fakeTimers: {enableGlobally: true},
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpScreenTests.js'],
  };
}

function createNodeProject(displayName, options) {
  return {
    ...sharedOptions,
    displayName,
    testEnvironment: 'node',
    transform: {
      '\\.m?js$': 'babel-jest',
      '\\.(jpg|png|ttf)$':
        '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    ...options,
  };
}

module.exports = {
  testTimeout: 60000,
  projects: [
    createNodeProject('unit', {
      testMatch: ['**/*.test.js'],
      testPathIgnorePatterns: ['\\.(screen|integration|release)\\.test\\.js$'],
    }),
    createScreenProject('ios'),
    createScreenProject('android'),
    createNodeProject('integration', {testMatch: ['**/*.integration.test.js']}),
    createNodeProject('release', {testMatch: ['**/*.release.test.js']}),
  ],
};
