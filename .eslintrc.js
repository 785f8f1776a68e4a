/** Directories of src/, from the top layer down. No layer imports a higher one. */
const layers = [
  ['navigation'],
  ['screens'],
  ['hooks', 'components'],
  ['sync'],
  ['api', 'store'],
  ['services', 'lib', 'themes', 'i18n'],
];

const toSourcePath = directory => `./src/${directory}`;

const layerZones = layers.slice(1).flatMap((layer, index) =>
  layers
    .slice(0, index + 1)
    .flat()
    .map(higherDirectory => ({
      target: layer.map(toSourcePath),
      from: toSourcePath(higherDirectory),
      // The API's types are shared by every layer.
      except: higherDirectory === 'api' ? ['./types.ts'] : [],
      message: 'A layer of src/ must not import from a higher layer.',
    })),
);

const deviceLibraries = [
  '@dr.pogodin/react-native-fs',
  '@kingstinct/react-native-healthkit',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-background-fetch',
  'react-native-blob-util',
  'react-native-health-connect',
  'react-native-keychain',
  'react-native-localize',
  'react-native-notify-kit',
  'react-native-share',
];

const testFiles = ['**/*.test.ts', '**/*.test.tsx'];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react-native-a11y/all'],
  plugins: ['import'],
  ignorePatterns: [
    '/android',
    '/build',
    '/coverage',
    '/ios',
    '/server',
    '/src/api/generated',
    '/vendor',
  ],
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: {
    'import/no-duplicates': 'error',
    'no-void': ['error', { allowAsStatement: true }],
    // A hint is for controls whose label does not tell the result.
    'react-native-a11y/has-accessibility-hint': 'off',
  },
  overrides: [
    {
      files: testFiles,
      rules: {
        'jest/consistent-test-it': [
          'error',
          { fn: 'test', withinDescribe: 'test' },
        ],
      },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: [...testFiles, '**/*.spec.ts'],
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**'],
      excludedFiles: testFiles,
      rules: {
        'no-console': ['error', { allow: ['warn', 'error'] }],
        'no-restricted-globals': ['error', 'document', 'window'],
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              ...layerZones,
              {
                target: './src',
                from: ['./dev', './test', './e2e'],
                message: 'The app must build without dev/, test/ and e2e/.',
              },
            ],
          },
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/services/native/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: [
              ...deviceLibraries.map(name => ({
                name,
                message: 'Only src/services/native/ imports device libraries.',
              })),
            ],
            patterns: [
              {
                group: ['**/services/native', '**/services/native/*'],
                message: 'Entry points pass the native services to the app.',
              },
            ],
          },
        ],
      },
    },
  ],
};
