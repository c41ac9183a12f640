const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Fast refresh ignores files outside the project root unless they are watched.
config.watchFolders = [path.resolve(__dirname, '../src')];

module.exports = config;
