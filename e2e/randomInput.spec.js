import * as fc from "fast-check";
import { createHistory, createRoutines } from "../dev/sampleData";
import { SAMPLE_TIME_MS } from "../test/states/data";
import { DEVICES } from "./support/devices";
import { RANDOM_ACTIONS } from "./support/randomActions";
import { expect, test } from "./support/test";

const SEEDS = (process.env.RANDOM_INPUT_SEEDS ?? "1,2,3").split(",").map(Number);
const STEP_COUNT = 400;
const DIRECTIONS = ["left", "right", "up", "down"];
const TARGET_NUMBERS = Array.from({ length: 60 }, (_, number) => number);
const DELETE_BUTTON_LABELS = ["Delete", "Delete all", "Clear history"];

test.use({ contextOptions: { reducedMotion: "reduce" } });
test.describe.configure({ timeout: 300_000 });

const createStep = (weight, action, values) => ({
  weight,
  arbitrary: fc.record({ action: fc.constant(action), value: fc.constantFrom(...values) }),
});

const SHARED_STEPS = [
  createStep(9, "press", ["back"]),
  createStep(4, "wait", [0.3, 2, 11]),
  createStep(2, "stall", [5, 200, 4000]),
  createStep(2, "background", [1, 60]),
  createStep(1, "restart", [true, false]),
  createStep(1, "setStorageFailing", [true, false]),
  createStep(1, "setAudioFailing", [true, false]),
];

const STEPS_BY_DEVICE = {
  tv720: [
    createStep(48, "press", DIRECTIONS),
    createStep(18, "press", ["ok"]),
    createStep(2, "press", ["playPause"]),
    createStep(5, "pressTwice", ["ok", "ok", "playPause"]),
    createStep(7, "hold", [...DIRECTIONS, "ok", "ok"]),
  ],
  portrait: [createStep(50, "tap", TARGET_NUMBERS), createStep(30, "tapTwice", TARGET_NUMBERS)],
};

/** Runs in the page. */
function readAppState() {
  const { userData } = window.roundcallServices;
  const names = ["settings", "presets", "routines", "history"];
  return {
    text: document.body.innerText,
    data: Object.fromEntries(names.map((name) => [name, userData[name].getValue()])),
  };
}

function getRecordIds({ routines, history }) {
  return [...routines, ...history].map((record) => record.id);
}

async function runRandomInput(app, stepArbitrary, seed) {
  const routines = createRoutines([0, 4, 99][seed % 3]);
  const history = createHistory(routines.length, SAMPLE_TIME_MS);
  await app.open({
    hasFakeClock: true,
    data: { routines, history, settings: { bgTrack: "beat" } },
  });
  await app.freezeClock();
  let state = await app.page.evaluate(readAppState);

  const steps = fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true });
  for (const [index, { action, value }] of steps.entries()) {
    await test.step(`${index}: ${action} ${value}`, async () => {
      const label = await RANDOM_ACTIONS[action](app, value);

      const isConfirmed = DELETE_BUTTON_LABELS.includes(label) && /for good/.test(state.text);
      const expectedIds = isConfirmed ? [] : getRecordIds(state.data);
      await (app.isTV ? app.waitForValidFocus(() => app.advance(0.02)) : app.advance(0.02));
      state = await app.page.evaluate(readAppState);
      expect(state.text).not.toMatch(/(^|\s)-\d|NaN|undefined|Something went wrong/);
      expect(getRecordIds(state.data)).toEqual(expect.arrayContaining(expectedIds));
    });
  }

  await RANDOM_ACTIONS.restart(app, true);
  expect((await app.page.evaluate(readAppState)).data).toEqual(state.data);
}

for (const [deviceName, steps] of Object.entries(STEPS_BY_DEVICE)) {
  test.describe(deviceName, () => {
    test.use(DEVICES[deviceName]);

    for (const seed of SEEDS) {
      test(`${STEP_COUNT} random inputs with seed ${seed} break no invariant`, async ({ app }) => {
        await runRandomInput(app, fc.oneof(...steps, ...SHARED_STEPS), seed);
      });
    }
  });
}
