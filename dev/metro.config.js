const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
