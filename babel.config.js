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

const alias = Object.fromEntries(
  ALIASED_DIRECTORIES.map(name => [name, path.join(__dirname, 'src', name)]),
);

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      exclude: filename => Boolean(filename?.includes('node_modules')),
      plugins: [['module-resolver', {alias}]],
    },
  ],
};
