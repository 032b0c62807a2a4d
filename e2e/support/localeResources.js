const fs = require("node:fs");
const path = require("node:path");

/** Returns the locale files of `language` by namespace. */
function readLocaleResources(language) {
  const directory = path.resolve(__dirname, "../../locales", language);
  const fileNames = fs.readdirSync(directory).filter((fileName) => fileName.endsWith(".json"));
  return Object.fromEntries(
    fileNames.map((fileName) => [
      path.basename(fileName, ".json"),
      require(path.join(directory, fileName)),
    ]),
  );
}

module.exports = { readLocaleResources };
