const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

// A lazy bundle's URL cannot name a file above the project root, so import() would get a 404.
process.env.EXPO_NO_METRO_LAZY = "1";

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, "..")];

module.exports = config;
