import { getExercise } from "../exercises";
import { BOXING_FIGURES } from "./data/boxing";
import { CARDIO_FIGURES } from "./data/cardio";
import { CELEBRATION_FIGURES } from "./data/celebration";
import { CORE_FIGURES } from "./data/core";
import { DUMBBELL_FIGURES } from "./data/dumbbells";
import { EQUIPMENT_FIGURES } from "./data/equipment";
import { GAIT_FIGURES } from "./data/gaits";
import { INTERVAL_FIGURES } from "./data/intervals";
import { LOWER_FIGURES } from "./data/lower";
import { MACHINE_FIGURES } from "./data/machines";
import { SEATED_FIGURES } from "./data/seated";
import { STRETCH_FIGURES } from "./data/stretch";
import { UPPER_FIGURES } from "./data/upper";
import { createFigure, createStill } from "./figure";

const DEFINITIONS = {
  ...UPPER_FIGURES,
  ...LOWER_FIGURES,
  ...CORE_FIGURES,
  ...CARDIO_FIGURES,
  ...STRETCH_FIGURES,
  ...BOXING_FIGURES,
  ...DUMBBELL_FIGURES,
  ...EQUIPMENT_FIGURES,
  ...MACHINE_FIGURES,
  ...SEATED_FIGURES,
  ...GAIT_FIGURES,
  ...INTERVAL_FIGURES,
  ...CELEBRATION_FIGURES,
};

export const FIGURE_IDS = Object.keys(DEFINITIONS);

const stillsById = new Map();
const figuresById = new Map();

function getDefinition(figureId) {
  const definition = DEFINITIONS[getExercise(figureId)?.iconAsset ?? figureId];
  if (!definition) {
    throw new RangeError(`figureId must name a figure, received ${figureId}`);
  }
  return definition;
}

/** Returns the still of `figureId`. It is prepared on first use, without the cycle, and cached. */
export function getStill(figureId) {
  if (!stillsById.has(figureId)) {
    stillsById.set(figureId, createStill(getDefinition(figureId)));
  }
  return stillsById.get(figureId);
}

/** Returns the moving figure of `figureId`. It is prepared on first use and cached. */
export function getFigure(figureId) {
  if (!figuresById.has(figureId)) {
    figuresById.set(figureId, createFigure(getDefinition(figureId)));
  }
  return figuresById.get(figureId);
}
