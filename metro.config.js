const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The emulators create and delete directories under .runtime while Metro runs.
  resolver: { blockList: [/\/\.runtime\//] },
});
