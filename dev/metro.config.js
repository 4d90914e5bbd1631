const path = require('node:path');

const { createMetroConfig } = require('../metro.base');

module.exports = { ...createMetroConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
