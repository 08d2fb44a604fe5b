const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const productionConfig = require('../../metro.config');

const config = getDefaultConfig(__dirname);

// Fast Refresh sees the app's sources only if the repository is watched.
config.watchFolders = [path.resolve(__dirname, '../..')];
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;
config.resolver.assetExts.push('wasm');

module.exports = config;
