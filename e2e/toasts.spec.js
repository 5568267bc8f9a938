import { LARGEST_ROUTINE } from "../dev/sampleData";
import { DEVICES } from "./support/devices";
import { expect, test } from "./support/test";

/** Runs in the page. Returns the labels of the controls that the toast overlaps. */
function findCoveredControls() {
  const toast = document.querySelector("[role=alert]");
  const toastRect = toast.getBoundingClientRect();
  const isCovered = (control) => {
    const rect = control.getBoundingClientRect();
    const isOverlapping =
      Math.min(rect.right, toastRect.right) > Math.max(rect.left, toastRect.left) &&
      Math.min(rect.bottom, toastRect.bottom) > Math.max(rect.top, toastRect.top);
    // A control that a list has scrolled out of view is not covered.
    const [x, y] = [Math.max(rect.left, toastRect.left), Math.max(rect.top, toastRect.top)];
    return isOverlapping && document.elementsFromPoint(x + 1, y + 1).includes(control);
  };
  return [...document.querySelectorAll("[data-focusable]")]
    .filter((control) => !toast.contains(control) && isCovered(control))
    .map((control) => control.ariaLabel);
}

for (const deviceName of ["tv720", "smallPortrait", "landscape"]) {
  test.describe(deviceName, () => {
    test.use(DEVICES[deviceName]);

    test("a toast in Settings covers no control", async ({ app, page }) => {
      await app.open();

      await app.activate("Settings", "Delete all my routines");

      await page.getByRole("alert").waitFor();
      expect(await page.evaluate(findCoveredControls)).toEqual([]);
    });

    test("a toast in the picker covers no control", async ({ app, page }) => {
      await app.open({ data: { routines: [LARGEST_ROUTINE] } });

      await app.activate(LARGEST_ROUTINE.name, "Circuit, block 1", "Add exercises", "Push-ups");

      await page.getByRole("alert").waitFor();
      expect(await page.evaluate(findCoveredControls)).toEqual([]);
    });
  });
}

test("a toast goes with its screen", async ({ app, page }) => {
  await app.open({ hasFakeClock: true });
  await app.freezeClock();
  await app.activate("Settings", "Delete all my routines");
  await page.getByRole("alert").waitFor();

  await app.press("back");

  await app.expectFocus("Settings");
  await expect(page.getByRole("alert")).toHaveCount(0);
});
