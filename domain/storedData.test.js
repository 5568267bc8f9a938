import * as fc from "fast-check";
import { createHistory, createRoutine } from "../dev/sampleData";
import { DEFAULT_SETTINGS } from "./settings";
import { parseHistory, parsePresets, parseRoutines, parseSettings } from "./storedData";

const routine = createRoutine(0, { exerciseIds: ["squats", "plank"] });

test("replaces only the settings that are invalid", () => {
  const settings = parseSettings({
    voiceVol: "loud",
    effectsVol: 250,
    bgTrack: "beat",
    getReadySec: 7,
  });

  expect(settings).toEqual({ ...DEFAULT_SETTINGS, effectsVol: 100, bgTrack: "beat" });
});

test("clamps and rounds preset values", () => {
  const { tabata } = parsePresets({
    tabata: { current: { workSec: 9000, restSec: 12, rounds: -4 } },
  });

  expect(tabata.current).toEqual({
    workSec: 600,
    restSec: 10,
    rounds: 1,
    recoverySec: 0,
    setsPerRound: 1,
  });
});

test("keeps the valid routines around invalid records", () => {
  const records = [null, 7, { ...routine, id: "nameless", name: 3 }, routine, routine];

  expect(parseRoutines(records)).toEqual([routine]);
});

test("drops unknown exercise ids from a routine", () => {
  expect(parseRoutines([{ ...routine, exerciseIds: ["unknown", "plank"] }])).toMatchObject([
    { exerciseIds: ["plank"], values: { setsPerRound: 1 } },
  ]);
});

test("opens a routine that has no per-exercise times", () => {
  expect(parseRoutines([{ ...routine, workSecByExerciseId: undefined }])).toEqual([routine]);
});

test("drops a history entry without a date", () => {
  const [first, second] = createHistory(2, Date.now());

  expect(parseHistory([{ ...first, startedAt: "soon" }, second])).toEqual([second]);
});

test.each([parseSettings, parsePresets, parseRoutines, parseHistory])(
  "%p returns stable data for any JSON value",
  (parse) => {
    const property = fc.property(fc.jsonValue(), (value) => {
      expect(parse(parse(value))).toEqual(parse(value));
    });
    fc.assert(property, { seed: 1 });
  },
);
