import { openState, STATES } from "../test/states";
import { expect, test } from "./support/test";

test.use({ contextOptions: { reducedMotion: "reduce" } });

const DIRECTIONS = ["right", "down", "left", "up"];

// routines.spec.js walks the row of 100, and storage.spec.js covers the error screen.
const EXCLUDED_STATES = ["home-full", "error"];
// Left and Right drive the workout in these; all but one differ only in what they display.
const REPEATED_STATE = /^player-(?!work|end|resume)/;

/** Identifies a control by the part of its label that its value does not change. */
function getControlName(label) {
  return /\w+ word$/.exec(label)?.[0] ?? label;
}

/** Returns the key presses from `start` to the nearest control that has an untried direction. */
function findUntriedPath(moves, start) {
  const paths = new Map([[start, []]]);
  for (const [name, path] of paths) {
    const untried = DIRECTIONS.find((direction) => !moves.get(name)?.[direction]);
    if (untried) return [...path, untried];
    for (const [direction, next] of Object.entries(moves.get(name))) {
      if (!paths.has(next)) paths.set(next, [...path, direction]);
    }
  }
  return null;
}

/** Tries every direction from every control it reaches, checking focus after each press. */
async function exploreDirections(app) {
  const moves = new Map();
  const seenNames = new Set();

  async function readControlName() {
    const focus = await app.waitForValidFocus();
    for (const label of focus.labels) seenNames.add(getControlName(label));
    return getControlName(focus.label);
  }

  let name = await readControlName();
  for (let path; (path = findUntriedPath(moves, name));) {
    await app.press(path[0]);
    const nextName = await readControlName();
    moves.set(name, { ...moves.get(name), [path[0]]: nextName });
    name = nextName;
  }
  return { seenNames: [...seenNames].sort(), reachedNames: [...moves.keys()].sort() };
}

for (const stateName of Object.keys(STATES)) {
  if (EXCLUDED_STATES.includes(stateName) || REPEATED_STATE.test(stateName)) continue;

  test(`${stateName}: the D-pad reaches every control`, async ({ app }) => {
    await openState(app, stateName);
    // The exercise list opens in move mode, where Up and Down would reorder it.
    if (stateName === "builder-item-pressed") await app.press("ok");

    const { seenNames, reachedNames } = await exploreDirections(app);

    expect(reachedNames).toEqual(seenNames);
  });

  test(`${stateName}: OK and then Back keep one control focused`, async ({ app }) => {
    await openState(app, stateName);

    for (const keyName of ["ok", "back", "down", "ok", "back", "right", "ok", "back", "back"]) {
      await app.press(keyName);

      expect(await app.waitForValidFocus()).toMatchObject({ fault: null });
    }
  });
}
