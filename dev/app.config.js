const releaseConfig = require("../app.config");

// Relative paths in the release config resolve from the repository root, one level up.
const rebasedConfig = JSON.parse(JSON.stringify(releaseConfig).replaceAll('"./', '"../'));

module.exports = {
  ...rebasedConfig,
  platforms: [...releaseConfig.platforms, "web"],
  web: { output: "single", favicon: rebasedConfig.icon },
};
