const { mixInto, normalizeLevel, padOneShot, renderPartials, renderSignal } = require("./signal");

const NOTE_HZ = {
  E4: 329.63,
  G4: 392,
  A4: 440,
  B4: 493.88,
  C5: 523.25,
  D5: 587.33,
  E5: 659.26,
  G5: 783.99,
  C6: 1046.5,
  E6: 1318.51,
  A6: 1760,
  D7: 2349.32,
};

/*
 * A note is "name startSec durationSec". The tones differ in note count, contour and register.
 * A phase tone lasts at most 0.4 s, which leaves time for any exercise name in a 5 s phase.
 */
const TONES = {
  // Two equal notes.
  "get-ready": { rmsDb: -18, score: "D5 0 0.15, D5 0.2 0.2" },
  // Three fast notes, rising.
  work: { rmsDb: -16, score: "G5 0 0.12, C6 0.08 0.12, E6 0.16 0.24" },
  // A short note falling to a long one.
  rest: { rmsDb: -18, score: "E5 0 0.14, A4 0.11 0.29" },
  // One low, held fifth.
  recovery: { rmsDb: -17, score: "E4 0 0.4, B4 0 0.4" },
  // An arpeggio into a held chord.
  complete: {
    rmsDb: -18,
    score: "C5 0 0.25, E5 0.14 0.25, G5 0.28 0.25, C5 0.48 0.8, G5 0.48 0.8, C6 0.48 0.8",
  },
  // One soft tick.
  limit: { rmsDb: -24, score: "G4 0 0.11" },
  // Two very short notes above the register of every other tone.
  done: { rmsDb: -23, score: "A6 0 0.06, D7 0.05 0.11" },
};

function parseNote(text) {
  const [name, startSec, durationSec] = text.split(" ");
  return {
    frequencyHz: NOTE_HZ[name],
    startSec: Number(startSec),
    durationSec: Number(durationSec),
  };
}

/** Returns a mallet note, whose overtones decay faster than its fundamental. */
function renderNote({ frequencyHz, durationSec }) {
  const partials = [
    [1, 1, durationSec * 0.6],
    [2, 0.3, durationSec * 0.35],
    [4, 0.1, 0.03],
  ];
  return renderPartials({ frequencyHz, partials, durationSec });
}

function renderTone({ score, rmsDb }) {
  const notes = score.split(", ").map(parseNote);
  const endSec = Math.max(...notes.map((note) => note.startSec + note.durationSec));
  const samples = renderSignal(endSec, () => 0);
  for (const note of notes) mixInto(samples, renderNote(note), note.startSec);
  return padOneShot(normalizeLevel(samples, rmsDb));
}

/** Returns every tone as { toneId, samples, endMs }. */
function renderTones() {
  return Object.entries(TONES).map(([toneId, tone]) => ({ toneId, ...renderTone(tone) }));
}

module.exports = { renderTones };
