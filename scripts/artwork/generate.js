const fs = require("node:fs");
const path = require("node:path");
const { Resvg } = require("@resvg/resvg-js");
const { encodeRgbPng } = require("./encodeRgbPng");
const { IMAGES } = require("./images");

const PROJECT_ROOT = path.resolve(__dirname, "../..");
const SOURCE_PATH = path.join(PROJECT_ROOT, "assets/artwork/source.svg");
const FONT_OPTIONS = {
  loadSystemFonts: false,
  fontFiles: ["Barlow_500Medium.ttf", "Barlow_700Bold.ttf"].map((fileName) =>
    path.join(PROJECT_ROOT, "assets/fonts", fileName),
  ),
};

function composeSvg(definitions, image) {
  const { width, height, viewBoxHeight, hasBackground, groupId, filterId } = image;
  const transform = `translate(${width / 2} ${height / 2}) scale(${height / viewBoxHeight})`;
  const filter = filterId ? `url(#${filterId})` : "none";
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    ${definitions}
    ${hasBackground ? `<rect width="100%" height="100%" fill="url(#background)"/>` : ""}
    ${groupId ? `<use href="#${groupId}" transform="${transform}" filter="${filter}"/>` : ""}
  </svg>`;
}

function renderPng(definitions, image) {
  const bitmap = new Resvg(composeSvg(definitions, image), { font: FONT_OPTIONS }).render();
  // The App Store rejects an icon that has an alpha channel, even a fully opaque one.
  return image.hasBackground && !image.keepsAlpha ? encodeRgbPng(bitmap) : bitmap.asPng();
}

function generateArtwork() {
  const [definitions] = fs.readFileSync(SOURCE_PATH, "utf8").match(/<defs>.*<\/defs>/s);
  for (const image of IMAGES) {
    const outputPath = path.join(PROJECT_ROOT, image.path);
    fs.mkdirSync(path.dirname(outputPath), { recursive: true });
    fs.writeFileSync(outputPath, renderPng(definitions, image));
    console.log(`${image.path} (${image.width}x${image.height})`);
  }
}

generateArtwork();
