const fs = require('node:fs');
const path = require('node:path');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const SOURCE_DIRECTORY = path.join(__dirname, 'app/src');

// Highest first. A layer imports only from the layers after it.
const LAYERS = [
  ['screens'],
  ['components', 'layouts'],
  ['stores'],
  ['services'],
  ['device'],
  ['lib'],
];

const features = fs.readdirSync(path.join(SOURCE_DIRECTORY, 'screens'));

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index)
    .flat()
    .map((upperLayer) => ({
      target: layer,
      from: upperLayer,
      except: upperLayer === 'services' ? ['api/schema.d.ts'] : [],
      message: `Imports run one way: ${LAYERS.map((names) => names.join(', ')).join(' > ')}.`,
    })),
);

const featureZones = features.map((feature) => ({
  target: `screens/${feature}`,
  from: 'screens',
  except: [feature],
  message: 'A feature imports nothing from another feature. Move shared code to a lower layer.',
}));

const rootFileZone = {
  target: '*.{ts,tsx}',
  from: 'screens',
  message: 'Only src/modules and src/navigation import screens.',
};

const nativeZone = {
  target: ['*.{ts,tsx}', '!(device)/**', 'device/*.{ts,tsx}', '../dev'],
  from: 'device/native',
  message: 'Only app/index.ts imports device/native. Use DeviceServices.',
};

const devZone = {
  target: ['.', '../index.ts'],
  from: ['../dev', '../test', '../bench'],
  message: 'Product code imports nothing from dev, test or bench.',
};

const lucideRootImport = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: "Import 'lucide-react-native/icons/<name>': the root import adds 2 MB of bytecode.",
};

const navigationImport = {
  regex: '^(@|\\.\\.)/(\\.\\./)*navigation(?!/hooks$)(/|$)',
  allowTypeImports: true,
  message: 'src/navigation imports every screen, so lower layers import only its hooks and types.',
};

const moduleListImport = {
  regex: '^(@|\\.\\.)/(\\.\\./)*modules(/|$)',
  allowTypeImports: true,
  message: 'src/modules imports screens, so the layers below screens use `import type` only.',
};

const impureImports = [
  {
    regex: '^(react|expo|zustand|heroui|uniwind|openapi-fetch|node:|@(react|expo|tanstack))',
    message: 'src/lib holds pure rules: no React and no I/O.',
  },
  {
    regex: '/services/api/schema$',
    allowTypeImports: true,
    message: 'Use `import type` for the generated API types.',
  },
];

const restrictImports = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': [
    'error',
    { patterns: [lucideRootImport, ...patterns] },
  ],
});

// Node and Chromium have these, so no test would fail.
const missingInHermes = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map((restriction) => ({
  ...restriction,
  message: 'Hermes does not provide it on both platforms.',
}));

module.exports = defineConfig([
  globalIgnores([
    '**/{dist,.expo}/',
    'app/{ios,android}/',
    'app/src/services/api/schema.d.ts',
    'app/src/uniwind-types.d.ts',
    '{server,test-results,playwright-report}/',
  ]),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: path.join(__dirname, 'app/tsconfig.json') } },
    },
    rules: {
      // These parse every imported package, and tsc reports the same faults.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      ...restrictImports(),
    },
  },
  {
    files: ['app/index.ts', 'app/{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: SOURCE_DIRECTORY,
          zones: [...layerZones, ...featureZones, rootFileZone, nativeZone, devZone],
        },
      ],
      'no-restricted-properties': ['error', ...missingInHermes],
    },
  },
  {
    files: ['app/src/screens/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: restrictImports(navigationImport),
  },
  {
    files: ['app/src/{components,layouts,stores,services,device}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: restrictImports(navigationImport, moduleListImport),
  },
  {
    files: ['app/src/lib/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(
        { ...navigationImport, allowTypeImports: false, message: 'src/lib is the lowest layer.' },
        { ...moduleListImport, allowTypeImports: false, message: 'src/lib is the lowest layer.' },
        ...impureImports,
      ),
      'no-restricted-globals': ['error', 'fetch', 'setTimeout', 'setInterval', 'WebSocket'],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'src/lib reads no clock. Take the time as a parameter.',
        },
      ],
    },
  },
  {
    // Metro does not bundle these, and Playwright requires `{}` for a fixture with no dependency.
    files: ['{scripts,e2e}/**/*.ts'],
    rules: {
      'expo/no-env-var-destructuring': 'off',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    // jest.mock factories are hoisted above imports, so they must use require.
    files: [...TEST_FILES, 'app/test/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
