/* global __dirname */
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// SQLite and the QR decoder are WebAssembly modules in a browser.
config.resolver.assetExts.push('wasm');
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
