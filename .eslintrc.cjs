const {readdirSync} = require('node:fs');
const {join} = require('node:path');

const tooling = ['./dev', './test', './bench'];
const forbid = (...patterns) => ({'no-restricted-imports': ['error', {patterns}]});
const tests = ['*.test.ts'];

/** All that one area's screens may take from another's. What they share is in components and hooks. */
const lentCards = [
  './accounts/RelinkBanner.tsx',
  './deductions/DeductionsSummary.tsx',
  './filing/SubmissionsCard.tsx',
];
const areaZones = readdirSync(join(__dirname, 'src/screens')).map(area => ({
  target: `./src/screens/${area}`,
  from: './src/screens',
  except: [`./${area}`, ...lentCards],
}));

/** What works in a browser, but on a phone's Hermes is missing, incomplete or differs by system. */
const hermesRules = {
  'no-restricted-globals': [
    'error',
    'structuredClone',
    'TextDecoder',
    'URL',
    'URLSearchParams',
    'Intl',
    'crypto',
    'Buffer',
  ],
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'localeCompare', 'toLocaleString', 'toLocaleDateString'].map(property => ({
      property,
    })),
    {object: 'AbortSignal', property: 'timeout'},
  ],
  'no-restricted-syntax': [
    'error',
    'ForOfStatement[await=true]',
    ':function[async=true][generator=true]',
    'Literal[regex.flags=/v/]',
  ],
};

module.exports = {
  root: true,
  extends: ['@react-native'],
  plugins: ['import'],
  ignorePatterns: ['android', 'ios', 'dist', 'test-results'],
  settings: {
    'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js']}},
    'import/extensions': ['.ts', '.tsx'],
    'import/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
  },
  rules: {
    'no-void': ['error', {allowAsStatement: true}],
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-duplicates': 'error',
  },
  overrides: [
    {files: ['*.ts', '*.tsx'], rules: {'@typescript-eslint/no-explicit-any': 'error'}},
    {files: ['*.cjs'], env: {node: true}},
    {files: ['App.tsx', 'src/**', 'core/**'], excludedFiles: tests, rules: hermesRules},
    {
      // Imports run one way: app → core ← server, and nothing that ships reaches the tooling.
      files: ['App.tsx', 'index.js', 'src/**', 'core/**', 'server/**'],
      excludedFiles: tests,
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              {target: ['./App.tsx', './index.js', './src'], from: ['./server', ...tooling]},
              {target: './server', from: ['./src', ...tooling]},
              {target: './core', from: ['./src', './server', ...tooling]},
              ...areaZones,
              {target: ['./src/components', './src/hooks'], from: './src/screens'},
              {target: './src/store', from: ['./src/screens', './src/components']},
              {
                target: './src/services',
                from: ['./src/screens', './src/components', './src/store'],
              },
            ],
          },
        ],
      },
    },
    {
      files: ['App.tsx', '{src,core,server}/**/*.{ts,tsx}'],
      excludedFiles: tests,
      rules: {'@typescript-eslint/explicit-module-boundary-types': 'error'},
    },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: tests,
      rules: forbid('@choba/server/*', 'node:*'),
    },
    {
      files: ['core/**'],
      excludedFiles: tests,
      rules: forbid('@choba/*', 'node:*', 'react', 'react-*', 'pg', 'axios'),
    },
  ],
};
