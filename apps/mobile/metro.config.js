const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web barcode decoder ships with the app, so scanning works offline.
config.resolver.assetExts.push('wasm');

module.exports = config;
