import {readdirSync} from 'node:fs';
import js from '@eslint/js';
import reactNative from '@react-native/eslint-config/flat';
import imports from 'eslint-plugin-import';
import globals from 'globals';

const SHIPPED = ['index.js', 'src', 'server', 'domain'];
const ON_REACT = ['index.js', 'src/**/*.{js,jsx}', 'dev/browser/**/*.{js,jsx}'];

// Each server feature may import only those before it.
const FEATURE_ORDER =
  `accounts media notices audit designers schedule bookings matching reviews portfolio
  hair-profiles hair-records briefs styles saved consultations moderation support campaigns`
    .split(/\s+/)
    .map(name => `server/features/${name}`);

const zones = [
  {target: SHIPPED, from: ['dev', 'test', 'bench', 'scripts']},
  {target: 'domain', from: ['src', 'server']},
  {target: 'src', from: 'server'},
  {target: 'server', from: 'src'},
  {
    target: readdirSync('src')
      .filter(name => name !== 'device')
      .map(name => `src/${name}`),
    from: 'src/device',
  },
  {
    target: ['src/components', 'src/hooks', 'src/queries', 'src/store'],
    from: 'src/screens',
  },
  ...readdirSync('src/screens').map(name => ({
    target: `src/screens/${name}`,
    from: 'src/screens',
    except: [`./${name}`],
  })),
  ...FEATURE_ORDER.map((target, index) => ({
    target,
    from: [...FEATURE_ORDER.slice(index + 1), 'server/workflows'],
  })),
];

export default [
  {ignores: ['android', 'ios', 'dev/.data', 'test-results']},
  {files: ['**/*.{js,jsx,cjs}'], ...js.configs.recommended},
  ...reactNative
    .filter(config => !config.files)
    .map(config => ({...config, files: ON_REACT})),
  {
    files: ON_REACT,
    languageOptions: {
      ecmaVersion: 'latest',
      parserOptions: {ecmaFeatures: {jsx: true}},
    },
  },
  {
    plugins: {import: imports},
    languageOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    settings: {
      'import/extensions': ['.js', '.jsx'],
      'import/ignore': ['node_modules'],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', {ignoreExternal: true}],
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': ['error', {zones}],
      'import/order': [
        'error',
        {alphabetize: {order: 'asc', caseInsensitive: true}},
      ],
    },
  },
  {
    // A browser has these, and a phone doesn't.
    files: ['src/**', 'domain/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        'Intl',
        'structuredClone',
        'window',
        'document',
        'localStorage',
      ],
      'no-restricted-properties': [
        'error',
        {property: 'toSorted'},
        {property: 'groupBy'},
      ],
    },
  },
  {
    files: ['*.{js,cjs}', '{server,dev,test,bench,scripts}/**'],
    ignores: ['index.js'],
    languageOptions: {globals: globals.node},
  },
  {
    files: [
      'dev/browser/**',
      'bench/screens/**',
      'test/{journeys,screenshots,support/browser}/**',
    ],
    languageOptions: {globals: globals.browser},
  },
];
