const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** Directories of src/, from the highest layer to the lowest. A layer imports no layer above it. */
const LAYERS = [
  ['native'],
  ['screens', 'navigation'],
  ['stores', 'components'],
  [
    'ask',
    'connections',
    'tables',
    'dashboards',
    'charts',
    'erd',
    'account',
    'settings',
  ],
  ['database', 'ssh', 'api', 'storage'],
  ['sql'],
];
const FIRST_LAYER_WITHOUT_REACT = 3;

const BROWSER_AND_NODE_GLOBALS = [
  'document',
  'window',
  'localStorage',
  'navigator',
  'crypto',
  'TextDecoder',
  'URL',
  'structuredClone',
  'Buffer',
  'process',
  '__DEV__',
];

function buildLayerOverride(directories, layerIndex) {
  const patterns = [
    {
      group: ['**/dev/**', '**/test/**'],
      message: 'A release contains no dev or test code.',
    },
    ...LAYERS.slice(0, layerIndex)
      .flat()
      .map(directory => ({
        group: [`**/../${directory}/**`],
        message: `src/${directory} is a higher layer.`,
      })),
  ];
  const paths = [
    {
      name: 'lucide-react-native',
      message: 'Import each icon from lucide-react-native/icons/.',
      allowTypeImports: true,
    },
    { name: 'date-fns', message: 'Import each function from date-fns/.' },
    ...(layerIndex >= FIRST_LAYER_WITHOUT_REACT
      ? ['react', 'react-native']
      : [
          {
            name: 'react-native',
            importNames: ['Alert'],
            message: 'Use ConfirmSheet.',
          },
        ]),
  ];
  return {
    files: directories.map(directory => `src/${directory}/**`),
    excludedFiles: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths, patterns },
      ],
    },
  };
}

/** Constructs that work in the browser preview and fail on Hermes or under NativeWind. */
const deviceOverride = {
  files: ['App.tsx', 'src/**'],
  excludedFiles: [
    ...TEST_FILES,
    'src/native/**',
    'src/ssh/**',
    'src/database/mysql2/**',
  ],
  rules: {
    'no-console': 'error',
    'no-restricted-globals': ['error', ...BROWSER_AND_NODE_GLOBALS],
    'no-restricted-properties': [
      'error',
      ...['toSorted', 'toReversed', 'toSpliced', 'throwIfAborted'].map(
        property => ({ property }),
      ),
      ...['timeout', 'any'].map(property => ({
        object: 'AbortSignal',
        property,
      })),
      ...['RelativeTimeFormat', 'ListFormat', 'Segmenter'].map(property => ({
        object: 'Intl',
        property,
      })),
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector:
          'JSXAttribute[name.name="className"] Literal[value=/(^| )(grid|sticky|truncate|space-[xy]|divide-[xy]|whitespace-nowrap)\\b/]',
        message: 'NativeWind drops this class on a device.',
      },
      {
        selector:
          'JSXAttribute[name.name="style"] > JSXExpressionContainer > ArrowFunctionExpression',
        message:
          'NativeWind drops a style function on a device. Use an active: class.',
      },
      {
        selector:
          'BinaryExpression[left.property.name="OS"][right.value="web"]',
        message:
          'The app has no browser branch. Hand the difference in through Services.',
      },
    ],
  },
};

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'build/',
    'server/',
    'android/',
    'ios/',
    'src/api/schema.d.ts',
  ],
  rules: {
    // Measured sizes cannot be expressed as classes.
    'react-native/no-inline-styles': 'off',
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    { files: TEST_FILES, env: { jest: true, node: true, es2021: true } },
    ...LAYERS.map(buildLayerOverride),
    deviceOverride,
  ],
};
