const iosPreset = require('jest-expo/ios/jest-preset');

const [presetIgnorePattern, ...otherIgnorePatterns] = iosPreset.transformIgnorePatterns;
const UNTRANSPILED_PACKAGES =
  '@gorhom/bottom-sheet|@shopify/react-native-skia|@rapideditor/country-coder|gifted-charts-core';

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/test'],
    testMatch: ['**/*.test.tsx', '**/*.native.test.ts'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [
      '<rootDir>/test/support/jest/load-canvaskit.js',
      'react-native-gesture-handler/jestSetup',
      '@shopify/react-native-skia/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/jest/setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // The source, as in Metro. The worklets of its CommonJS build capture whole modules.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      // The package's React Native build is .mjs, which the preset does not transform.
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      presetIgnorePattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES}|`),
      ...otherIgnorePatterns,
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  maxWorkers: 2,
  // With an empty cache, the routes are transformed inside the first test.
  testTimeout: 120_000,
};
