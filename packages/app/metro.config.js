const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const repositoryDirectory = path.resolve(__dirname, '../..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // npm hoists the dependencies to the workspace root.
  watchFolders: [path.join(repositoryDirectory, 'node_modules'), path.join(repositoryDirectory, 'packages/chart')],
});
