import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const OUTSIDE_THE_SERVER = '/(dev|tests|src)/';
const ENTRY_LAYER = '(/jobs/|[rR]outes$|/createApp$)';
const SERVICE_LAYER = '[sS]ervice$';
const FEATURES = '/features/';

function restrictImports(files, expressions) {
  const patterns = expressions.map(expression => ({
    regex: `^\\..*${expression}`,
    caseSensitive: true,
    message: 'This import goes against the dependency direction in docs/architecture.md.',
  }));
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  { ignores: ['dist', '.data', '**/*.generated.ts'] },
  js.configs.recommended,
  typescriptEslint.configs.strict,
  {
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.ts'],
    ignores: ['tests/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  restrictImports(['src/**'], [OUTSIDE_THE_SERVER]),
  restrictImports(['src/features/**/*{service,Service}.ts'], [OUTSIDE_THE_SERVER, ENTRY_LAYER]),
  restrictImports(
    ['src/features/**/*{queries,Queries}.ts'],
    [OUTSIDE_THE_SERVER, ENTRY_LAYER, SERVICE_LAYER],
  ),
  restrictImports(
    ['src/{ledger,processor,formats,database}/**'],
    [OUTSIDE_THE_SERVER, ENTRY_LAYER, FEATURES],
  ),
);
