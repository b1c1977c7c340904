const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'dev/testing/**'];

/** The directories of `src` that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  'src/domain': [],
  'src/contracts': ['domain'],
  'src/catalog': ['domain'],
  'src/ui': ['domain'],
  'src/layouts': ['ui'],
  'src/widgets': ['contracts'],
  'src/services': ['widgets', 'contracts', 'domain'],
  'src/stores': ['services', 'catalog', 'contracts', 'domain'],
  'src/workflows': ['stores', 'services', 'catalog', 'contracts', 'domain'],
  'src/container': ['workflows', 'stores', 'services', 'ui', 'catalog', 'contracts', 'domain'],
  ...Object.fromEntries(
    readdirSync(`${__dirname}/src/features`).map((feature) => [
      `src/features/${feature}`,
      ['container', 'workflows', 'stores', 'layouts', 'ui', 'catalog', 'contracts', 'domain'],
    ]),
  ),
  plugins: [],
  server: ['contracts', 'domain'],
};

const IMPORT_ZONES = [
  ...Object.entries(ALLOWED_IMPORTS).map(([target, allowed]) => ({
    target,
    from: 'src',
    except: [target.replace('src/', ''), ...allowed],
  })),
  { target: ['index.ts', 'src', 'server', 'plugins'], from: ['dev', 'e2e', 'benchmarks'] },
  { target: ['index.ts', 'src'], from: ['server', 'plugins'] },
  {
    target: ['src/!(services)/**', 'src/App.tsx'],
    from: 'src/services/*/@(create|read)*',
    message: 'Only an entry point imports an adapter.',
  },
];

function banProperties(object, properties) {
  return properties.map((property) => ({ ...(object && { object }), property, message: 'Hermes lacks this API.' }));
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios']),
  expoConfig,
  {
    languageOptions: { globals: globals.node },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: [...TEST_FILES, '**/*.json'],
    rules: {
      'no-restricted-globals': [
        'error',
        'Buffer',
        'crypto',
        'Iterator',
        'window',
        'document',
        'navigator',
        'location',
        'localStorage',
      ],
      'no-restricted-properties': [
        'error',
        ...banProperties(null, ['toSorted', 'formatToParts', 'groupBy']),
        ...banProperties('Intl', ['RelativeTimeFormat', 'PluralRules', 'DisplayNames', 'ListFormat', 'Segmenter']),
        { object: 'Platform', property: 'OS', message: 'Hand in a service instead of branching on the platform.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(signDisplay|notation)$/]',
          message: 'Hermes ignores this Intl option on iOS.',
        },
      ],
      'no-restricted-imports': [
        'error',
        ...['date-fns', 'lucide-react-native'].map((name) => ({
          name,
          message: 'Import one module of this package; its root bundles all of them.',
        })),
        { name: 'react-native', importNames: ['Alert', 'Modal'], message: 'Use useShowDialog.' },
      ],
    },
  },
]);
