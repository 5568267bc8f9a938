export const FONT_ASSETS = {
  "Barlow-Medium": require("../assets/fonts/Barlow_500Medium.ttf"),
  "Barlow-Bold": require("../assets/fonts/Barlow_700Bold.ttf"),
  "BarlowCondensed-Bold": require("../assets/fonts/BarlowCondensed_700Bold.ttf"),
};

export const MAX_FONT_SCALE = 2;

// Barlow's ascent plus descent. Android clips glyphs in a shorter line.
export const LINE_HEIGHT_RATIO = 1.2;

const REGULAR = { fontFamily: "Barlow-Medium" };
const BOLD = { fontFamily: "Barlow-Bold" };
const OVERLINE = { ...BOLD, letterSpacing: 1.2, textTransform: "uppercase" };
const NUMERAL = { fontFamily: "BarlowCondensed-Bold", fontVariant: ["tabular-nums"] };

/** Each variant's font and size. Text that is large or in a fixed slot grows only by `maxScale`. */
export const TEXT_VARIANTS = {
  overline: { font: OVERLINE, tv: 14, phone: 12 },
  caption: { font: REGULAR, tv: 15, phone: 14 },
  captionBold: { font: BOLD, tv: 14, phone: 14 },
  tabLabel: { font: BOLD, tv: 14, phone: 12, maxScale: 1 },
  exerciseList: { font: REGULAR, tv: 14, phone: 14 },
  calendar: { font: BOLD, tv: 14, phone: 13, maxScale: 1.1 },
  legend: { font: REGULAR, tv: 15, phone: 14, maxScale: 1 },
  toastTitle: { font: BOLD, tv: 17, phone: 15, maxScale: 1 },
  toastMessage: { font: REGULAR, tv: 17, phone: 13, maxScale: 1 },
  body: { font: REGULAR, tv: 18, phone: 16, lineHeightRatio: 1.35 },
  bodyBold: { font: BOLD, tv: 16, phone: 15 },
  label: { font: BOLD, tv: 18, phone: 17 },
  heading: { font: BOLD, tv: 23, phone: 20, maxScale: 1.7 },
  title: { font: BOLD, tv: 30, phone: 26, maxScale: 1.3 },
  display: { font: BOLD, tv: 42, phone: 30, maxScale: 1.3 },
  compactTitle: { font: BOLD, tv: 23, phone: 20, maxScale: 1.3 },
  wheelWord: { font: REGULAR, tv: 15, tablet: 17, phone: 14, maxScale: 1.3 },
  chosenWheelWord: { font: BOLD, tv: 23, tablet: 20, phone: 15, maxScale: 1.2 },
  statLabel: { font: OVERLINE, tv: 14, phone: 12, maxScale: 1 },
  playerLabel: { font: BOLD, tv: 20, phone: 17, maxScale: 1 },
  exerciseName: { font: BOLD, tv: 46, phone: 34, maxScale: 1.2 },
  followingName: { font: BOLD, tv: 22, phone: 18, maxScale: 1.1 },
  advice: { font: REGULAR, tv: 18, phone: 14, maxScale: 1.1 },
  numeralStatCompact: { font: NUMERAL, tv: 38, phone: 26, maxScale: 1 },
  numeralXs: { font: NUMERAL, tv: 22, phone: 21, maxScale: 1 },
  numeralStat: { font: NUMERAL, tv: 54, tablet: 42, phone: 34, maxScale: 1 },
  numeralTotal: { font: NUMERAL, tv: 112, tablet: 96, portrait: 72, landscape: 60, maxScale: 1 },
  numeralSm: { font: NUMERAL, tv: 28, phone: 26, maxScale: 1 },
  numeralMd: { font: NUMERAL, tv: 36, phone: 32, maxScale: 1 },
  numeralLg: { font: NUMERAL, tv: 64, phone: 40, maxScale: 1 },
  numeralXl: { font: NUMERAL, tv: 136, tablet: 110, phone: 72, maxScale: 1 },
};
