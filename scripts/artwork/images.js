const ARTWORK_DIRECTORY = "assets/artwork";
const PLAY_STORE_DIRECTORY = "fastlane/metadata/android/en-US/images";

// `groupId` names a group in source.svg; `viewBoxHeight` is the image's height in that file's units.
const ICON = { groupId: "mark", viewBoxHeight: 144, hasBackground: true };
const BANNER = { groupId: "logo", viewBoxHeight: 310, hasBackground: true };
// tvOS crops the edges of a focused icon, so the logo has a wider margin there.
const TVOS_ICON = { groupId: "logo", viewBoxHeight: 350, hasBackground: true };
const POSTER = { groupId: "poster", viewBoxHeight: 340, hasBackground: true };
// The 100-unit mark spans 50 dp of the 108 dp layer, inside Android's 66 dp safe zone.
const ADAPTIVE_LAYER = { groupId: "mark", viewBoxHeight: 216 };

function defineImage(path, width, height, layout) {
  return { path, width, height, ...layout };
}

function defineTvosImage(name, width, height, layout) {
  const path = `${ARTWORK_DIRECTORY}/tvos-${name}-${width}x${height}.png`;
  return defineImage(path, width, height, layout);
}

const IMAGES = [
  defineImage(`${ARTWORK_DIRECTORY}/icon.png`, 1024, 1024, ICON),
  defineImage(`${ARTWORK_DIRECTORY}/adaptive-icon-foreground.png`, 1024, 1024, ADAPTIVE_LAYER),
  defineImage(`${ARTWORK_DIRECTORY}/adaptive-icon-background.png`, 1024, 1024, {
    ...ICON,
    groupId: null,
  }),
  defineImage(`${ARTWORK_DIRECTORY}/adaptive-icon-monochrome.png`, 1024, 1024, {
    ...ADAPTIVE_LAYER,
    filterId: "monochrome",
  }),
  defineImage(`${ARTWORK_DIRECTORY}/splash.png`, 1024, 1024, {
    groupId: "mark",
    viewBoxHeight: 104,
  }),
  defineImage(`${ARTWORK_DIRECTORY}/android-tv-banner.png`, 320, 180, BANNER),
  defineImage(`${ARTWORK_DIRECTORY}/android-tv-icon.png`, 320, 320, ICON),
  defineTvosImage("icon", 400, 240, TVOS_ICON),
  defineTvosImage("icon", 800, 480, TVOS_ICON),
  defineTvosImage("icon", 1280, 768, TVOS_ICON),
  defineTvosImage("top-shelf", 1920, 720, POSTER),
  defineTvosImage("top-shelf", 3840, 1440, POSTER),
  defineTvosImage("top-shelf", 2320, 720, POSTER),
  defineTvosImage("top-shelf", 4640, 1440, POSTER),
  // Google Play takes its icon as a 32-bit PNG, and its other graphics as 24-bit PNGs.
  defineImage(`${PLAY_STORE_DIRECTORY}/icon.png`, 512, 512, { ...ICON, keepsAlpha: true }),
  defineImage(`${PLAY_STORE_DIRECTORY}/featureGraphic.png`, 1024, 500, POSTER),
  defineImage(`${PLAY_STORE_DIRECTORY}/tvBanner.png`, 1280, 720, BANNER),
  defineImage("dev/favicon.png", 96, 96, { ...ICON, viewBoxHeight: 120 }),
];

module.exports = { IMAGES };
