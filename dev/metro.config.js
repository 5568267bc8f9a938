const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const appConfig = require("../metro.config");

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.join(__dirname, "..")];
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;

module.exports = config;
