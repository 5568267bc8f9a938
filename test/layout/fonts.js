import fs from "node:fs";
import path from "node:path";
import Ionicons from "@expo/vector-icons/Ionicons";
import { parse as parseFont } from "opentype.js";
import { FONT_ASSETS } from "../../constants/typography";

// test/assetTransformer.js resolves each font asset to its path from the repository root.
const FONT_PATHS = { ...FONT_ASSETS, ...Ionicons.font };
const ROOT_DIRECTORY = path.join(__dirname, "../..");

const fontsByFamily = new Map();

function getFont(fontFamily) {
  if (!(fontFamily in FONT_PATHS)) {
    const families = Object.keys(FONT_PATHS).join(", ");
    throw new RangeError(`fontFamily must be one of ${families}, received ${fontFamily}`);
  }
  if (!fontsByFamily.has(fontFamily)) {
    const bytes = fs.readFileSync(path.resolve(ROOT_DIRECTORY, FONT_PATHS[fontFamily]));
    fontsByFamily.set(fontFamily, parseFont(bytes));
  }
  return fontsByFamily.get(fontFamily);
}

function getGlyphs(font, text, fontVariant) {
  const substitutions = fontVariant.includes("tabular-nums")
    ? font.substitution.getSingle("tnum")
    : [];
  return [...text].map((character) => {
    const index = font.charToGlyphIndex(character);
    return font.glyphs.get(substitutions.find(({ sub }) => sub === index)?.by ?? index);
  });
}

/** Returns { character, width } for each character of `text`, with kerning and letter spacing. */
export function measureCharacters(
  text,
  { fontFamily, fontSize, fontVariant = [], letterSpacing = 0 },
) {
  const font = getFont(fontFamily);
  const glyphs = getGlyphs(font, text, fontVariant);

  return [...text].map((character, index) => {
    const [glyph, nextGlyph] = [glyphs[index], glyphs[index + 1]];
    const advance = glyph.advanceWidth + (nextGlyph ? font.getKerningValue(glyph, nextGlyph) : 0);
    return { character, width: (advance * fontSize) / font.unitsPerEm + letterSpacing };
  });
}

export function getLineHeight({ fontFamily, fontSize, lineHeight }) {
  const { ascender, descender, unitsPerEm } = getFont(fontFamily);
  return lineHeight ?? ((ascender - descender) * fontSize) / unitsPerEm;
}
