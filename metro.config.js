const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// Metro inlines ".json" files into the bundle. This extension makes the catalog a file asset.
config.resolver.assetExts.push("jsondb");

module.exports = config;
