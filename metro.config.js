const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');
const {createReleaseConfig} = require('./src/services/releaseConfig');

// Fails the build, rather than the app's launch, on a non-HTTPS API address.
if (process.env.NODE_ENV === 'production') {
  createReleaseConfig(process.env.EXPO_PUBLIC_API_URL);
}

const config = getDefaultConfig(__dirname);

config.resolver.blockList = [
  ...[config.resolver.blockList].flat(),
  ...['server', 'output', '.local'].map(
    name =>
      new RegExp(
        `^${path.join(__dirname, name, path.sep).replace(/\W/g, '\\$&')}`,
      ),
  ),
];

// three.cjs calls process.emitWarning, which Hermes lacks, so every importer
// gets the ES module.
config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    moduleName === 'three' ? {...context, isESMImport: true} : context,
    moduleName,
    platform,
  );

module.exports = config;
