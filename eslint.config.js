const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TESTS = ['**/__tests__/**'];
const UI = ['App', 'navigation', 'screens', 'components', 'hooks', 'styles'];
const PURE = ['engine', 'page', 'model'];

/** Imports point one way. Beside itself, each of these folders may import only those listed. */
const MAY_IMPORT = {
  stores: ['services', ...PURE],
  services: ['model'],
  engine: ['model'],
  page: ['model'],
  model: [],
};

const zones = [
  ...Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
    target: `src/${folder}`,
    from: 'src',
    except: [folder, ...allowed],
    message: `${folder} may import only: ${[folder, ...allowed].join(', ')}.`,
  })),
  { target: ['src', 'index.ts'], from: 'dev', message: 'The release is built without dev/.' },
  {
    target: ['src/!(services)/**', 'src/services/*', 'src/services/!(phone)/**'],
    from: 'src/services/phone',
    message: 'Only an entry point chooses the phone adapters.',
  },
];

const NO_NETWORK = 'Nothing leaves the device.';
const NOT_IN_HERMES = 'Node has this, but Hermes does not.';

const bannedGlobals = [
  ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map((name) => ({
    name,
    message: NO_NETWORK,
  })),
  { name: 'crypto', message: NOT_IN_HERMES },
];

const bannedProperties = [
  ...['sendBeacon', 'downloadFileAsync', 'createDownloadTask', 'upload', 'createUploadTask'].map(
    (property) => ({ property, message: NO_NETWORK }),
  ),
  { property: 'toSorted', message: NOT_IN_HERMES },
  { object: 'Object', property: 'groupBy', message: NOT_IN_HERMES },
  { object: 'Map', property: 'groupBy', message: NOT_IN_HERMES },
  { object: 'Intl', property: 'Segmenter', message: NOT_IN_HERMES },
];

const networkImports = [
  { group: ['expo/fetch', 'expo-file-system/legacy', 'react-native-blob-util'] },
  { group: ['expo-file-system'], importNames: ['DownloadTask', 'UploadTask'] },
  { group: ['expo-iap'], importNamePattern: '^(kitApi|verifyPurchase)' },
].map((pattern) => ({ ...pattern, message: NO_NETWORK }));

// A later block replaces a rule's options, so each one has to repeat the network ban.
const banImports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns: [...networkImports, ...patterns] }],
});

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/']),
  expo,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['jest.setup.js', ...TESTS], languageOptions: { globals: globals.jest } },
  {
    files: ['index.ts', 'src/**'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'no-restricted-globals': [
        'error',
        { globals: bannedGlobals, checkGlobalObject: true, globalObjects: ['global'] },
      ],
      'no-restricted-properties': ['error', ...bannedProperties],
      ...banImports(),
    },
  },
  {
    files: UI.map((folder) => `src/${folder}/**`),
    ignores: TESTS,
    rules: banImports({
      group: ['**/services/*'],
      allowTypeImports: true,
      message: 'Take services from the stores, so that an entry point can replace them.',
    }),
  },
  {
    files: PURE.map((folder) => `src/${folder}/**`),
    ignores: TESTS,
    rules: banImports({
      regex: '^(@?(react|expo)\\b|lucide-react|zustand)',
      message: 'The model, engine and page run anywhere, without React or Expo.',
    }),
  },
]);
