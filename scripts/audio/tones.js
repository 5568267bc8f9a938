const { TONES } = require("./scores");
const { createRandom, mixInto, normalizeLevel, padOneShot, renderSignal } = require("./signal");

const NOTE_HZ = {
  E4: 329.63,
  F4: 349.23,
  G4: 392,
  A4: 440,
  B4: 493.88,
  C5: 523.25,
  D5: 587.33,
  E5: 659.26,
  F5: 698.46,
  G5: 783.99,
  A5: 880,
  B5: 987.77,
  C6: 1046.5,
  D6: 1174.66,
  E6: 1318.51,
  G6: 1567.98,
  A6: 1760,
  D7: 2349.32,
};

function parseNote(text) {
  const [name, startSec, durationSec] = text.split(" ");
  return {
    frequencyHz: NOTE_HZ[name],
    startSec: Number(startSec),
    durationSec: Number(durationSec),
  };
}

function renderTone({ instrument, score, rmsDb, endSec }) {
  const notes = score.split(", ").map(parseNote);
  const durationSec = Math.max(...notes.map((note) => note.startSec + note.durationSec));
  const random = createRandom(1000);
  const samples = renderSignal(durationSec, () => 0);
  for (const note of notes) mixInto(samples, instrument(note, random), note.startSec);
  return padOneShot(normalizeLevel(samples, rmsDb, endSec), endSec);
}

/** Returns every tone as { toneId, samples, endMs }. */
function renderTones() {
  return TONES.map((tone) => ({ toneId: tone.toneId, ...renderTone(tone) }));
}

module.exports = { renderTones };
