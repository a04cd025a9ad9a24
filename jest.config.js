const expoPreset = require('jest-expo/jest-preset');

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

module.exports = {
  // With a cold cache, a component test transforms React Native inside its first render.
  testTimeout: 600_000,
  projects: [
    { displayName: 'logic', testEnvironment: 'node', testMatch: ['<rootDir>/**/*.test.ts'], moduleNameMapper },
    {
      displayName: 'components',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setupComponentTests.js'],
      moduleNameMapper: {
        ...moduleNameMapper,
        '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      },
      transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', '(?!(@rn-primitives|'),
      ),
    },
  ],
};
