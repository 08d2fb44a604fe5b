const { transform: presetTransform } = require('jest-expo/ios/jest-preset');

/** Packages that ship untranspiled code or ES modules only. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@native-html',
  'stringify-entities',
  'character-entities',
  'nanoid',
  'supercluster',
  'kdbush',
  'flatbush',
  'flatqueue',
  'firebase(?!-)',
  '@firebase',
];

const EMULATOR_TESTS = '\\.emulator\\.test\\.ts$';

const sharedConfig = {
  transform: { ...presetTransform, '\\.mjs$': presetTransform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@domain/(.*)$': '<rootDir>/domain/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
  },
  clearMocks: true,
};

const nodeConfig = {
  ...sharedConfig,
  testEnvironment: 'node',
  transform: {
    '\\.m?[jt]s$': ['babel-jest', { caller: { name: 'babel-jest', platform: 'web', isServer: true } }],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!supercluster|kdbush|flatbush|flatqueue|@exodus/bytes|marked|polylabel|tinyqueue)',
  ],
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/src/**/*.test.{ts,tsx}',
      '<rootDir>/testing/**/*.test.tsx',
      '<rootDir>/index.test.ts',
    ],
    testPathIgnorePatterns: [EMULATOR_TESTS],
    setupFilesAfterEnv: ['<rootDir>/testing/app/setup.ts'],
  };
}

module.exports = {
  // The first screen test of a worker transforms every route when Jest's cache is empty.
  testTimeout: 120_000,
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      ...nodeConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/{domain,functions,scripts,content,dev,testing}/**/*.test.ts'],
      testPathIgnorePatterns: [EMULATOR_TESTS],
    },
    {
      ...nodeConfig,
      displayName: 'emulator',
      testRegex: EMULATOR_TESTS,
      setupFilesAfterEnv: ['<rootDir>/testing/emulator/setup.ts'],
    },
  ],
};
