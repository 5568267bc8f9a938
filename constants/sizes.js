/* Sizes are in design units: dp on a phone, and 1/960 of the width on a TV. */

export const TV_DESIGN_SIZE = { width: 960, height: 540 };

export const FOCUS_OUTLINE = { width: 3, offset: 3 };

/** A touch that moves less than this many pixels is a tap. */
export const DRAG_THRESHOLD = 10;

export const ICON_SIZES = { xs: 14, sm: 18, md: 22, lg: 30, xl: 40 };

export const TILE_SIZES = { sm: 36, md: 40, lg: 56, xl: 72 };

export const TIMELINE_HEIGHTS = { sm: 5, md: 10, lg: 16, xl: 28 };

export const SIZES = {
  hairline: 1,
  border: 2,
  dot: 12,
  badge: 26,
  stepMarker: { tv: 24, phone: 26 },
  markerWidth: 6,
  markerHeight: 28,
  touchTarget: 48,
  tvControl: 44,
  tvTab: 36,
  tvOptionHeight: 32,
  hintRow: 24,
  logo: 34,
  rowHeight: { tv: 56, tablet: 72, portrait: 64, landscape: 56 },
  maxRowHeight: 76,
  startButtonHeight: 54,
  itemRowHeight: { tv: 50, tablet: 72, phone: 64 },
  settingsRowHeight: 46,
  settingsValueWidth: 44,
  sliderTrack: 8,
  sliderThumb: 22,
  stepperValueWidth: { sm: 48, md: 72, lg: { tv: 320, tablet: 260, phone: 170 } },
  narrowLandscapeWidth: 720,
  sheetWidth: 720,
  overviewSideWidth: { tv: 300, landscape: "38%" },
  blockRowHeight: { tv: 58, phone: 68 },
  blockTotalWidth: { tv: 78, phone: 60 },
  formatCardHeight: 310,
  choiceCardMinWidth: 230,
  combinedCardWidth: 320,
  nameColumnWidth: 230,
  nameHeight: { tv: 52, phone: 74 },
  listColumnMinWidth: 300,
  workoutPanelWidth: 330,
  workoutCardHeight: 106,
  pictogramTile: 52,
  itemPictogram: {
    tv: { width: 36, height: 30 },
    tablet: { width: 52, height: 44 },
    phone: { width: 36, height: 30 },
  },
  rowPictogram: { width: 46, height: 38 },
  tilePictogram: { tv: { width: 112, height: 84 }, phone: { width: 84, height: 62 } },
  sidePanelWidth: 270,
  aboutTermWidth: 130,
  calendarPanelWidth: { tv: 344, landscape: "42%" },
  maxResultsHeight: 170,
  calendarDay: 30,
  weekRowWidth: 240,
  celebrationWidth: { tv: 300, landscape: "30%" },
  celebrationFigureMinHeight: 110,
  promptVolumeTitleWidth: 98,
  sidePanelOffset: 100,
  legendWidth: 320,
  dialogWidth: 460,
  toastWidth: 520,

  tallScreenHeight: { portrait: 720, landscape: 500 },
  presetCardHeight: 166,
  presetColumnMinWidth: { portrait: 110, landscape: 220 },
  routineCardWidth: 216,
  dragHandleWidth: 40,
  routineCardHeight: 134,
  newRoutineCardWidth: 134,
  exerciseTileHeight: { tv: 146, phone: 134 },
  exerciseColumnMinWidth: 118,
  wordWheel: { width: 200, rowHeight: 34 },

  playerButton: { portrait: { side: 56, middle: 72 }, landscape: { side: 48, middle: 48 } },
  playerRing: 424,
  playerBarHeight: { tv: 56, phone: 50 },
  playerFeaturedMinHeight: 96,
};
