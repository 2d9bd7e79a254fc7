const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const release = require('../../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '../..')];
config.transformer.getTransformOptions = release.transformer.getTransformOptions;
// Names are still shortened. Compressing too would only slow the export that the tests wait for.
config.transformer.minifierConfig.compress = false;

module.exports = config;
