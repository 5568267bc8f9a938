import * as fc from "fast-check";
import timings from "../assets/audio/timings.json";
import { createHistory, createRoutines } from "../dev/sampleData";
import { START_TIME_MS } from "./support/AppDriver";
import { expect, test } from "./support/test";

const SEEDS = (process.env.RANDOM_INPUT_SEEDS ?? "1,2,3,4,5,6").split(",").map(Number);
const STEP_COUNT = 500;
const DIRECTIONS = ["left", "right", "up", "down"];
const DELETE_BUTTON_LABELS = ["Delete", "Delete all", "Clear history"];

test.use({ contextOptions: { reducedMotion: "reduce" } });
test.describe.configure({ timeout: 300_000 });

const createStepArbitrary = (weight, action, values) => ({
  weight,
  arbitrary: fc.record({ action: fc.constant(action), value: fc.constantFrom(...values) }),
});

const stepArbitrary = fc.oneof(
  createStepArbitrary(50, "press", DIRECTIONS),
  createStepArbitrary(22, "press", ["ok"]),
  createStepArbitrary(5, "pressTwice", ["ok", "ok", "playPause"]),
  createStepArbitrary(1, "restart", [true, false]),
  createStepArbitrary(9, "press", ["back"]),
  createStepArbitrary(2, "press", ["playPause"]),
  createStepArbitrary(7, "hold", [...DIRECTIONS, "ok", "ok"]),
  createStepArbitrary(4, "wait", [0.3, 2, 11]),
  createStepArbitrary(2, "stall", [5, 200, 4000]),
  createStepArbitrary(2, "background", [1, 60]),
  createStepArbitrary(1, "setStorageFailing", [true, false]),
  createStepArbitrary(1, "setAudioFailing", [true, false]),
);

const ACTIONS = {
  press: (app, keyName) => app.press(keyName),
  hold: (app, keyName) => app.hold(keyName, () => app.advance(1)),
  wait: (app, durationSec) => app.advance(durationSec),
  stall: (app, durationSec) => app.page.clock.fastForward(durationSec * 1000),
  setStorageFailing: (app, isFailing) => app.setStorageFailing(isFailing),

  async setAudioFailing({ page }, isFailing) {
    await page.unrouteAll();
    if (isFailing) await page.route(/\.(mp3|wav)/, (route) => route.fulfill({ body: "not audio" }));
  },

  async pressTwice(app, keyName) {
    await app.press(keyName);
    await app.advance(0.2);
    await app.pressRapidly(keyName);
  },

  /** Relaunches the app, after it went to the background if `hasLeft`, and otherwise as after a crash. */
  async restart(app, hasLeft) {
    await app.setStorageFailing(false);
    await app.page.evaluate(() => window.roundcallServices.userData.synchronize());
    if (hasLeft) await app.setAppVisible(false);
    expect(findOverlappingClips(await app.getPlays("voice"))).toEqual([]);
    await app.page.clock.resume();
    await app.restart();
    await app.freezeClock();
  },

  async background(app, durationSec) {
    await app.setAppVisible(false);
    await app.page.clock.fastForward(durationSec * 1000);
    await app.setAppVisible(true);
  },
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

/** Returns the voice clips that began while the previous clip was still speaking. */
function findOverlappingClips(plays) {
  return plays.filter((play, index) => {
    const previous = plays[index - 1];
    return (
      previous &&
      play.atMs <
        Math.min(previous.pausedAtMs ?? Infinity, previous.atMs + timings.speechEndMs[previous.id])
    );
  });
}

for (const seed of SEEDS) {
  test(`${STEP_COUNT} random inputs with seed ${seed} break no invariant`, async ({
    app,
    page,
  }) => {
    const routines = createRoutines([0, 4, 99][seed % 3]);
    await app.open({
      hasFakeClock: true,
      data: {
        routines,
        history: createHistory(routines.length, START_TIME_MS),
        settings: { bgTrack: "beat" },
      },
    });
    await app.freezeClock();
    let focus = await app.waitForValidFocus();
    let state = await page.evaluate(readAppState);

    for (const [index, { action, value }] of fc
      .sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true })
      .entries()) {
      await test.step(`${index}: ${action} ${value} on "${focus.label}"`, async () => {
        const keptIds =
          value === "ok" && DELETE_BUTTON_LABELS.includes(focus.label)
            ? []
            : getRecordIds(state.data);

        await ACTIONS[action](app, value);

        focus = await app.waitForValidFocus(() => app.advance(0.02));
        state = await page.evaluate(readAppState);
        expect(state.text).not.toMatch(/(^|\s)-\d|NaN|undefined|Something went wrong/);
        expect(getRecordIds(state.data)).toEqual(expect.arrayContaining(keptIds));
      });
    }

    await ACTIONS.restart(app, true);
    expect((await page.evaluate(readAppState)).data).toEqual(state.data);
  });
}
