const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const serverDirectoryPattern = path
  .join(__dirname, 'server', path.sep)
  .replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  resolver: {
    // The app imports server/src/domain. The server's packages and data need no crawling.
    blockList: new RegExp(`^${serverDirectoryPattern}(node_modules|dist|\\.data)`),
  },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
