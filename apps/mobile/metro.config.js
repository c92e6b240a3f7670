const { availableParallelism } = require("node:os");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// A module is evaluated when it is first used, which shortens the app's start.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The default is a single worker on two cores.
config.maxWorkers = availableParallelism();

module.exports = config;
