import { readdirSync } from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

/** The server's folders from the lowest floor up. Each may import only those named before it. */
const serverFloors = [
  ['sport', 'scoring'],
  ['db'],
  ['store'],
  ['identity', 'ratings', 'pace'],
  ['archive'],
  ['drivers', 'events', 'backtest', 'rulings', 'accounts', 'operators', 'rivals', 'contests'],
  ['notebook', 'corrections', 'import', 'class-index', 'reports', 'users', 'backup'],
  ['demo', 'jobs'],
  ['http', 'controllers', 'pages', 'site'],
  ['cli'],
].flat();

for (const entry of readdirSync(`${import.meta.dirname}/server/src`, { withFileTypes: true })) {
  if (entry.isDirectory() && !serverFloors.includes(entry.name))
    throw new Error(`Give server/src/${entry.name} its floor in eslint.config.js.`);
}

const floorZones = serverFloors.slice(0, -1).map((folder, floor) => ({
  target: `server/src/${folder}/**/!(*.test).ts`,
  from: serverFloors.slice(floor + 1).map(above => `server/src/${above}`),
  message: 'A server folder imports only from the floors below it.',
}));

/** Data goes one way. Each zone names what a folder must not import, and why. */
const zones = [
  ...floorZones,
  {
    target: 'rules',
    from: ['server', 'app', 'operator'],
    message: 'The rules import nothing of ours.',
  },
  { target: 'app', from: 'server', message: 'The app knows the server by its generated types.' },
  { target: 'app', from: 'operator', message: 'The app has no operator screens.' },
  {
    target: 'operator',
    from: ['server', 'app'],
    message: "The operator's pages import only the rules and their generated types.",
  },
  { target: 'server', from: ['app', 'operator'], message: 'The server knows nothing of the app.' },
  {
    target: 'server/src/import/readers',
    from: ['server/src/db', 'server/src/store', 'server/src/archive'],
    message: 'A reader knows its format and nothing of the database.',
  },
  {
    target: 'server/src/controllers',
    from: 'server/src/db',
    message: 'A controller validates, calls one function and replies.',
  },
  {
    target: 'app/src/views',
    from: 'app/src/lib/api/client.ts',
    message: 'A screen knows hooks and nothing of HTTP.',
  },
];

const notInHermes = 'Hermes, the engine on phones, lacks this.';
const hermesGaps = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Iterator' },
  { object: 'crypto' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Date', property: 'parse' },
].map(gap => ({ ...gap, message: notInHermes }));

const iteratorHelper =
  'CallExpression[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
  '[callee.object.callee.object.name!="Object"]' +
  '[callee.property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/]';

/** Oxlint has the React Compiler's rules too, and runs them a hundred times quicker. */
const leftToOxlint = Object.keys(Object.assign({}, ...expo.map(config => config.rules))).filter(
  rule => /^react-hooks\/(?!rules-of-hooks|exhaustive-deps)/.test(rule),
);

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', '**/.expo', '**/api/schema.d.ts']),
  expo,
  {
    settings: {
      'import/resolver': {
        typescript: { project: '*/tsconfig.json', noWarnOnMultipleProjects: true },
      },
      'import/ignore': ['node_modules'],
    },
    rules: {
      ...Object.fromEntries(leftToOxlint.map(rule => [rule, 'off'])),
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      // The type checker does these, and faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: Object.assign({}, ...tseslint.configs.recommended.map(config => config.rules)),
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['server/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'MemberExpression[object.name=/Schema$/][property.name="nullable"]',
          message: "OpenAPI would lose a named schema's null. Use a union with z.null().",
        },
      ],
    },
  },
  {
    files: ['app/src/**', 'rules/src/**'],
    ignores: tests,
    rules: {
      'no-restricted-properties': ['error', ...hermesGaps],
      'no-restricted-syntax': ['error', { selector: iteratorHelper, message: notInHermes }],
      'no-restricted-imports': ['error', { patterns: ['node:*'] }],
    },
  },
);
