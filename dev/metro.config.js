const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// Lottie's browser player loads a WebAssembly file, which would otherwise come from a CDN.
config.resolver.assetExts.push('wasm');

module.exports = config;
