/** Directories under `src/` that each layer may import, besides its own. */
const LAYER_DEPENDENCIES = {
  entities: [],
  clients: ['entities'],
  repositories: ['clients', 'entities'],
  usecases: ['repositories', 'clients', 'entities'],
  infrastructures: ['repositories', 'clients', 'entities'],
  app: ['usecases', 'entities'],
};

const layerZones = Object.entries(LAYER_DEPENDENCIES).map(([layer, dependencies]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...dependencies].map((directory) => `./${directory}`),
}));

const HERMES_MESSAGE = 'Not available in Hermes.';
const GLOBALS_MISSING_IN_HERMES = ['TextDecoder', 'Buffer', 'structuredClone', 'crypto', 'document', 'localStorage'];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:@typescript-eslint/recommended', 'plugin:prettier/recommended'],
  plugins: ['import', 'simple-import-sort'],
  ignorePatterns: ['/dist', '/android', '/ios', '/vendor', '/test-results', '!.*.js'],
  settings: { 'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } } },
  rules: {
    'react/react-in-jsx-scope': 'off',
    'simple-import-sort/imports': 'error',
  },
  overrides: [
    {
      files: ['src/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        'import/no-nodejs-modules': 'error',
        'import/no-restricted-paths': [
          'error',
          {
            basePath: __dirname,
            zones: [
              ...layerZones,
              { target: './src', from: ['./dev', './test', './bench'] },
              {
                target: ['./src/createServices.ts', './src/infrastructures/!(device)/**'],
                from: './src/infrastructures/device',
                message: 'Only src/main.tsx imports device adapters.',
              },
            ],
          },
        ],
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...GLOBALS_MISSING_IN_HERMES.map((name) => ({ name, message: HERMES_MESSAGE })),
        ],
        'no-restricted-properties': [
          'error',
          ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy', message: HERMES_MESSAGE })),
        ],
      },
    },
    { files: ['*.js', '*.test.*', 'test/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
    { files: ['dev/**', 'test/**', 'bench/**', '*.test.*'], env: { browser: true, node: true, jest: true } },
  ],
};
