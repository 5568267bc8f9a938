/* Each instrument takes a note, { frequencyHz, durationSec }, and a seeded `random`. */
const {
  applyEnvelope,
  fadeEdges,
  filterBand,
  mixInto,
  renderNoise,
  renderPartials,
  renderSignal,
} = require("./signal");

const STRIKE_ATTACK_SEC = 0.0005;

// The vibration modes of a metal body, as [ratio, gain, decaySec, beatHz].
const BELL_MODES = [
  [1, 1, 0.5, 1.3],
  [2.76, 0.45, 0.25, 2.9],
  [5.4, 0.18, 0.1, 4.3],
  [8.93, 0.06, 0.05, 6.1],
];
const GONG_MODES = [
  [1, 0.8, 1.1, 2.6],
  [1.58, 0.15, 0.3, 3.3],
  [2.39, 1, 0.75, 4.7],
  [3.16, 0.2, 0.22, 5.9],
  [4.13, 0.7, 0.45, 7.1],
  [5.27, 0.2, 0.15, 8.3],
  [6.18, 0.45, 0.26, 9.7],
  [8.51, 0.28, 0.14, 12.1],
  [11.07, 0.16, 0.07, 15.3],
];

/** Returns the contact noise of a hammer: a burst around `centerHz`. */
function renderStrikeNoise(centerHz, decaySec, random) {
  const noise = filterBand(renderNoise(decaySec * 8, random), centerHz, 0.6);
  return applyEnvelope(noise, (timeSec) => Math.exp(-timeSec / decaySec));
}

/**
 * Returns struck metal. Each mode is a loud partial that decays fast, and a quiet pair that rings
 * on. The pair is `beatHz` apart, as in any bell that is not perfectly round, so its level beats.
 */
function renderModes({ frequencyHz, durationSec }, modes) {
  const partials = modes.flatMap(([ratio, gain, decaySec, beatHz]) => [
    [ratio, gain * 0.75, decaySec / 5],
    [ratio, gain * 0.18, decaySec],
    [ratio + beatHz / frequencyHz, gain * 0.07, decaySec],
  ]);
  return renderPartials({ frequencyHz, partials, durationSec, attackSec: STRIKE_ATTACK_SEC });
}

/** Returns a mallet note, whose overtones decay faster than its fundamental. */
function renderMallet({ frequencyHz, durationSec }) {
  const partials = [
    [1, 1, durationSec * 0.6],
    [2, 0.3, durationSec * 0.35],
    [4, 0.1, 0.03],
  ];
  return renderPartials({ frequencyHz, partials, durationSec });
}

/** Returns a nearly pure note with a slow attack. */
function renderSoftNote({ frequencyHz, durationSec }) {
  const partials = [
    [1, 1, durationSec],
    [2, 0.15, durationSec / 2],
  ];
  return renderPartials({ frequencyHz, partials, durationSec, attackSec: 0.05 });
}

/** Returns an electronic beep: the first three harmonics of a square wave, at a constant level. */
function renderBeep({ frequencyHz, durationSec }) {
  const samples = renderSignal(durationSec, (timeSec) => {
    const phase = 2 * Math.PI * frequencyHz * timeSec;
    return Math.sin(phase) + Math.sin(3 * phase) / 3 + Math.sin(5 * phase) / 5;
  });
  return fadeEdges(samples, 0.005, 0.015);
}

/** Returns a small hand bell. */
function renderBell(note, random) {
  const samples = renderModes(note, BELL_MODES);
  mixInto(samples, renderStrikeNoise(5000, 0.002, random), 0, 0.5);
  return samples;
}

/** Returns a ring-side gong: a steel dish under a metal hammer. */
function renderGong(note, random) {
  const samples = renderModes(note, GONG_MODES);
  mixInto(samples, renderStrikeNoise(4000, 0.006, random), 0, 2.5);
  return samples;
}

/** Returns two hardwood blocks struck together. */
function renderKnock({ frequencyHz, durationSec }, random) {
  const partials = [
    [0.43, 0.4, 0.014],
    [1, 1, 0.018],
    [1.67, 0.8, 0.012],
    [2.61, 0.5, 0.008],
    [3.9, 0.3, 0.005],
  ];
  const attackSec = STRIKE_ATTACK_SEC;
  const samples = renderPartials({ frequencyHz, partials, durationSec, attackSec });
  mixInto(samples, renderStrikeNoise(2200, 0.006, random), 0, 2.5);
  // Saturation lowers the crest factor. Without it the peak limit leaves so short a sound quiet.
  return samples.map(Math.tanh);
}

module.exports = { renderBeep, renderBell, renderGong, renderKnock, renderMallet, renderSoftNote };
