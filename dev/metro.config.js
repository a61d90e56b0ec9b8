const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { transformer } = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [join(__dirname, '..')];
config.resolver.assetExts.push('wasm');
config.transformer.getTransformOptions = transformer.getTransformOptions;

module.exports = config;
