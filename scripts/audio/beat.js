const {
  applyEnvelope,
  createRandom,
  fadeEdges,
  filterBand,
  mixInto,
  normalizeLevel,
  renderNoise,
  renderPartials,
  renderSignal,
} = require("./signal");

const BEAT_SEC = 0.5;
const BEATS_PER_BAR = 4;
const BEAT_RMS_DB = -19;

// The root of each bar: A minor, F, C and G, two bars each.
const BAR_ROOTS_HZ = [110, 110, 87.31, 87.31, 130.81, 130.81, 98, 98];

// The pattern starts after a silence and ends in one, so a gap at the loop point cuts no sound.
const PATTERN_START_SEC = 0.02;

function renderKick() {
  const samples = renderSignal(0.22, (timeSec) => {
    const cycleCount = 55 * timeSec + 4.5 * (1 - Math.exp(-timeSec / 0.025));
    // Saturation adds the harmonics by which a television's small speakers convey the kick.
    return Math.tanh(2.2 * Math.sin(2 * Math.PI * cycleCount) * Math.exp(-timeSec / 0.07));
  });
  return fadeEdges(samples, 0.001, 0.06);
}

function renderNoiseHit({ centerHz, decaySec, random }) {
  const noise = filterBand(renderNoise(decaySec * 5, random), centerHz, 0.9);
  const samples = applyEnvelope(noise, (timeSec) => Math.exp(-timeSec / decaySec));
  return fadeEdges(samples, 0.001, decaySec);
}

function renderBassNote(frequencyHz) {
  const partials = [
    [1, 1, 0.2],
    [2, 0.6, 0.14],
    [3, 0.35, 0.09],
    [4, 0.2, 0.06],
    [6, 0.08, 0.04],
  ];
  return renderPartials({ frequencyHz, partials, durationSec: 0.2 });
}

/** Returns a loop at 120 BPM: a kick on each beat, a clap on 2 and 4, bass and hi-hat between. */
function renderBeat() {
  const random = createRandom(120);
  const beatCount = BAR_ROOTS_HZ.length * BEATS_PER_BAR;
  const loop = renderSignal(beatCount * BEAT_SEC, () => 0);
  const kick = renderKick();

  for (let beatIndex = 0; beatIndex < beatCount; beatIndex += 1) {
    const beatSec = PATTERN_START_SEC + beatIndex * BEAT_SEC;
    const offbeatSec = beatSec + BEAT_SEC / 2;
    const rootHz = BAR_ROOTS_HZ[Math.floor(beatIndex / BEATS_PER_BAR)];
    mixInto(loop, kick, beatSec, 0.8);
    mixInto(loop, renderBassNote(rootHz), offbeatSec, 0.35);
    mixInto(loop, renderNoiseHit({ centerHz: 8000, decaySec: 0.025, random }), offbeatSec, 0.35);
    if (beatIndex % 2 === 1) {
      mixInto(loop, renderNoiseHit({ centerHz: 1600, decaySec: 0.045, random }), beatSec, 1.1);
    }
  }
  return normalizeLevel(loop, BEAT_RMS_DB);
}

module.exports = { renderBeat };
