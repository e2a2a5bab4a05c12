const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// A zone with daylight saving time, far from UTC, exposes code that confuses UTC and local dates.
process.env.TZ = 'America/Los_Angeles';

function createPlatformProject(platform, testDirectories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: testDirectories.map((directory) => `<rootDir>/${directory}/**/*.test.{ts,tsx}`),
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transform: { '\\.(webp|wav)$': '<rootDir>/test/support/assetTransformer.js' },
    // Jest cannot load the .mjs build that lucide-react-native exports for React Native.
    moduleNameMapper: {
      '^lucide-react-native/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/$1.js',
    },
    // uuid is ESM-only, so Babel must transform it.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(uuid|'),
    ),
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createPlatformProject('ios', ['test/acceptance', 'src']),
    createPlatformProject('android', ['test/acceptance']),
    { displayName: 'node', testMatch: ['<rootDir>/{plugins,scripts,test/native}/**/*.test.ts'] },
  ],
};
