const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const globals = require('globals');

const hermesConfig = require('./eslint.hermes');

/** Directories of src/, highest layer first. A layer imports only from itself and later layers. */
const LAYERS = [
  ['screens'],
  ['components'],
  ['hooks'],
  ['stores', 'savedAreas', 'checklist'],
  ['cache'],
  ['gbif'],
  ['lib'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
}));

module.exports = defineConfig([
  { ignores: ['dist', 'dist-web', 'android', 'ios', '**/.expo', 'screenshots'] },
  expoConfig,
  hermesConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './index.ts'], from: ['./dev', './test', './benchmark'] },
          ],
        },
      ],
      'import/order': ['error', { alphabetize: { order: 'asc' }, 'newlines-between': 'always' }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['src/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'accessibilityHint',
              'aria-label',
              'label',
              'message',
              'placeholder',
              'title',
            ],
          },
        },
      ],
    },
  },
]);
