// An upper bound on the mean advance of a line of Barlow Bold, as a fraction of the font size.
const CHARACTER_WIDTH_RATIO = 0.56;

/** Returns the length of the longer line when `text` is broken at its best space. */
function getTwoLineLength(text) {
  const lengths = [...text.matchAll(/ /g)].map(({ index }) =>
    Math.max(index, text.length - index - 1),
  );
  return Math.min(text.length, ...lengths);
}

/** Returns the largest font size up to `maxSize` at which `text` fits `width` in 1 or 2 lines. */
export function fitFontSize(text, { width, maxSize, lineCount = 1 }) {
  const characterCount = lineCount === 1 ? text.length : getTwoLineLength(text);
  return Math.min(maxSize, width / (characterCount * CHARACTER_WIDTH_RATIO));
}
