/* `columns` is the word picker's list of word lists; `wordIndexes` holds one index per column. */

export function joinWords(columns, wordIndexes) {
  return columns.map((words, columnIndex) => words[wordIndexes[columnIndex]]).join(" ");
}

/** Returns the word indexes that spell `name`, or null when the picker did not produce it. */
export function findWordIndexes(columns, name) {
  let remainder = `${name} `;
  const wordIndexes = [];
  for (const words of columns) {
    const wordIndex = words.findIndex((word) => remainder.startsWith(`${word} `));
    if (wordIndex === -1) return null;
    wordIndexes.push(wordIndex);
    remainder = remainder.slice(words[wordIndex].length + 1);
  }
  return wordIndexes;
}

/** Returns the index `offset` words from `wordIndex`, wrapping at both ends of `words`. */
export function offsetWordIndex(words, wordIndex, offset) {
  return (wordIndex + offset + words.length) % words.length;
}
