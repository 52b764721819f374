import { builtinModules } from 'node:module';

import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import { configs as typescriptConfigs } from 'typescript-eslint';

const PROJECT_DIRECTORIES = [
  'app',
  'benchmarks',
  'client',
  'components',
  'database',
  'dev',
  'domain',
  'scripts',
  'server',
  'test',
];

/** Forbids `directory` to import any project directory outside `allowedDirectories`. */
function allowImports(directory, allowedDirectories) {
  const permitted = [directory, ...allowedDirectories];
  return {
    target: directory,
    from: PROJECT_DIRECTORIES.filter((name) => !permitted.includes(name)),
    message: `${directory}/ may import only from ${permitted.join(', ')}.`,
  };
}

const importZones = [
  allowImports('domain', []),
  allowImports('database', ['domain']),
  allowImports('server', ['database', 'domain']),
  allowImports('client', ['domain']),
  allowImports('components', ['client', 'domain']),
  allowImports('app', ['components', 'domain']),
  allowImports('dev', ['client', 'components', 'database', 'domain', 'server']),
  {
    target: ['index.tsx', 'register-app.tsx'],
    from: ['benchmarks', 'database', 'dev', 'scripts', 'server', 'test'],
    message: 'The phone entry point contains only app code.',
  },
  {
    target: ['components/**', 'client/*', 'client/!(adapters)/**', 'register-app.tsx'],
    from: 'client/adapters',
    message: 'Only an entry point constructs adapters. Take the service as a parameter.',
  },
  {
    target: ['app/**', 'dev/**', 'components/*', 'components/!(native)/**', 'register-app.tsx'],
    from: 'components/native',
    message: 'Only index.tsx imports components/native/.',
  },
];

export default defineConfig(
  globalIgnores(['.cache', '.expo', 'android', 'dist', 'ios', 'screenshots', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      // TypeScript reports these four, without parsing every dependency a second time.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-nested-ternary': 'error',
      // Playwright requires the pattern for a fixture without dependencies.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...typescriptConfigs.recommendedTypeChecked.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: builtinModules, patterns: [{ regex: '^(node:|react|expo|@expo)' }] },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the current time as a parameter.' },
      ],
    },
  },
);
