const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const release = require('../../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '../..')];
config.transformer.getTransformOptions = release.transformer.getTransformOptions;
// Compressing would add half to the time of a first export, and take little off its size.
config.transformer.minifierConfig.compress = false;

module.exports = config;
