const path = require("node:path");

/** Jest transformer that resolves an asset import to its path from the repository root. */
module.exports = {
  process(sourceText, sourcePath) {
    const assetPath = path.relative(path.join(__dirname, ".."), sourcePath);
    return { code: `module.exports = ${JSON.stringify(assetPath)};` };
  },
};
