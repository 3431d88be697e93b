const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Dependencies are hoisted to the repository root.
  watchFolders: [path.resolve(__dirname, '../..')],
});
