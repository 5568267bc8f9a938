import { MAX_NAME_LENGTH, MAX_ROUTINE_COUNT } from "../constants/limits";
import { normalizeBlock } from "./blocks";
import { findRecord, putRecord, removeRecord } from "./records";

export const ROUTINE_ICON = "barbell";

function getRecencyMs(routine) {
  return Date.parse(routine.lastUsedAt ?? routine.createdAt);
}

/** Returns `routines` newest first: by `lastUsedAt`, or by `createdAt` while never used. */
export function sortRoutines(routines) {
  return [...routines].sort((first, second) => getRecencyMs(second) - getRecencyMs(first));
}

/** Returns `timestamp`, or if the clock was set back, the earliest one that still sorts first. */
function getNewestTimestamp(routines, timestamp) {
  const timesMs = routines.map((routine) => getRecencyMs(routine) + 1);
  return new Date(Math.max(Date.parse(timestamp), ...timesMs)).toISOString();
}

export function canAddRoutine(routines) {
  return routines.length < MAX_ROUTINE_COUNT;
}

/** Returns typed `text` on one line and trimmed. It is empty if no character of it is visible. */
export function normalizeName(text) {
  return /[^\s\u200b-\u200f\u2060]/.test(text) ? text.replace(/\s+/g, " ").trim() : "";
}

/** Returns `name` without the number that a collision gave it. "EMOM 10" has no such number. */
function getBaseName(name, usedNames) {
  const baseName = name.replace(/ \d+$/, "");
  return usedNames.has(baseName) || /\d$/.test(baseName) ? baseName : name;
}

/** Returns `name` or, if another routine has it, the same with the first free number from 2. */
export function getUniqueName(name, routines, routineId) {
  const usedNames = new Set(removeRecord(routines, routineId).map((routine) => routine.name));
  if (!usedNames.has(name)) return name;
  const baseName = getBaseName(name, usedNames);
  const appendNumber = (number) =>
    `${baseName.slice(0, MAX_NAME_LENGTH - ` ${number}`.length).trimEnd()} ${number}`;
  let number = 2;
  while (usedNames.has(appendNumber(number))) number += 1;
  return appendNumber(number);
}

/** Returns the first unused `formatName(number)`, counting from the routine count plus one. */
export function generateName(routines, formatName) {
  const usedNames = new Set(routines.map((routine) => routine.name));
  let number = routines.length + 1;
  while (usedNames.has(formatName(number))) number += 1;
  return formatName(number);
}

/** Returns `routines` with `routine` under a unique name, in place of any that has its id. */
export function addRoutine(routines, routine) {
  return putRecord(routines, {
    ...routine,
    name: getUniqueName(routine.name, routines, routine.id),
  });
}

/** Returns `routines` with `draft` inserted, or replacing the routine that has its id. */
export function saveRoutine(routines, draft, timestamp) {
  const savedRoutine = findRecord(routines, draft.id);
  return addRoutine(routines, {
    id: draft.id,
    name: draft.name,
    blocks: draft.blocks.map(normalizeBlock),
    createdAt: savedRoutine?.createdAt ?? getNewestTimestamp(routines, timestamp),
    updatedAt: timestamp,
    lastUsedAt: savedRoutine?.lastUsedAt ?? null,
  });
}

export function markRoutineUsed(routines, routineId, timestamp) {
  const lastUsedAt = getNewestTimestamp(routines, timestamp);
  return routines.map((routine) =>
    routine.id === routineId ? { ...routine, lastUsedAt } : routine,
  );
}

export function createRoutinePlan({ id, name, blocks }) {
  return { sourceId: id, name, icon: ROUTINE_ICON, blocks };
}
