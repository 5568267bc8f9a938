export const FONT_ASSETS = {
  "Barlow-Medium": require("../assets/fonts/Barlow_500Medium.ttf"),
  "Barlow-Bold": require("../assets/fonts/Barlow_700Bold.ttf"),
  "BarlowCondensed-Bold": require("../assets/fonts/BarlowCondensed_700Bold.ttf"),
};

export const MAX_FONT_SCALE = 1.3;

// Barlow's ascent plus descent. Android clips glyphs in a shorter line.
export const LINE_HEIGHT_RATIO = 1.2;

const REGULAR = { fontFamily: "Barlow-Medium" };
const BOLD = { fontFamily: "Barlow-Bold" };
const OVERLINE = { ...BOLD, letterSpacing: 1.2, textTransform: "uppercase" };
const NUMERAL = { fontFamily: "BarlowCondensed-Bold", fontVariant: ["tabular-nums"] };

/** Each variant's font and size. `isFixed` text, large or in a fixed slot, ignores the font scale. */
export const TEXT_VARIANTS = {
  overline: { font: OVERLINE, tv: 14, phone: 12 },
  caption: { font: REGULAR, tv: 15, phone: 14 },
  captionBold: { font: BOLD, tv: 14, phone: 14 },
  tabLabel: { font: BOLD, tv: 14, phone: 12, isFixed: true },
  legend: { font: REGULAR, tv: 15, phone: 14, isFixed: true },
  toastTitle: { font: BOLD, tv: 17, phone: 15, isFixed: true },
  toastMessage: { font: REGULAR, tv: 17, phone: 13, isFixed: true },
  body: { font: REGULAR, tv: 18, phone: 16, lineHeightRatio: 1.35 },
  bodyBold: { font: BOLD, tv: 16, phone: 15 },
  label: { font: BOLD, tv: 18, phone: 17 },
  heading: { font: BOLD, tv: 23, phone: 20 },
  title: { font: BOLD, tv: 30, phone: 26, isFixed: true },
  display: { font: BOLD, tv: 42, phone: 30, isFixed: true },
  numeralSm: { font: NUMERAL, tv: 28, phone: 26, isFixed: true },
  numeralMd: { font: NUMERAL, tv: 36, phone: 32, isFixed: true },
  numeralLg: { font: NUMERAL, tv: 64, phone: 40, isFixed: true },
  numeralXl: { font: NUMERAL, tv: 136, phone: 72, isFixed: true },
};
