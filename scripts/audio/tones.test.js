import path from "node:path";
import timings from "../../assets/audio/timings.json";
import {
  detectOnsetsMs,
  getPitchOverlap,
  getRhythmDistanceMs,
  measurePitchProfile,
} from "./analysis";
import { AUDIO_DIRECTORY, readWav } from "./audioFiles";
import { measureRms, SAMPLE_RATE } from "./signal";

const TONE_IDS = Object.keys(timings.toneEndMs);
const KINDS = ["get-ready", "work", "rest", "recovery", "complete"];
const SET_PREFIXES = ["", "bell-", "beeps-"];
const SETS = SET_PREFIXES.map((prefix) => KINDS.map((kind) => `${prefix}${kind}`));

function readTone(toneId) {
  return readWav(path.join(AUDIO_DIRECTORY, "tones", `${toneId}.wav`));
}

function listPairs(toneIds) {
  return toneIds.flatMap((firstId, index) =>
    toneIds.slice(index + 1).map((secondId) => [firstId, secondId]),
  );
}

function measureLevelDb(toneId, startMs, endMs) {
  const samplesPerMs = SAMPLE_RATE / 1000;
  const samples = readTone(toneId).subarray(startMs * samplesPerMs, endMs * samplesPerMs);
  return 20 * Math.log10(measureRms(samples));
}

const pitchProfiles = {};
const onsetsMs = {};

beforeAll(() => {
  for (const toneId of TONE_IDS) {
    const samples = readTone(toneId);
    pitchProfiles[toneId] = measurePitchProfile(samples);
    onsetsMs[toneId] = detectOnsetsMs(samples);
  }
});

describe.each([...SETS, ["soft-work", "soft-rest"]].flatMap(listPairs))(
  "%s and %s",
  (firstId, secondId) => {
    test("differ in pitch", () => {
      expect(getPitchOverlap(pitchProfiles[firstId], pitchProfiles[secondId])).toBeLessThan(0.5);
    });

    test("differ in rhythm", () => {
      expect(getRhythmDistanceMs(onsetsMs[firstId], onsetsMs[secondId])).toBeGreaterThan(60);
    });
  },
);

test.each(TONE_IDS.filter((toneId) => toneId !== "done"))(
  "done differs in pitch from %s",
  (toneId) => {
    expect(getPitchOverlap(pitchProfiles.done, pitchProfiles[toneId])).toBeLessThan(0.2);
  },
);

test.each([
  ["boxing-start", [0]],
  ["boxing-end", [0, 140, 280]],
  ["clapper", [0, 170, 340]],
  ["beep", [0]],
])("%s has onsets at %j ms", (toneId, expectedOnsetsMs) => {
  expect(onsetsMs[toneId]).toEqual(expectedOnsetsMs);
});

test.each(["work", "rest"])("soft-%s is at least 5 dB below the standard tone", (kind) => {
  expect(measureLevelDb(`soft-${kind}`, 0, 425)).toBeLessThan(measureLevelDb(kind, 0, 425) - 5);
});

test.each(KINDS)("speech may start at the same time after %s in every set", (kind) => {
  const endsMs = SET_PREFIXES.map((prefix) => timings.toneEndMs[`${prefix}${kind}`]);

  expect(Math.max(...endsMs) - Math.min(...endsMs)).toBeLessThanOrEqual(10);
});

test.each(["boxing-start", "boxing-end"])("%s still rings 1 s after its toneEndMs", (toneId) => {
  const startMs = timings.toneEndMs[toneId] + 1000;

  expect(measureLevelDb(toneId, startMs, startMs + 300)).toBeGreaterThan(-50);
});

describe.each(TONE_IDS)("%s", (toneId) => {
  test("is silent for its first 25 ms", () => {
    expect(measureLevelDb(toneId, 0, 25)).toBe(-Infinity);
  });

  test("is padded to at least 1 s", () => {
    expect(readTone(toneId).length).toBeGreaterThanOrEqual(SAMPLE_RATE);
  });

  test("is below -28 dBFS when speech may start", () => {
    const endMs = timings.toneEndMs[toneId];

    expect(measureLevelDb(toneId, endMs, endMs + 300)).toBeLessThan(-28);
  });
});
