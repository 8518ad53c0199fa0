const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'tamagui',
  '@tamagui',
  '@gorhom',
  'react-freeze',
];

const commonConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/plugins', '<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@(dev|test)/(.*)$': '<rootDir>/$1/$2' },
};

/** Runs the screen tests (`.test.tsx`) with a platform's preset, compiled by React Compiler as the app is. */
function createScreenProject(platform) {
  return {
    ...commonConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    resolver: '<rootDir>/test/resolveModule.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setUpScreens.js'],
    transform: Object.fromEntries(
      ['\\.[jt]sx?$', '\\.mjs$'].map((pattern) => [
        pattern,
        ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true } }],
      ]),
    ),
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
  };
}

process.env.TZ = 'Europe/London';

module.exports = {
  testTimeout: 180_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...commonConfig,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      testEnvironment: '<rootDir>/test/TimeZoneEnvironment.js',
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
