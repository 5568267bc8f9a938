const {
  renderBeep,
  renderBell,
  renderGong,
  renderKnock,
  renderMallet,
  renderSoftNote,
} = require("./instruments");

/*
 * A tone is { instrument, rmsDb, score, endSec }, and a note of its score is
 * "name startSec durationSec". Speech may start at `endSec`, which defaults to the end of the last
 * note. A phase tone ends by 0.4 s and a gong by 0.62 s, so any exercise name fits in a 5 s phase.
 * Within a set, the tones differ in both pitch and rhythm.
 */

const MALLET_TONES = {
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

const BELL_TONES = {
  // Two equal strikes.
  "bell-get-ready": { rmsDb: -18, endSec: 0.4, score: "A5 0 1.2, A5 0.2 1.2" },
  // Three fast strikes, rising.
  "bell-work": { rmsDb: -17, endSec: 0.4, score: "C6 0 1.2, E6 0.08 1.2, G6 0.16 1.2" },
  // Two quick strikes, falling.
  "bell-rest": { rmsDb: -18, endSec: 0.4, score: "G5 0 1.2, C5 0.11 1.2" },
  // One low strike.
  "bell-recovery": { rmsDb: -18, endSec: 0.4, score: "G4 0 1.4" },
  // A slow peal into an octave.
  "bell-complete": {
    rmsDb: -19,
    endSec: 1.28,
    score: "D5 0 1.5, G5 0.22 1.5, B5 0.44 1.5, D5 0.8 1.5, D6 0.8 1.5",
  },
};

const BEEP_TONES = {
  // Two equal beeps.
  "beeps-get-ready": { rmsDb: -19, score: "G5 0 0.14, G5 0.26 0.14" },
  // One long, high beep, as at the start of a race.
  "beeps-work": { rmsDb: -17, score: "E6 0 0.4" },
  // A short beep falling to a long one.
  "beeps-rest": { rmsDb: -18, score: "E5 0 0.09, C5 0.13 0.27" },
  // Three low beeps.
  "beeps-recovery": { rmsDb: -18, score: "G4 0 0.1, G4 0.15 0.1, G4 0.3 0.1" },
  // Four short beeps rising to a long one.
  "beeps-complete": {
    rmsDb: -19,
    score: "A5 0 0.1, A5 0.16 0.1, A5 0.32 0.1, A5 0.48 0.1, D6 0.72 0.56",
  },
  // One pip of the countdown.
  beep: { rmsDb: -19, score: "B5 0 0.1" },
};

const SOFT_TONES = {
  // Two notes, rising.
  "soft-work": { rmsDb: -24, score: "C5 0 0.22, F5 0.16 0.24" },
  // One low note.
  "soft-rest": { rmsDb: -24, score: "F4 0 0.4" },
};

const GONG_TONES = {
  // One strike.
  "boxing-start": { rmsDb: -18, endSec: 0.6, score: "A5 0 2.8" },
  // Three quick strikes.
  "boxing-end": { rmsDb: -18, endSec: 0.62, score: "A5 0 2.8, A5 0.14 2.8, A5 0.28 2.8" },
};

const KNOCK_TONES = {
  // Three sharp knocks.
  clapper: { rmsDb: -18, score: "D6 0 0.12, D6 0.17 0.12, D6 0.34 0.12" },
};

function assignInstrument(instrument, tonesById) {
  return Object.entries(tonesById).map(([toneId, tone]) => ({ toneId, instrument, ...tone }));
}

/** Every tone, with its `toneId`. */
const TONES = [
  ...assignInstrument(renderMallet, MALLET_TONES),
  ...assignInstrument(renderBell, BELL_TONES),
  ...assignInstrument(renderBeep, BEEP_TONES),
  ...assignInstrument(renderSoftNote, SOFT_TONES),
  ...assignInstrument(renderGong, GONG_TONES),
  ...assignInstrument(renderKnock, KNOCK_TONES),
];

module.exports = { TONES };
