const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web barcode decoder ships with the app, so scanning works offline.
config.resolver.assetExts.push('wasm');
// Evaluating each module at its first use, instead of at startup, shortens a cold start.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
