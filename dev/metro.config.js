const { availableParallelism } = require('node:os');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro watches only this workspace by default, so an edit to src/ would not reach the running app.
config.watchFolders = [path.resolve(__dirname, '..')];
// The default is one worker on two cores.
config.maxWorkers = availableParallelism();

module.exports = config;
