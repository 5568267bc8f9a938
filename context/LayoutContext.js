import { createContext, useContext, useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { TV_DESIGN_SIZE } from "../constants/sizes";
import { MAX_FONT_SCALE } from "../constants/typography";
import { clamp } from "../utils/clamp";
import { useServices } from "./ServicesContext";

// A tablet shows the phone layout enlarged until its shorter side is this many design units.
const TABLET_SHORT_SIDE = { portrait: 620, landscape: 520 };
const MIN_TABLET_SHORT_SIDE = 600;
const MAX_TABLET_SCALE = 2;

const LARGE_TEXT_SCALE = 1.25;

const LayoutContext = createContext(null);

function createLayout(isTV, windowWidth, windowHeight, fontScale) {
  const shortSide = Math.min(windowWidth, windowHeight);
  const isTablet = !isTV && shortSide >= MIN_TABLET_SHORT_SIDE;
  const isPortrait = !isTV && windowHeight > windowWidth;
  const orientation = isPortrait ? "portrait" : "landscape";
  const scale = isTV
    ? Math.min(windowWidth / TV_DESIGN_SIZE.width, windowHeight / TV_DESIGN_SIZE.height)
    : clamp(shortSide / TABLET_SHORT_SIDE[orientation], 1, MAX_TABLET_SCALE);
  const textScale = isTV ? 1 : clamp(fontScale, 1, MAX_FONT_SCALE);
  const variantNames = isTV ? ["tv"] : [...(isTablet ? ["tablet"] : []), orientation, "phone"];

  return {
    isTV,
    isPortrait,
    isTablet,
    isPhoneLandscape: !isTV && !isPortrait,
    /** Multiplies design units into pixels. */
    scale,
    /** The factor by which the system's text size enlarges text. */
    fontScale: textScale,
    /** Text is so large that decorative views are omitted. */
    hasLargeText: textScale > LARGE_TEXT_SCALE,
    width: windowWidth / scale,
    height: windowHeight / scale,
    /** Returns how many columns of at least `minWidth`, at the current text size, fill the window. */
    getColumnCount: (minWidth) =>
      Math.max(1, Math.floor(windowWidth / scale / (minWidth * textScale))),
    /** Picks the most specific of { tv, tablet, portrait, landscape, phone } that `options` has. */
    select: (options) => options[variantNames.find((name) => name in options)],
  };
}

export function LayoutProvider({ children }) {
  const { isTV, getFontScale } = useServices();
  // A change of the system's text size also changes the window dimensions, and so renders this.
  const { width, height } = useWindowDimensions();
  const fontScale = getFontScale();
  const layout = useMemo(
    () => createLayout(isTV, width, height, fontScale),
    [isTV, width, height, fontScale],
  );
  return <LayoutContext value={layout}>{children}</LayoutContext>;
}

export function useLayout() {
  return useContext(LayoutContext);
}
