const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const repositoryRoot = path.resolve(__dirname, "..");

/** Returns the Metro config for `projectRoot`, which is the repository root or dev/. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [repositoryRoot];
  return withNativeWind(config, {
    input: path.join(repositoryRoot, "design/global.css"),
    configPath: path.join(repositoryRoot, "tailwind.config.js"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
