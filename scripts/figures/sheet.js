import { writeFileSync } from "node:fs";
import { Resvg } from "@resvg/resvg-js";
import { COLORS } from "../../constants/colors";
import { getLayers } from "../../domain/figures/layers";
import { fitViewport } from "../../domain/figures/viewport";

const FONT_PATH = require.resolve("../../assets/fonts/Barlow_700Bold.ttf");
const PADDING = 10;
const LABEL_HEIGHT = 22;
const MIN_CELL_WIDTH = 110;

function formatAttributes(attributes) {
  return Object.entries(attributes)
    .map(([name, value]) => `${name.replace(/[A-Z]/g, "-$&").toLowerCase()}="${value}"`)
    .join(" ");
}

function formatCell({ paths, bounds, label }, { figureSize, cellWidth, cellHeight }) {
  const { viewBox, width, height } = fitViewport(bounds, figureSize, figureSize);
  const position = { x: (cellWidth - width) / 2, y: PADDING + (figureSize - height) / 2 };
  const layers = getLayers(paths, COLORS.accent).map(
    ({ name, attributes }) => `<path d="${paths[name]}" ${formatAttributes(attributes)}/>`,
  );
  const fontSize = cellWidth > MIN_CELL_WIDTH ? 14 : 11;
  return `
    <rect x="3" y="3" width="${cellWidth - 6}" height="${cellHeight - 6}" rx="14" fill="${COLORS.surface}"/>
    <svg ${formatAttributes({ ...position, width, height })} viewBox="${viewBox}">${layers.join("")}</svg>
    <text x="${cellWidth / 2}" y="${cellHeight - 13}" text-anchor="middle" font-size="${fontSize}" fill="${COLORS.text}">${label}</text>`;
}

/** Writes a PNG grid of `cells`, each `{ paths, bounds, label }`, in squares of `figureSize`. */
export function writeSheet(filePath, cells, { columnCount, figureSize }) {
  const cellWidth = Math.max(figureSize + 2 * PADDING, MIN_CELL_WIDTH);
  const cellHeight = figureSize + 2 * PADDING + LABEL_HEIGHT;
  const content = cells.map((cell, index) => {
    const x = (index % columnCount) * cellWidth;
    const y = Math.floor(index / columnCount) * cellHeight;
    return `<g transform="translate(${x} ${y})">${formatCell(cell, { figureSize, cellWidth, cellHeight })}</g>`;
  });
  const width = columnCount * cellWidth;
  const height = Math.ceil(cells.length / columnCount) * cellHeight;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content.join("")}</svg>`;
  const renderer = new Resvg(svg, {
    background: COLORS.backgroundBottom,
    font: { fontFiles: [FONT_PATH], loadSystemFonts: false, defaultFontFamily: "Barlow" },
  });
  writeFileSync(filePath, renderer.render().asPng());
}
