// A zone west of UTC, with clock changes, exposes date errors that UTC hides.
process.env.TZ = 'America/Denver';

/** Packages that are published as ES modules, JSX or Flow. */
const untranspiledPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@hookform',
  '@iconify-icons',
  '@reduxjs',
  'd3-[^/]*',
  'immer',
  'lucide-react-native',
  'nativewind',
  'postgres',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: [
    '<rootDir>/src',
    '<rootDir>/test',
    '<rootDir>/dev',
    '<rootDir>/bench',
  ],
  testMatch: ['**/*.test.{ts,tsx}'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: { '^.+\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
  // The default leaves one core idle, which on two cores halves the speed.
  maxWorkers: '100%',
  // With a cold cache, the first test of a file also compiles the app.
  testTimeout: 180_000,
};
