/* Signal processing on mono Float32Array samples in the range -1 to 1. */

const SAMPLE_RATE = 32000;
const PEAK_LIMIT_DB = -1.5;

// Android fades in the first 20 ms of a sound, and can play a prepared sound under 1 s as silence.
const LEAD_IN_SEC = 0.025;
const MIN_ONE_SHOT_SEC = 1.05;

function toSampleCount(durationSec) {
  return Math.round(durationSec * SAMPLE_RATE);
}

function toGain(levelDb) {
  return 10 ** (levelDb / 20);
}

/** Returns `durationSec` of samples, each the value of `getSample(timeSec)`. */
function renderSignal(durationSec, getSample) {
  const length = toSampleCount(durationSec);
  return Float32Array.from({ length }, (_, index) => getSample(index / SAMPLE_RATE));
}

/** Returns a seeded generator of numbers from 0 to 1 (Park-Miller). */
function createRandom(seed) {
  let state = seed;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

function renderNoise(durationSec, random) {
  return renderSignal(durationSec, () => random() * 2 - 1);
}

/** Returns a struck sound: the sum of `partials`, each a decaying [ratio, gain, decaySec] sine. */
function renderPartials({ frequencyHz, partials, durationSec, attackSec = 0.004 }) {
  const samples = renderSignal(durationSec, (timeSec) =>
    partials.reduce((sum, [ratio, gain, decaySec]) => {
      const amplitude = gain * Math.exp(-timeSec / decaySec);
      return sum + amplitude * Math.sin(2 * Math.PI * frequencyHz * ratio * timeSec);
    }, 0),
  );
  return fadeEdges(samples, attackSec, durationSec / 3);
}

function applyEnvelope(samples, getGain) {
  return samples.map((sample, index) => sample * getGain(index / SAMPLE_RATE));
}

function fadeEdges(samples, fadeInSec, fadeOutSec) {
  const durationSec = getDurationSec(samples);
  return applyEnvelope(samples, (timeSec) =>
    Math.min(1, timeSec / fadeInSec, (durationSec - timeSec) / fadeOutSec),
  );
}

/** Adds `samples` to `target` in place. Samples past its end wrap to its start, as a loop does. */
function mixInto(target, samples, startSec, gain = 1) {
  const startIndex = toSampleCount(startSec);
  samples.forEach((sample, index) => {
    target[(startIndex + index) % target.length] += sample * gain;
  });
}

/**
 * Returns `samples` through a biquad band-pass filter. The input is treated as a loop: a first pass
 * settles the filter state, so the output is continuous from its last sample to its first.
 */
function filterBand(samples, centerHz, quality) {
  const omega = (2 * Math.PI * centerHz) / SAMPLE_RATE;
  const alpha = Math.sin(omega) / (2 * quality);
  const feedback = 2 * Math.cos(omega);
  let [input1, input2, output1, output2] = [0, 0, 0, 0];

  function filterSample(input) {
    const output =
      (alpha * (input - input2) + feedback * output1 - (1 - alpha) * output2) / (1 + alpha);
    input2 = input1;
    input1 = input;
    output2 = output1;
    output1 = output;
    return output;
  }

  samples.forEach(filterSample);
  return samples.map(filterSample);
}

function getDurationSec(samples) {
  return samples.length / SAMPLE_RATE;
}

function measureRms(samples) {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
}

/**
 * Returns `samples` scaled to an RMS of `rmsDb` up to `endSec`, or lower where the peak would pass
 * the limit.
 */
function normalizeLevel(samples, rmsDb, endSec = getDurationSec(samples)) {
  const rms = measureRms(samples.subarray(0, toSampleCount(endSec)));
  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  const gain = Math.min(toGain(rmsDb) / rms, toGain(PEAK_LIMIT_DB) / peak);
  return samples.map((sample) => sample * gain);
}

/**
 * Returns { samples, endMs }: the sound with its lead-in and padding, and the offset in it of
 * `endSec`. A sound that decays quietly has an `endSec` before its last sample.
 */
function padOneShot(sound, endSec = getDurationSec(sound)) {
  const paddedSec = Math.max(MIN_ONE_SHOT_SEC, LEAD_IN_SEC + getDurationSec(sound) + 0.1);
  const samples = new Float32Array(toSampleCount(paddedSec));
  mixInto(samples, sound, LEAD_IN_SEC);
  return { samples, endMs: Math.ceil((LEAD_IN_SEC + endSec) * 1000) };
}

module.exports = {
  SAMPLE_RATE,
  applyEnvelope,
  createRandom,
  fadeEdges,
  filterBand,
  measureRms,
  mixInto,
  normalizeLevel,
  padOneShot,
  renderNoise,
  renderPartials,
  renderSignal,
};
