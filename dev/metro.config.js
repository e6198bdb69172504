const path = require('node:path');
const { createMetroConfig } = require('../metro.base.config');

module.exports = createMetroConfig(__dirname, { watchFolders: [path.join(__dirname, '..')] });
