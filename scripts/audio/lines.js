const exercises = require("../../assets/data/exercises.json");
const { exercises: exerciseNames } = require("../../i18n/locales/en.json");

const ROUND_COUNT = 50;
const MAX_NUMBER = 100;

// Speech rates relative to the voice's own. The cues that share a 5 s phase with the countdown are
// the fastest. The lines for stretches are slow, and so is a word that is unclear at NORMAL_RATE.
const SLOWEST_RATE = 0.78;
const SLOW_RATE = 0.85;
const NORMAL_RATE = 0.92;
const FAST_RATE = 1.05;
const FASTEST_RATE = 1.3;

const LONG_NAME_LENGTH = 16;

const UNIT_WORDS = `one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS_WORDS = ["twenty", "thirty", "forty", "fifty", "sixty", "seventy", "eighty", "ninety"];

const ENCOURAGEMENT_TEXTS = [
  "Keep it going.",
  "You're doing great.",
  "Halfway there.",
  "Stay strong.",
  "Keep pushing.",
  "Looking good.",
  "Don't stop now.",
  "You can do this.",
  "Hold that pace.",
  "Stay with it.",
  "Good work, keep breathing.",
  "Make it count.",
  "Give it all you have.",
  "Finish strong.",
];

const CALM_TEXTS = [
  "Breathe slowly.",
  "Relax into the stretch.",
  "Take a deep breath.",
  "Let your shoulders relax.",
  "Nice and easy.",
  "Let the tension go.",
];

/** Festival's syllables, as ((phones) stress), for the words that its lexicon gets wrong. */
const PRONUNCIATIONS = {
  triceps: "((t r ay) 1) ((s eh p s) 0)",
  burpees: "((b er) 1) ((p iy z) 0)",
  superman: "((s uw) 1) ((p er) 0) ((m ae n) 0)",
};

/**
 * Pronunciations for one clip only. The lexicon's are clear within a sentence, but the recogniser
 * mistakes them in these short clips.
 */
const PRONUNCIATIONS_BY_CLIP_ID = {
  // Doubling the final "t" lengthens it.
  set: { set: "((s eh t t) 1)" },
  minute: { minute: "((m ih) 1) ((n ih t t) 0)" },
  "number-6": { six: "((s ih k) 1) ((s) 0)" },
  "number-86": { eighty: "((ey) 1) ((t iy) 1)" },
  "number-88": { eighty: "((ey) 1) ((t iy) 1)" },
};

function createLine(clipId, text, rate = NORMAL_RATE) {
  const pronunciations = { ...PRONUNCIATIONS, ...PRONUNCIATIONS_BY_CLIP_ID[clipId] };
  return { clipId, text, rate, pronunciations };
}

/** Returns `number`, from 1 to 100, in the words that the recogniser's dictionary has. */
function spellNumber(number) {
  if (number === 100) return "one hundred";
  if (number < 20) return UNIT_WORDS[number - 1];
  const tensWord = TENS_WORDS[Math.floor(number / 10) - 2];
  return number % 10 === 0 ? tensWord : `${tensWord} ${UNIT_WORDS[(number % 10) - 1]}`;
}

function createExerciseLine({ id, voiceClip }) {
  const name = exerciseNames[id];
  const rate = name.length >= LONG_NAME_LENGTH ? FAST_RATE : NORMAL_RATE;
  return createLine(voiceClip, `${name.replaceAll("-", " ")}.`, rate);
}

function createNumberLine(number) {
  const rate = number === 6 ? SLOW_RATE : NORMAL_RATE;
  return createLine(`number-${number}`, `${spellNumber(number)},`, rate);
}

function createRoundLine(round) {
  const rate = round > 10 ? FAST_RATE : NORMAL_RATE;
  return createLine(`round-${round}`, `Round ${spellNumber(round)}.`, rate);
}

/** Every voice clip, as { clipId, text, rate, pronunciations }. */
const LINES = [
  createLine("count-3", "Three."),
  createLine("count-2", "Two."),
  createLine("count-1", "One."),
  createLine("get-ready", "Get ready."),
  createLine("first-up", "First up,"),
  createLine("next-up", "Next up,"),
  createLine("rest", "Rest."),
  createLine("recovery", "Recovery."),
  createLine("switch-sides", "Switch sides."),
  createLine("switch", "Switch.", FASTEST_RATE),
  createLine("left-side", "Left side."),
  createLine("right-side", "Right side."),
  createLine("set", "Set,"),
  createLine("last-set", "Last set."),
  createLine("seconds", "Seconds."),
  createLine("minute", "Minute."),
  createLine("minutes", "Minutes."),
  createLine("halfway", "Halfway."),
  createLine("press-done", "Press done when you finish."),
  createLine("press-round-done", "Press done after each round."),
  createLine("block-circuit", "Circuit."),
  createLine("block-sets", "Sets.", SLOWEST_RATE),
  createLine("block-emom", "Every minute on the minute."),
  createLine("block-interval", "Start on each tone."),
  createLine("block-amrap", "As many rounds as you can."),
  createLine("block-for-time", "For time. As fast as you can."),
  createLine("last-round", "Last round."),
  createLine("one-minute-left", "One minute left."),
  createLine("ten-seconds", "Ten seconds."),
  createLine("finish", "Workout complete. Well done."),
  createLine("sample", "This is your coach."),
  ...ENCOURAGEMENT_TEXTS.map((text, index) => createLine(`encouragement-${index + 1}`, text)),
  ...CALM_TEXTS.map((text, index) => createLine(`calm-${index + 1}`, text, SLOW_RATE)),
  ...Array.from({ length: ROUND_COUNT }, (_, index) => createRoundLine(index + 1)),
  ...Array.from({ length: MAX_NUMBER }, (_, index) => createNumberLine(index + 1)),
  ...exercises.map(createExerciseLine),
];

module.exports = { LINES };
