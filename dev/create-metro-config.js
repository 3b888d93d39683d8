const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../metro.config');

const SOURCE_DIRECTORIES = ['../assets', '../src', 'fakes', 'simulator'];

/** Metro watches only workspaces by default, and a dev entry's sources lie outside its own. */
module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
  config.watchFolders.push(...SOURCE_DIRECTORIES.map((name) => path.resolve(__dirname, name)));
  return config;
};
