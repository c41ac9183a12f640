const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const reactNative = require('eslint-plugin-react-native');
const sonarjs = require('eslint-plugin-sonarjs');
const unicorn = require('eslint-plugin-unicorn').default;
const tseslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/flows/**', 'e2e/screenshots/**'];

const UNSUPPORTED_METHODS = ['toSorted', 'groupBy', 'withResolvers', 'supportedValuesOf'];

/** Each layer may import only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'services', 'domain', 'utils'];

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index).map((outerLayer) => ({
    target: `./src/${layer}`,
    from: `./src/${outerLayer}`,
  })),
);

const entryZones = [
  { target: ['./src/*', './src/!(adapters)/**'], from: './src/adapters/**' },
  { target: ['./src', './index.tsx'], from: ['./dev', './test'] },
];

/** Outside the adapters, the only native modules are those that draw or navigate. */
const NATIVE_MODULE_PATTERN = {
  regex: '^(expo-(?!(font|image|router|status-bar|symbols)(/|$))|@react-native-|react-native-ble)',
  message: 'Use the module in src/adapters, and pass it in through Services.',
};

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/expo-env.d.ts',
    '{android,coverage,dist,ios,playwright-report,server,test-results}/',
    '**/*.generated.ts',
  ]),
  expoConfig,
  unicorn.configs.recommended,
  sonarjs.configs.recommended,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      // TypeScript reports these without parsing every imported package again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // React's own vocabulary includes props, ref and params.
      'unicorn/prevent-abbreviations': 'off',
      // The phone's engine, Hermes, is not among the browsers that this rule knows.
      'unicorn/no-unnecessary-polyfills': 'off',
      // JSON and React use null.
      'unicorn/no-null': 'off',
      // Prettier writes hexadecimal digits in lower case.
      'unicorn/number-literal-case': 'off',
      // TypeScript checks the callback's parameters.
      'unicorn/no-array-callback-reference': 'off',
      // typescript-eslint has the same rules.
      'sonarjs/deprecation': 'off',
      'sonarjs/no-unused-vars': 'off',
      'sonarjs/unused-import': 'off',
    },
    settings: { 'import/internal-regex': '^@(dev|test)?/' },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.strictTypeChecked, tseslint.configs.stylisticTypeChecked],
    languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['src/**', 'index.tsx'],
    ignores: TEST_FILES,
    plugins: { 'react-native': reactNative },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...entryZones] }],
      'no-restricted-properties': [
        'error',
        ...UNSUPPORTED_METHODS.map((property) => ({ property, message: 'Hermes may lack this.' })),
      ],
      'react-native/no-color-literals': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/adapters/**', ...TEST_FILES],
    rules: { 'no-restricted-imports': ['error', { patterns: [NATIVE_MODULE_PATTERN] }] },
  },
  {
    // Expo Router takes route parameter names from file names such as [dayId].tsx.
    files: ['src/app/**'],
    rules: { 'unicorn/filename-case': ['error', { case: 'kebabCase', ignore: [/^\[/] }] },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
    rules: { 'unicorn/prefer-module': 'off' },
  },
  {
    // captureScreen holds these files' assertions, and a resize has no event for "laid out".
    files: ['e2e/screenshots/**', 'e2e/support/capture-screen.ts'],
    rules: { 'sonarjs/assertions-in-tests': 'off', 'sonarjs/no-fixed-wait-in-tests': 'off' },
  },
  prettierConfig,
]);
