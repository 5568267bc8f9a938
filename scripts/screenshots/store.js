import { DEVICES } from "../../e2e/support/devices";
import { test } from "../../e2e/support/test";
import { openState } from "../../test/states";

const STATE_NAMES = [
  "home",
  "player-work",
  "player-rest",
  "workouts",
  "overview",
  "picker",
  "history",
];
const PLAY_STORE_DIRECTORY = "fastlane/metadata/android/en-US/images";
const APP_STORE_DIRECTORY = "fastlane/screenshots/en-US";

function createPhone(width, height, deviceScaleFactor) {
  return { ...DEVICES.portrait, viewport: { width, height }, deviceScaleFactor };
}

// The pixel sizes are those that each store accepts. The README shows the Android images.
const LISTINGS = {
  [`${PLAY_STORE_DIRECTORY}/tvScreenshots/`]: DEVICES.tv,
  [`${PLAY_STORE_DIRECTORY}/phoneScreenshots/`]: createPhone(405, 810, 2),
  [`${APP_STORE_DIRECTORY}/appletv-`]: DEVICES.tv,
  [`${APP_STORE_DIRECTORY}/iphone-`]: createPhone(430, 932, 3),
  [`${APP_STORE_DIRECTORY}/ipad-`]: createPhone(1024, 1366, 2),
};

for (const [pathPrefix, device] of Object.entries(LISTINGS)) {
  test.describe(pathPrefix, () => {
    // Reduced motion holds each figure in its key pose.
    test.use({ ...device, contextOptions: { reducedMotion: "reduce" } });

    STATE_NAMES.forEach((stateName, index) => {
      test(stateName, async ({ app, page }) => {
        await openState(app, stateName);
        await page.screenshot({ path: `${pathPrefix}${index + 1}-${stateName}.jpg`, quality: 88 });
      });
    });
  });
}
