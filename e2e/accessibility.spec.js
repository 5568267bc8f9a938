import { openState, STATES } from "../test/states";
import { auditScreen } from "./support/auditScreen";
import { DEVICES } from "./support/devices";
import { expect, test } from "./support/test";

for (const deviceName of ["tv720", "largeTextPortrait"]) {
  test.describe(deviceName, () => {
    test.use({ ...DEVICES[deviceName], contextOptions: { reducedMotion: "reduce" } });

    for (const stateName of Object.keys(STATES)) {
      test.describe(() => {
        test.use({ allowsPageErrors: stateName === "error" });

        test(`${stateName} is labelled, legible and whole`, async ({ app, page }) => {
          await openState(app, stateName);

          expect(await page.evaluate(auditScreen, app.isTV)).toEqual([]);
        });
      });
    }
  });
}
