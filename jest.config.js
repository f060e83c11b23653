const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  'react-error-boundary',
  '@exodus/bytes',
];

const baseProject = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setupJest.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...baseProject, displayName: 'default', testMatch: ['**/*.test.ts?(x)'] },
    // Repeats the repository and service tests through react-native-sqlite-storage's JavaScript.
    {
      ...baseProject,
      displayName: 'android-sqlite',
      testMatch: ['**/src/(usecases|infrastructures/sqlite)/**/*.test.ts'],
      globals: { USE_ANDROID_SQLITE: true },
    },
  ],
};
