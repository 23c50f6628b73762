const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The web build serves its own barcode decoder and typeface, so that it never calls another host.
config.resolver.assetExts.push('wasm', 'woff2');

module.exports = config;
