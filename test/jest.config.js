import path from 'node:path';

// A time zone with an offset and daylight saving time exposes date errors that UTC hides.
process.env.TZ = 'Europe/Berlin';

/** Package name prefixes. These packages ship ES modules, Flow or JSX, which Babel must transform. */
const UNTRANSPILED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@formatjs',
  '@gorhom',
  '@react-navigation',
  '@rn-primitives',
  '@shopify/flash-list',
  'kdbush',
  'nativewind',
  'standard-navigation',
  'supercluster',
];

function createProject(platform, testDirectories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: path.join(import.meta.dirname, '..'),
    roots: ['<rootDir>/test/app'],
    testMatch: testDirectories.map((directory) => `**/${directory}/*.test.{ts,tsx}`),
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    moduleNameMapper: { '\\.css$': '<rootDir>/test/app/support/empty-module.ts' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/app/support/native-modules.ts',
      '<rootDir>/test/app/support/network-guard.ts',
      '<rootDir>/test/support/property-setup.ts',
    ],
    clearMocks: true,
  };
}

export default {
  // The tests in logic/ do not depend on the platform, so one preset runs them.
  projects: [createProject('ios', ['device', 'logic']), createProject('android', ['device'])],
  maxWorkers: 3,
  testTimeout: 120_000,
};
