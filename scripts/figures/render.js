// Usage: jiti scripts/figures/render.js <outputDirectory> [figureId...]
// Writes the stills to figures.png and, at the size of a list row, to figures-small.png. Each
// strips-<number>.png holds frames of several cycles. The default is every figure.
import { mkdirSync } from "node:fs";
import path from "node:path";
import { FIGURE_IDS, getFigure, getStill } from "../../domain/figures";
import { buildPaths } from "../../domain/figures/paths";
import locale from "../../i18n/locales/en.json";
import { writeSheet } from "./sheet";

const STILL_GRID = { columnCount: 11, figureSize: 130 };
const SMALL_STILL_GRID = { columnCount: 11, figureSize: 40 };
const STRIP_GRID = { columnCount: 10, figureSize: 120 };
const STRIPS_PER_SHEET = 6;

function getLabel(figureId) {
  return locale.exercises[figureId] ?? figureId;
}

function createStripCells(figureId) {
  const figure = getFigure(figureId);
  return Array.from({ length: STRIP_GRID.columnCount }, (_, index) => {
    const elapsedMs = Math.round((figure.cycleMs * index) / STRIP_GRID.columnCount);
    const label = index === 0 ? getLabel(figureId) : `${elapsedMs} ms`;
    return { paths: buildPaths(figure, elapsedMs), bounds: figure.bounds, label };
  });
}

const [outputDirectory, ...selectedIds] = process.argv.slice(2);
if (!outputDirectory) {
  throw new Error("Missing argument outputDirectory: the directory that receives the PNG files");
}
const figureIds = selectedIds.length > 0 ? selectedIds : FIGURE_IDS;
const stillCells = figureIds.map((id) => ({ ...getStill(id), label: getLabel(id) }));

mkdirSync(outputDirectory, { recursive: true });
writeSheet(path.join(outputDirectory, "figures.png"), stillCells, STILL_GRID);
writeSheet(path.join(outputDirectory, "figures-small.png"), stillCells, SMALL_STILL_GRID);
for (let sheetIndex = 0; sheetIndex * STRIPS_PER_SHEET < figureIds.length; sheetIndex += 1) {
  const startIndex = sheetIndex * STRIPS_PER_SHEET;
  const cells = figureIds
    .slice(startIndex, startIndex + STRIPS_PER_SHEET)
    .flatMap(createStripCells);
  writeSheet(path.join(outputDirectory, `strips-${sheetIndex + 1}.png`), cells, STRIP_GRID);
}
