const reactNativePreset = require('@react-native/jest-preset');

/** Packages that ship only ES modules or untranspiled source. */
const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  'gifted-charts-core',
  '@reduxjs',
  'react-redux',
  'immer',
  'nanoid',
  'preact[^/]*',
  'uuid',
];

const transformIgnorePatterns = [
  `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
];

const serverProject = {
  displayName: 'server',
  testMatch: ['<rootDir>/{domain,backend,dev}/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['/node_modules/', '\\.postgres\\.test\\.ts$'],
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', {targets: {node: 'current'}}],
          ['@babel/preset-react', {runtime: 'automatic'}],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns,
};

const phoneProject = {
  displayName: 'phone',
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: 'android', platforms: ['android', 'native']},
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setUpTimers.ts'],
  transform: {...reactNativePreset.transform, '\\.mjs$': 'babel-jest'},
  transformIgnorePatterns,
};

module.exports = {
  projects: [serverProject, phoneProject],
  // The first render in a test file also compiles React Native.
  testTimeout: 120_000,
};
