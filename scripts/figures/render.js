// Usage: jiti scripts/figures/render.js <outputDirectory>
// Writes figures.png (every still) and one strips-<category>.png (frames of each cycle).
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { Resvg } from "@resvg/resvg-js";
import { COLORS } from "../../constants/colors";
import { CATEGORIES, EXERCISES, getExercisesInCategory } from "../../domain/exercises";
import { getFigure } from "../../domain/figures";
import { getLayers } from "../../domain/figures/layers";
import { buildPaths } from "../../domain/figures/paths";

const FONT_PATH = require.resolve("../../assets/fonts/Barlow_700Bold.ttf");
const FIGURE_SIZE = 150;
const PADDING = 10;
const LABEL_HEIGHT = 26;
const CELL_WIDTH = FIGURE_SIZE + 2 * PADDING;
const CELL_HEIGHT = CELL_WIDTH + LABEL_HEIGHT;
const SHEET_COLUMN_COUNT = 10;
const STRIP_FRAME_COUNT = 12;

function formatAttributes(attributes) {
  return Object.entries(attributes)
    .map(([name, value]) => `${name.replace(/[A-Z]/g, "-$&").toLowerCase()}="${value}"`)
    .join(" ");
}

function formatCell({ figure, elapsedMs, label }, x, y) {
  const paths = buildPaths(figure, elapsedMs);
  const layers = getLayers(figure, COLORS.accent).map(
    ({ name, attributes }) => `<path d="${paths[name]}" ${formatAttributes(attributes)}/>`,
  );
  return `<g transform="translate(${x} ${y})">
    <rect x="3" y="3" width="${CELL_WIDTH - 6}" height="${CELL_HEIGHT - 6}" rx="14" fill="${COLORS.surface}"/>
    <svg x="${PADDING}" y="${PADDING}" width="${FIGURE_SIZE}" height="${FIGURE_SIZE}" viewBox="${figure.viewBox}">${layers.join("")}</svg>
    <text x="${CELL_WIDTH / 2}" y="${CELL_HEIGHT - 14}" text-anchor="middle" font-size="15" fill="${COLORS.text}">${label}</text>
  </g>`;
}

function writeGrid(filePath, cells, columnCount) {
  const width = columnCount * CELL_WIDTH;
  const height = Math.ceil(cells.length / columnCount) * CELL_HEIGHT;
  const content = cells.map((cell, index) =>
    formatCell(
      cell,
      (index % columnCount) * CELL_WIDTH,
      Math.floor(index / columnCount) * CELL_HEIGHT,
    ),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content.join("")}</svg>`;
  const renderer = new Resvg(svg, {
    background: COLORS.backgroundBottom,
    font: { fontFiles: [FONT_PATH], loadSystemFonts: false, defaultFontFamily: "Barlow" },
  });
  writeFileSync(filePath, renderer.render().asPng());
}

function createStillCell(exercise) {
  return { figure: getFigure(exercise.id), elapsedMs: 0, label: exercise.name };
}

function createStripCells(exercise) {
  const figure = getFigure(exercise.id);
  return Array.from({ length: STRIP_FRAME_COUNT }, (_, index) => {
    const elapsedMs = Math.round((figure.cycleMs * index) / STRIP_FRAME_COUNT);
    return { figure, elapsedMs, label: index === 0 ? exercise.name : `${elapsedMs} ms` };
  });
}

const outputDirectory = process.argv[2];
if (!outputDirectory) {
  throw new Error("Missing argument outputDirectory: the directory that receives the PNG files");
}

mkdirSync(outputDirectory, { recursive: true });
writeGrid(
  path.join(outputDirectory, "figures.png"),
  EXERCISES.map(createStillCell),
  SHEET_COLUMN_COUNT,
);
for (const category of CATEGORIES) {
  const cells = getExercisesInCategory(category).flatMap(createStripCells);
  writeGrid(path.join(outputDirectory, `strips-${category}.png`), cells, STRIP_FRAME_COUNT);
}
