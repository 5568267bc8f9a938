import { TV_SAFE_MARGIN } from "../../constants/spacing";
import { MAX_FONT_SCALE } from "../../constants/typography";

/** Physical pixels per dp, on every device. Yoga rounds frames to physical pixels. */
export const PIXEL_RATIO = 3;

const { horizontal, vertical } = TV_SAFE_MARGIN;
const INSETS = {
  overscan: { top: vertical, right: horizontal, bottom: vertical, left: horizontal },
  buttonBarBelow: { top: 24, right: 0, bottom: 48, left: 0 },
  buttonBarBeside: { top: 24, right: 48, bottom: 0, left: 0 },
  notchAbove: { top: 47, right: 0, bottom: 34, left: 0 },
  notchBeside: { top: 0, right: 47, bottom: 21, left: 47 },
  tablet: { top: 24, right: 0, bottom: 20, left: 0 },
};

/** Lengths are in dp. `minDialSize` is the smallest acceptable diameter of the Player's dial. */
// prettier-ignore
export const DEVICES = [
  { name: "tv",                 isTV: true,  width: 960,  height: 540,  insets: INSETS.overscan,        fontScale: 1,              minDialSize: 420 },
  { name: "smallPortrait",      isTV: false, width: 360,  height: 640,  insets: INSETS.buttonBarBelow,  fontScale: 1,              minDialSize: 180 },
  { name: "tallPortrait",       isTV: false, width: 360,  height: 780,  insets: INSETS.buttonBarBelow,  fontScale: 1,              minDialSize: 290 },
  { name: "notchPortrait",      isTV: false, width: 390,  height: 844,  insets: INSETS.notchAbove,      fontScale: 1,              minDialSize: 320 },
  { name: "notchLandscape",     isTV: false, width: 844,  height: 390,  insets: INSETS.notchBeside,     fontScale: 1,              minDialSize: 300 },
  { name: "largeTextPortrait",  isTV: false, width: 360,  height: 640,  insets: INSETS.buttonBarBelow,  fontScale: MAX_FONT_SCALE, minDialSize: 150 },
  { name: "largeTextLandscape", isTV: false, width: 640,  height: 360,  insets: INSETS.buttonBarBeside, fontScale: MAX_FONT_SCALE, minDialSize: 230 },
  { name: "tabletPortrait",     isTV: false, width: 820,  height: 1180, insets: INSETS.tablet,          fontScale: 1,              minDialSize: 490 },
  { name: "tabletLandscape",    isTV: false, width: 1180, height: 820,  insets: INSETS.tablet,          fontScale: 1,              minDialSize: 480 },
];
