import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { readdirSync } from 'node:fs';

const OPEN_TO_ALL = ['config', 'data', 'styles', 'utils'];
const BELOW_LAYOUTS = ['screens', 'components', 'hooks', 'context', 'services', 'lib', 'domain'];
const MAY_IMPORT = {
  navigation: ['layouts', ...BELOW_LAYOUTS],
  layouts: BELOW_LAYOUTS,
  screens: ['components', 'hooks', 'context', 'domain'],
  components: ['domain'],
  hooks: ['context', 'services', 'lib', 'domain'],
  context: ['services', 'lib', 'domain'],
  services: ['lib', 'domain'],
  lib: [],
  domain: [],
  ...Object.fromEntries(OPEN_TO_ALL.map((folder) => [folder, []])),
};

const zones = [
  ...Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
    target: `src/${folder}`,
    from: 'src',
    except: [...new Set([folder, ...allowed, ...OPEN_TO_ALL])],
  })),
  ...readdirSync('src/screens').map((screen) => ({
    target: `src/screens/${screen}`,
    from: 'src/screens',
    except: [screen],
  })),
  { target: 'src/!(domain)/**', from: 'supabase' },
  { target: 'src/domain', from: 'supabase', except: ['functions/_shared/rules'] },
  { target: ['src', 'App.js', 'supabase/functions', 'scripts'], from: ['dev', 'e2e', 'bench'] },
  { target: 'supabase/functions', from: 'src' },
];

const TESTS = ['**/*.test.js', 'dev/testing/**', 'supabase/tests/**'];

export default defineConfig([
  globalIgnores(['dist', '.cache', '.expo', 'screens', 'test-results', 'ios', 'android', '**/index.ts']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-unresolved': ['error', { ignore: ['^npm:'] }],
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['App.js', 'src/**', 'supabase/functions/**/*.js', 'scripts/**/*.js'],
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: ['App.js', 'src/**'],
    ignores: ['src/styles/**', ...TESTS],
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}|white|black|transparent)$|(rgb|hsl)a?\\(/i]',
          message: 'Take colours from src/styles/theme.js.',
        },
      ],
    },
  },
  {
    files: ['App.js', 'src/**'],
    ignores: ['src/services/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['@supabase/*'] }] },
  },
  { files: ['supabase/functions/**'], languageOptions: { globals: { Deno: 'readonly' } } },
  { files: ['*.cjs', '{bench,build,dev,e2e,scripts}/**'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
