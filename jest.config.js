const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const aliases = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
};

const roots = ['src', 'test', 'dev', 'plugins', 'scripts'].map(
  directory => `<rootDir>/${directory}`,
);

const BABEL_PATTERN = '\\.[jt]sx?$';

/** `*.test.ts` files: code without React, in a plain Node environment. */
const unitProject = {
  displayName: 'unit',
  roots,
  testMatch: ['**/*.test.ts'],
  moduleNameMapper: aliases,
};

/** `*.test.tsx` files: the whole app, rendered with one platform's modules. */
function createScreenProject(
  displayName,
  { watchPlugins: _watchPlugins, ...preset },
) {
  return {
    ...preset,
    displayName,
    roots,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    fakeTimers: { enableGlobally: true },
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setupScreenTests.ts'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/emptyModule.ts',
      // The package's CommonJS build loads React Native's DevMenu, which Jest does not have.
      '^@gorhom/bottom-sheet$':
        '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      // Metro bundles this package's source too. Its CommonJS build has lost some worklet markers.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '^react-native-gesture-handler/jest-utils$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/jestUtils',
      '^react-native-gesture-handler$':
        '<rootDir>/node_modules/react-native-gesture-handler/src',
      ...preset.moduleNameMapper,
      ...aliases,
    },
    transform: {
      ...preset.transform,
      '\\.mjs$': preset.transform[BABEL_PATTERN],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@gorhom|heroui-native|uniwind|lucide-react-native))',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // Rendering the whole app is slow while the transform cache is cold.
  testTimeout: 120_000,
  projects: [
    unitProject,
    createScreenProject('ios', iosPreset),
    createScreenProject('android', androidPreset),
  ],
};
