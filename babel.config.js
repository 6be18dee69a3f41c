const path = require('node:path');

const ALIASED_DIRECTORIES = [
  'api',
  'assets',
  'common',
  'components',
  'domain',
  'drawings',
  'hooks',
  'localization',
  'navigation',
  'scene',
  'services',
  'store',
  'theme',
];

// Relative, because Metro's transform cache is shared between clones.
const alias = Object.fromEntries(
  ALIASED_DIRECTORIES.map(name => [name, `./src/${name}`]),
);

const E2E_DIRECTORY = path.join(__dirname, 'e2e', path.sep);

const isBrowserTest = filename => Boolean(filename?.startsWith(E2E_DIRECTORY));
const isPackage = filename => Boolean(filename?.includes('node_modules'));

module.exports = {
  overrides: [
    {exclude: isBrowserTest, presets: ['babel-preset-expo']},
    // Playwright reads the source text of test functions, so their syntax must stay.
    {
      test: isBrowserTest,
      plugins: ['@babel/plugin-transform-modules-commonjs'],
    },
    {
      exclude: isPackage,
      plugins: [['module-resolver', {alias, cwd: __dirname}]],
    },
  ],
};
