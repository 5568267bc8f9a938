/** The word picker's columns. Each word is a key under "nameWords" in the locale. */
// prettier-ignore
const WORDS_BY_COLUMN = {
  adjective: [
    "quick", "steady", "strong", "easy", "daily", "mighty", "fierce", "gentle", "ultimate", "power",
    "morning", "evening", "monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday",
  ],
  focus: [
    "core", "fullBody", "legs", "arms", "upperBody", "lowerBody", "glutes", "abs", "back", "cardio",
    "boxing", "mobility", "chair", "kettlebell", "dumbbell",
  ],
  type: [
    "circuit", "flow", "session", "builder", "workout", "intervals", "challenge", "express", "drill",
    "finisher", "blast", "burner", "stretch", "ladder", "ride", "run", "amrap", "emom", "tabata",
  ],
};

/** Each column starts with null, for no word. With no word at all, a routine keeps its name. */
export const NAME_COLUMNS = Object.entries(WORDS_BY_COLUMN).map(([id, words]) => ({
  id,
  words: [null, ...words],
}));

export const NO_WORD_INDEXES = NAME_COLUMNS.map(() => 0);

/** Returns the words that `wordIndexes`, one index per column, select. */
export function listWords(wordIndexes) {
  return NAME_COLUMNS.map(({ words }, index) => words[wordIndexes[index]]).filter(Boolean);
}

/** Returns the index `offset` words from `wordIndex`, wrapping at both ends of `words`. */
export function offsetWordIndex(words, wordIndex, offset) {
  return (((wordIndex + offset) % words.length) + words.length) % words.length;
}
