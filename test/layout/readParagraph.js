import { StyleSheet } from "react-native";
import { getLineHeight, measureCharacters } from "./fonts";

const DEFAULT_FONT_SIZE = 14;

const TEXT_TRANSFORMS = {
  none: (text) => text,
  uppercase: (text) => text.toUpperCase(),
  lowercase: (text) => text.toLowerCase(),
  capitalize: (text) => text.replace(/(?<=^|\s)\S/g, (letter) => letter.toUpperCase()),
};

/** Returns { text, style } for each string in `element`. A nested Text inherits its parent's style. */
function readSpans(element, parentStyle) {
  const style = { ...parentStyle, ...StyleSheet.flatten(element.props.style) };
  return (element.children ?? []).flatMap((child) =>
    typeof child === "string"
      ? { text: TEXT_TRANSFORMS[style.textTransform ?? "none"](child), style }
      : readSpans(child, style),
  );
}

function getFontMultiplier({ allowFontScaling = true, maxFontSizeMultiplier }, fontScale) {
  return allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
}

function scaleFont({ fontSize = DEFAULT_FONT_SIZE, lineHeight, ...style }, multiplier) {
  return {
    ...style,
    fontSize: fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
}

/** Returns the measured characters of the Text `element`, at the system's `fontScale`. */
export function readParagraph(element, fontScale) {
  const multiplier = getFontMultiplier(element.props, fontScale);
  const spans = readSpans(element, {}).map(({ text, style }) => ({
    text,
    style: scaleFont(style, multiplier),
  }));

  return {
    text: spans.map(({ text }) => text).join(""),
    characters: spans.flatMap(({ text, style }) => measureCharacters(text, style)),
    lineHeight: Math.max(0, ...spans.map(({ style }) => getLineHeight(style))),
    maxLineCount: element.props.numberOfLines || Infinity,
  };
}
