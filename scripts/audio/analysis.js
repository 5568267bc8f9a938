/* Measures the pitch and the rhythm of mono Float32Array samples. */
const { SAMPLE_RATE } = require("./signal");

// Each semitone from C4 to C8.
const SEMITONES_HZ = Array.from({ length: 49 }, (_, index) => 261.63 * 2 ** (index / 12));

// A long frame resolves semitones, and a short frame resolves onsets.
const PITCH_FRAMING = { frameMs: 100, hopMs: 25 };
const ONSET_FRAMING = { frameMs: 20, hopMs: 10 };
const MIN_ONSET_INTERVAL_MS = 40;
const MIN_RELATIVE_ONSET_FLUX = 0.25;

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the magnitude of `frame` at `frequencyHz` (Goertzel). */
function measureMagnitude(frame, frequencyHz) {
  const coefficient = 2 * Math.cos((2 * Math.PI * frequencyHz) / SAMPLE_RATE);
  let state1 = 0;
  let state2 = 0;
  for (const sample of frame) {
    const state = sample + coefficient * state1 - state2;
    state2 = state1;
    state1 = state;
  }
  return Math.sqrt(Math.abs(state1 ** 2 + state2 ** 2 - coefficient * state1 * state2));
}

/** Returns the magnitude at each of SEMITONES_HZ for each Hann-windowed frame. */
function computeSpectrogram(samples, { frameMs, hopMs }) {
  const frameLength = (frameMs * SAMPLE_RATE) / 1000;
  const hopLength = (hopMs * SAMPLE_RATE) / 1000;
  const hannWindow = Float32Array.from(
    { length: frameLength },
    (_, index) => Math.sin((Math.PI * index) / frameLength) ** 2,
  );
  const spectra = [];
  for (let start = 0; start + frameLength <= samples.length; start += hopLength) {
    const frame = hannWindow.map((gain, index) => gain * samples[start + index]);
    spectra.push(SEMITONES_HZ.map((frequencyHz) => measureMagnitude(frame, frequencyHz)));
  }
  return spectra;
}

/** Returns the fraction of the energy at each of SEMITONES_HZ. */
function measurePitchProfile(samples) {
  const spectra = computeSpectrogram(samples, PITCH_FRAMING);
  const energies = SEMITONES_HZ.map((_, index) =>
    sumValues(spectra.map((spectrum) => spectrum[index] ** 2)),
  );
  const totalEnergy = sumValues(energies);
  return energies.map((energy) => energy / totalEnergy);
}

/** Returns the fraction of energy that two pitch profiles share: 0 for none, 1 if they are equal. */
function getPitchOverlap(firstProfile, secondProfile) {
  return sumValues(firstProfile.map((fraction, index) => Math.min(fraction, secondProfile[index])));
}

/** Returns the start of each note, in ms after the first: the peaks of the spectral flux. */
function detectOnsetsMs(samples) {
  const spectra = computeSpectrogram(samples, ONSET_FRAMING);
  const fluxes = spectra
    .slice(1)
    .map((spectrum, frameIndex) =>
      sumValues(
        spectrum.map((magnitude, index) => Math.max(0, magnitude - spectra[frameIndex][index])),
      ),
    );
  const minFlux = Math.max(...fluxes) * MIN_RELATIVE_ONSET_FLUX;
  const radius = MIN_ONSET_INTERVAL_MS / ONSET_FRAMING.hopMs;
  const onsetIndexes = [...fluxes.keys()].filter((index) => {
    const nearbyFluxes = fluxes.slice(Math.max(0, index - radius), index + radius + 1);
    return fluxes[index] >= Math.max(minFlux, ...nearbyFluxes);
  });
  return onsetIndexes.map((index) => (index - onsetIndexes[0]) * ONSET_FRAMING.hopMs);
}

/** Returns the largest offset between corresponding onsets, or Infinity if their counts differ. */
function getRhythmDistanceMs(firstOnsetsMs, secondOnsetsMs) {
  if (firstOnsetsMs.length !== secondOnsetsMs.length) return Infinity;
  return Math.max(
    ...firstOnsetsMs.map((onsetMs, index) => Math.abs(onsetMs - secondOnsetsMs[index])),
  );
}

module.exports = { detectOnsetsMs, getPitchOverlap, getRhythmDistanceMs, measurePitchProfile };
