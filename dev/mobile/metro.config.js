const { resolve } = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Expo watches only workspaces for changes, and the stand-ins are outside them.
config.watchFolders.push(resolve(__dirname, "../fakes"), resolve(__dirname, "../../test/fakes"));

module.exports = config;
