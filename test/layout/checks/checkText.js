import { formatLength, TOLERANCE } from "../geometry";
import { wrapParagraph } from "../wrapParagraph";

/** Text is shown whole: not truncated, not broken within a word, and not taller than its box. */
export function checkText({ paragraph, textFrame }) {
  if (!paragraph?.text) return [];
  const { lineCount, brokenWords } = wrapParagraph(paragraph, textFrame.width);
  const boxWidth = formatLength(textFrame.width);

  if (lineCount > paragraph.maxLineCount) {
    const textWidth = formatLength(wrapParagraph(paragraph, Infinity).width);
    return [
      `is truncated: ${textWidth} of text needs ${lineCount} lines of ${boxWidth}, and numberOfLines is ${paragraph.maxLineCount}`,
    ];
  }

  const faults = brokenWords.map(
    ({ text, width }) =>
      `breaks the word "${text}", which is ${formatLength(width)} wide, in a line of ${boxWidth}`,
  );
  const textHeight = lineCount * paragraph.lineHeight;
  if (textHeight > textFrame.height + TOLERANCE) {
    faults.push(
      `has ${formatLength(textHeight)} of text in a box ${formatLength(textFrame.height)} high`,
    );
  }
  return faults;
}
