const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The server's virtual environment would add thousands of files to the watcher.
  resolver: {blockList: [/[\\/]\.venv[\\/]/]},
});
