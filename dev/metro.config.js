const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// This directory is a second Expo project that uses the source and node_modules of the root.
config.watchFolders = [path.resolve(__dirname, '..')];
// In a browser, importing expo-sqlite refers to its WebAssembly file, although the preview never loads it.
config.resolver.assetExts.push('wasm');

module.exports = config;
