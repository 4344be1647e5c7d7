const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const appConfig = require('./app.config');

const PROJECT_ROOT = path.join(__dirname, '../..');

const config = getDefaultConfig(__dirname);
config.watchFolders = [PROJECT_ROOT];
config.resolver.assetExts.push('mvt');
// On the web the app config is inlined into a module, and Metro's cache does not notice a change.
config.cacheVersion = JSON.stringify(appConfig);

module.exports = withNativeWind(config, {
  input: path.join(PROJECT_ROOT, 'global.css'),
  disableTypeScriptGeneration: true,
});
