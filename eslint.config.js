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

// The preview and Jest accept these, and the phone does not. tsconfig.phone.json rejects DOM and
// Node globals and built-ins newer than ES2023; this lists what Hermes lacks within ES2023.
const HERMES_MESSAGE = 'Hermes does not implement it.';
const phoneConfig = {
  files: ['src/**/*.{ts,tsx}'],
  ignores: ['**/*.test.*', 'src/testing/**'],
  rules: {
    'no-restricted-globals': [
      'error',
      ...['Atomics', 'FinalizationRegistry', 'SharedArrayBuffer'].map(name => ({
        name,
        message: HERMES_MESSAGE,
      })),
    ],
    'no-restricted-properties': [
      'error',
      {property: 'toSorted', message: `${HERMES_MESSAGE} Use [...array].sort().`},
      {
        object: 'Intl',
        allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'],
        message: HERMES_MESSAGE,
      },
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector:
          'JSXOpeningElement:matches([name.object.name="Animated"], [name.name="FlashList"]) > JSXAttribute[name.name=/[cC]lassName$/]',
        message: 'NativeWind drops classes on this component. Put them on an inner View.',
      },
      {
        selector:
          'JSXOpeningElement[name.name="Pressable"] > JSXAttribute[name.name="style"] > * > :function',
        message: 'NativeWind drops a function style on Pressable. Use active: classes.',
      },
    ],
  },
};

module.exports = [
  {ignores: ['android/', 'ios/', 'build/', '.expo/', 'server/.venv/']},
  ...reactNativeConfig,
  {files: ['**/*.{ts,tsx}'], rules: {'@typescript-eslint/no-explicit-any': 'error'}},
  ...layerConfigs,
  phoneConfig,
];
