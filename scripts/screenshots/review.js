import { DEVICES } from "../../e2e/support/devices";
import { test } from "../../e2e/support/test";
import { openState, STATES } from "../../test/states";

/* Captures every state on every device, as test-results/review/<device>/<state>.png. */

for (const [deviceName, device] of Object.entries(DEVICES)) {
  test.describe(`@${deviceName}`, () => {
    test.use({ ...device, allowsPageErrors: true });

    for (const stateName of Object.keys(STATES)) {
      test(stateName, async ({ app, page }) => {
        await openState(app, stateName);
        await page.screenshot({ path: `test-results/review/${deviceName}/${stateName}.png` });
      });
    }
  });
}
