import fs from "node:fs";
import path from "node:path";
import {
  BACKGROUND_SOURCES,
  KEEP_ALIVE_SOURCE,
  TONE_SOURCES,
  VOICE_SOURCES,
} from "../../assets/audio/sources";
import timings from "../../assets/audio/timings.json";
import exercises from "../../assets/data/exercises.json";
import { readWav } from "./audioFiles";
import { LINES } from "./lines";
import { TONES } from "./scores";

// The countdown takes the last 3 s of the shortest phase, 5 s.
const MIN_ANNOUNCEMENT_MS = 2000;

function getAssetPath(source) {
  return path.join(__dirname, "../..", source);
}

test("the committed clips and their timings match the lines", () => {
  const clipIds = LINES.map(({ clipId }) => clipId).sort();

  expect(Object.keys(VOICE_SOURCES).sort()).toEqual(clipIds);
  expect(Object.keys(timings.speechEndMs).sort()).toEqual(clipIds);
});

test("the committed tones and their timings match the scores", () => {
  const toneIds = TONES.map(({ toneId }) => toneId).sort();

  expect(Object.keys(TONE_SOURCES).sort()).toEqual(toneIds);
  expect(Object.keys(timings.toneEndMs).sort()).toEqual(toneIds);
});

test.each(["work", "soft-work", "soft-rest", "boxing-start", "boxing-end"])(
  "the longest exercise name fits between %s and the countdown of a 5 s phase",
  (toneId) => {
    const longestNameMs = Math.max(
      ...exercises.map(({ voiceClip }) => timings.speechEndMs[voiceClip]),
    );

    expect(timings.toneEndMs[toneId] + longestNameMs).toBeLessThanOrEqual(MIN_ANNOUNCEMENT_MS);
  },
);

test("all audio is at most 10 MB", () => {
  const sources = [VOICE_SOURCES, TONE_SOURCES, BACKGROUND_SOURCES].flatMap(Object.values);
  const sizes = [...sources, KEEP_ALIVE_SOURCE].map(
    (source) => fs.statSync(getAssetPath(source)).size,
  );

  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(10_000_000);
});

test.each(Object.entries(BACKGROUND_SOURCES))(
  "the %s loop has no step at its seam",
  (track, source) => {
    const samples = readWav(getAssetPath(source));
    const stepSum = samples.reduce(
      (sum, sample, index) => sum + Math.abs(sample - samples.at(index - 1)),
      0,
    );

    expect(Math.abs(samples[0] - samples.at(-1))).toBeLessThan((3 * stepSum) / samples.length);
  },
);
