const reactNativeConfig = require('@react-native/eslint-config/flat');

// A directory imports only from its own row and the rows below it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['features', 'services'],
  ['device', 'utils', 'theme', 'i18n'],
];

const layerConfigs = LAYERS.map((directories, index) => ({
  files: directories.map(directory => `src/${directory}/**/*.{ts,tsx}`),
  ignores: ['**/*.test.*'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          '**/dev/*',
          ...LAYERS.slice(0, index)
            .flat()
            .map(name => `@/${name}/*`),
        ],
      },
    ],
  },
}));

module.exports = [
  {ignores: ['android/', 'ios/', 'build/', '.expo/', 'server/.venv/']},
  ...reactNativeConfig,
  {files: ['**/*.{ts,tsx}'], rules: {'@typescript-eslint/no-explicit-any': 'error'}},
  ...layerConfigs,
];
