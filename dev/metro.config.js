const { createMetroConfig } = require('../metro.base');

module.exports = createMetroConfig(__dirname);
