// Yoga holds lengths as 32-bit floats, so a box can be this much narrower than its own text.
const WIDTH_TOLERANCE = 0.01;

// A line can end after a space or a dash. A no-break space is not among these.
const BREAK_CHARACTER = /[ \n\-–—]/;

/** Splits `characters` into the runs that stay on one line. Each ends with its break character. */
function splitIntoWords(characters) {
  const words = [[]];
  for (const measured of characters) {
    words.at(-1).push(measured);
    if (BREAK_CHARACTER.test(measured.character)) words.push([]);
  }
  return words;
}

/** Returns the width of `characters` without trailing white space, which may hang past a line. */
function getWidth(characters) {
  const endIndex = characters.findLastIndex(({ character }) => character.trim() !== "") + 1;
  return characters.slice(0, endIndex).reduce((sum, { width }) => sum + width, 0);
}

function getText(characters) {
  return characters
    .map(({ character }) => character)
    .join("")
    .trim();
}

/**
 * Breaks `paragraph` into lines of at most `maxWidth`, ignoring its `maxLineCount`. `brokenWords`
 * holds { text, width } of each word that is wider than a line, and so breaks between characters.
 */
export function wrapParagraph({ characters }, maxWidth) {
  const isTooWide = (run) => getWidth(run) > maxWidth + WIDTH_TOLERANCE;
  const words = splitIntoWords(characters);
  const lines = [[]];

  function append(run) {
    if (lines.at(-1).length > 0 && isTooWide([...lines.at(-1), ...run])) lines.push([]);
    lines.at(-1).push(...run);
    if (run.at(-1)?.character === "\n") lines.push([]);
  }

  for (const word of words) {
    if (isTooWide(word)) word.forEach((measured) => append([measured]));
    else append(word);
  }

  return {
    lineCount: lines.length,
    width: Math.max(...lines.map(getWidth)),
    brokenWords: words
      .filter(isTooWide)
      .map((word) => ({ text: getText(word), width: getWidth(word) })),
  };
}
