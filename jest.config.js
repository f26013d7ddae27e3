const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const sharedOptions = {
  // @noble ships only ES modules.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@noble|'),
  ),
  modulePathIgnorePatterns: ['/dist/'],
  testEnvironment: '<rootDir>/test/support/timeZoneEnvironment.js',
};

const PLATFORM_TESTS = [
  '<rootDir>/test/acceptance/*.test.{ts,tsx}',
  '<rootDir>/src/services/device/__tests__/*.test.{ts,tsx}',
];

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testMatch: ['<rootDir>/{src,organizer/src}/*/__tests__/*.test.ts'],
    },
    { ...sharedOptions, displayName: 'build', testMatch: ['<rootDir>/test/build/*.test.ts'] },
    ...['android', 'ios'].map((platform) => ({
      ...sharedOptions,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: PLATFORM_TESTS,
    })),
  ],
};
