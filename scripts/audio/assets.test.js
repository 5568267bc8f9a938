import fs from "node:fs";
import path from "node:path";
import {
  BACKGROUND_SOURCES,
  KEEP_ALIVE_SOURCE,
  TONE_SOURCES,
  VOICE_SOURCES,
} from "../../assets/audio/sources";
import timings from "../../assets/audio/timings.json";
import { LINES } from "./lines";
import { SAMPLE_RATE } from "./signal";

const WAV_HEADER_BYTES = 44;

function readAsset(source) {
  return fs.readFileSync(path.join(__dirname, "../..", source));
}

function readWavSamples(source) {
  return new Int16Array(Uint8Array.from(readAsset(source).subarray(WAV_HEADER_BYTES)).buffer);
}

test("the committed clips and their timings match the lines", () => {
  const clipIds = LINES.map(({ clipId }) => clipId).sort();

  expect(Object.keys(VOICE_SOURCES).sort()).toEqual(clipIds);
  expect(Object.keys(timings.speechEndMs).sort()).toEqual(clipIds);
});

test("all audio is at most 10 MB", () => {
  const sources = [VOICE_SOURCES, TONE_SOURCES, BACKGROUND_SOURCES].flatMap(Object.values);
  const sizes = [...sources, KEEP_ALIVE_SOURCE].map((source) => readAsset(source).length);

  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(10_000_000);
});

test.each(Object.entries(TONE_SOURCES))(
  "the %s tone is padded to at least 1 s",
  (toneId, source) => {
    expect(readWavSamples(source).length).toBeGreaterThanOrEqual(SAMPLE_RATE);
  },
);

test.each(Object.entries(BACKGROUND_SOURCES))(
  "the %s loop has no step at its seam",
  (track, source) => {
    const samples = readWavSamples(source);
    const stepSum = samples.reduce(
      (sum, sample, index) => sum + Math.abs(sample - samples.at(index - 1)),
      0,
    );

    expect(Math.abs(samples[0] - samples.at(-1))).toBeLessThan((3 * stepSum) / samples.length);
  },
);
