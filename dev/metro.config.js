const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const { extra } = require('./app.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.join(__dirname, '..')];
// The browser preview has the app config compiled in, so another port needs its own cache.
config.cacheVersion = `api-port-${extra.apiPort}`;

module.exports = config;
