// A non-UTC zone with a half-hour offset exposes code that confuses calendar dates with instants.
process.env.TZ = 'Asia/Kolkata';

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'standard-navigation',
  '@kayahr',
  '@noble',
  '@scure',
  '@hyzyla',
  '@libpdf',
  'nanoid',
];

const commonConfig = {
  roots: ['<rootDir>/test'],
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};

// Jest cannot evaluate import() without VM modules, so it is compiled to require().
const DYNAMIC_IMPORT_PLUGIN = '@babel/plugin-transform-dynamic-import';

function createPhoneProject(platform, testMatch) {
  const caller = { name: 'metro', bundler: 'metro', platform };
  return {
    ...commonConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    transform: { '\\.m?[jt]sx?$': ['babel-jest', { caller, plugins: [DYNAMIC_IMPORT_PLUGIN] }] },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPhone.ts'],
    moduleNameMapper: {
      ...commonConfig.moduleNameMapper,
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...commonConfig,
      displayName: 'node',
      testEnvironment: '<rootDir>/test/support/TimeZoneEnvironment.js',
      testMatch: ['**/*.test.ts'],
      transform: {
        '\\.m?[jt]sx?$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: [DYNAMIC_IMPORT_PLUGIN, '@babel/plugin-transform-modules-commonjs'],
          },
        ],
      },
    },
    createPhoneProject('ios', ['**/*.test.tsx']),
    createPhoneProject('android', ['**/acceptance/*.test.tsx', '**/services/device/*.test.tsx']),
  ],
};
