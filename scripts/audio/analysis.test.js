import {
  detectOnsetsMs,
  getPitchOverlap,
  getRhythmDistanceMs,
  measurePitchProfile,
} from "./analysis";
import { renderBeep, renderMallet } from "./instruments";
import { mixInto, renderSignal } from "./signal";

function renderNotes(instrument, frequencyHz, startsSec) {
  const samples = renderSignal(1, () => 0);
  for (const startSec of startsSec) {
    mixInto(samples, instrument({ frequencyHz, durationSec: 0.15 }), startSec);
  }
  return samples;
}

test("one pitch overlaps itself on another instrument and in another rhythm", () => {
  const malletProfile = measurePitchProfile(renderNotes(renderMallet, 440, [0.1]));
  const beepProfile = measurePitchProfile(renderNotes(renderBeep, 440, [0.1, 0.4]));

  expect(getPitchOverlap(malletProfile, beepProfile)).toBeGreaterThan(0.8);
});

test("pitches a whole tone apart do not overlap", () => {
  const lowProfile = measurePitchProfile(renderNotes(renderMallet, 440, [0.1]));
  const highProfile = measurePitchProfile(renderNotes(renderMallet, 493.88, [0.1]));

  expect(getPitchOverlap(lowProfile, highProfile)).toBeLessThan(0.05);
});

test("detects the start of each note, relative to the first", () => {
  expect(detectOnsetsMs(renderNotes(renderBeep, 880, [0.1, 0.3, 0.65]))).toEqual([0, 200, 550]);
});

test("the distance of two rhythms is their largest onset offset", () => {
  expect(getRhythmDistanceMs([0, 100, 200], [0, 130, 210])).toBe(30);
});

test("rhythms with different note counts are infinitely distant", () => {
  expect(getRhythmDistanceMs([0], [0, 100])).toBe(Infinity);
});
