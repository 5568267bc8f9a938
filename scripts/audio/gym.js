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

const LOOP_SEC = 48;
const GYM_RMS_DB = -23;
const CLANK_COUNT = 26;
const SPEAKER_PITCHES_HZ = [105, 120, 140, 185, 215];
const ECHO_COUNT = 90;
const REVERB_SEC = 1.1;

function getRandomBetween(min, max, random) {
  return min + (max - min) * random();
}

function renderSilence() {
  return renderSignal(LOOP_SEC, () => 0);
}

function renderVentilation(random) {
  return filterBand(filterBand(renderNoise(LOOP_SEC, random), 170, 0.5), 420, 0.3);
}

/** Returns two runners on treadmills, each with a whole number of steps in the loop. */
function renderTreadmills(random) {
  const loop = renderSilence();
  for (const [stepCount, centerHz, gain] of [
    [128, 150, 1],
    [94, 230, 0.5],
  ]) {
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
      const noise = filterBand(renderNoise(0.16, random), centerHz, 1.4);
      const step = applyEnvelope(noise, (timeSec) => Math.exp(-timeSec / 0.035));
      const startSec = (stepIndex * LOOP_SEC) / stepCount + getRandomBetween(0, 0.015, random);
      mixInto(
        loop,
        fadeEdges(step, 0.004, 0.03),
        startSec,
        gain * getRandomBetween(0.7, 1, random),
      );
    }
  }
  return loop;
}

/** Returns weight plates: an inharmonic strike, then a weaker rebound. */
function renderClanks(random) {
  const loop = renderSilence();
  for (let clankIndex = 0; clankIndex < CLANK_COUNT; clankIndex += 1) {
    const partials = [1, 1.59, 2.32, 2.97, 4.11, 5.43, 6.8].map((ratio) => [
      ratio * getRandomBetween(0.96, 1.04, random),
      getRandomBetween(0.4, 1, random) / Math.sqrt(ratio),
      getRandomBetween(0.02, 0.08, random),
    ]);
    const frequencyHz = getRandomBetween(330, 820, random);
    const clank = renderPartials({ frequencyHz, partials, durationSec: 0.45 });
    const startSec = ((clankIndex + random()) * LOOP_SEC) / CLANK_COUNT;
    const gain = getRandomBetween(0.3, 1, random);
    mixInto(loop, clank, startSec, gain);
    mixInto(loop, clank, startSec + getRandomBetween(0.06, 0.13, random), gain * 0.4);
  }
  return loop;
}

/** Returns a vowel: a sawtooth with a pitch glide, and breath noise, through two formants. */
function renderSyllable(pitchHz, random) {
  const durationSec = getRandomBetween(0.12, 0.26, random);
  const glide = getRandomBetween(-0.5, 0.4, random);
  const source = renderSignal(durationSec, (timeSec) => {
    const cycleCount = pitchHz * timeSec * (1 + glide * timeSec);
    return (cycleCount % 1) - 0.5 + (random() - 0.5);
  });
  const vowel = filterBand(source, getRandomBetween(350, 750, random), 4);
  mixInto(vowel, filterBand(source, getRandomBetween(950, 1900, random), 6), 0, 0.6);
  return fadeEdges(vowel, durationSec / 3, durationSec / 2);
}

/** Returns distant talk without words. */
function renderMurmur(random) {
  const loop = renderSilence();
  for (const pitchHz of SPEAKER_PITCHES_HZ) {
    let startSec = random();
    while (startSec < LOOP_SEC) {
      const syllable = renderSyllable(pitchHz * getRandomBetween(0.88, 1.15, random), random);
      mixInto(loop, syllable, startSec, getRandomBetween(0.4, 1, random));
      const isPhraseEnd = random() < 0.12;
      startSec += isPhraseEnd
        ? getRandomBetween(0.6, 2.4, random)
        : getRandomBetween(0.14, 0.26, random);
    }
  }
  return loop;
}

/** Returns `loop` with decaying echoes, which wrap around the loop point. */
function addReverb(loop, random) {
  const output = loop.slice();
  for (let echoIndex = 0; echoIndex < ECHO_COUNT; echoIndex += 1) {
    const delaySec = getRandomBetween(0.015, REVERB_SEC, random);
    const polarity = random() < 0.5 ? -1 : 1;
    mixInto(output, loop, delaySec, polarity * 0.4 * Math.exp((-4.5 * delaySec) / REVERB_SEC));
  }
  return output;
}

/** Returns a loop of ventilation, treadmills, weight plates and distant talk in a large room. */
function renderGym() {
  const random = createRandom(48);
  const sources = renderSilence();
  mixInto(sources, normalizeLevel(renderTreadmills(random), -30), 0);
  mixInto(sources, normalizeLevel(renderClanks(random), -35), 0);
  mixInto(sources, normalizeLevel(renderMurmur(random), -32), 0);
  const room = addReverb(sources, random);
  mixInto(room, normalizeLevel(renderVentilation(random), -29), 0);
  return normalizeLevel(room, GYM_RMS_DB);
}

module.exports = { renderGym };
