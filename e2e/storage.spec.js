import { SAMPLE_ROUTINES } from "../dev/sampleData";
import { encodeRecords } from "../domain/stored/format";
import storedValues from "../test/fixtures/storedVersion1.json";
import { openState } from "../test/states";
import { mapValues } from "../utils/mapValues";
import { expect, test } from "./support/test";

test.describe("after a failed write", () => {
  async function retrySave(app) {
    await app.setStorageFailing(false);
    await app.press("back", "up");
    await app.expectFocus("Not saved. Try again");
    await app.press("ok");
  }

  test.beforeEach(async ({ app }) => {
    await app.open({ hasFakeClock: true });
    await app.freezeClock();
    await app.setStorageFailing(true);
    await app.press("ok", "down", "right");
  });

  test("a toast reports the failure", async ({ app }) => {
    await expect(app.getText("Couldn't save")).toBeVisible();
  });

  test("a manual retry reports its success", async ({ app }) => {
    await retrySave(app);

    await expect(app.getText("Changes saved")).toBeVisible();
  });

  test("a manual retry stores the edit", async ({ app }) => {
    await retrySave(app);

    await app.page.clock.resume();
    await app.restart();

    await expect(app.getControl("Tabata, 4:40, Modified")).toBeVisible();
  });
});

test("truncated routines open with a notice and every complete routine", async ({ app }) => {
  const text = encodeRecords(SAMPLE_ROUTINES);
  await app.open({ data: { routines: text.slice(0, text.indexOf("Fierce")) } });
  await expect(app.page.getByRole("dialog")).toContainText(
    "Part of your saved routines was damaged.",
  );

  await app.press("ok");

  await app.expectFocus("Tabata");
  await expect(app.getControl("Strong Legs Burner")).toBeVisible();
});

test.describe("after a failed read", () => {
  test.beforeEach(async ({ app, page }) => {
    await page.addInitScript(() => {
      Storage.prototype.getItem = () => {
        throw new Error("getItem failed");
      };
    });
    await app.open();
  });

  test("the app opens with a notice", async ({ page }) => {
    await expect(page.getByRole("dialog")).toContainText("Nothing was overwritten");
  });

  test("Home shows the unreadable state instead of the first-run hint", async ({ app }) => {
    await app.press("ok");

    await expect(app.getText("Couldn't open your data")).toBeVisible();
  });
});

test("routines of a newer version ask for an update", async ({ app, page }) => {
  await app.open({ data: { routines: '{"version":3}\n' } });

  await expect(page.getByRole("dialog")).toContainText("Update the app");
});

test("a version 1 routine plays to Complete", async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await app.open({
    data: mapValues(storedValues, (value) => JSON.stringify(value)),
    hasFakeClock: true,
  });
  await app.press("down", "right");
  await app.startFrozenWorkout();

  await page.clock.fastForward(400_000);

  await expect(page.getByLabel("Time 5:55")).toBeVisible();
});

test("default values never show before the stored ones", async ({ app, page }) => {
  await page.addInitScript(() => {
    window.tabataLabels = new Set();
    new MutationObserver(() => {
      const card = document.querySelector("[aria-label^=Tabata]");
      if (card) window.tabataLabels.add(card.ariaLabel);
    }).observe(document, { subtree: true, childList: true, attributes: true });
  });

  await app.open({ data: { presets: { tabata: { rounds: 10 } } } });

  expect(await page.evaluate(() => [...window.tabataLabels])).toEqual(["Tabata, 5:00, Modified"]);
});

test.describe("after a render error", () => {
  test.use({ allowsPageErrors: true });

  test("the error screen leads Home", async ({ app, page }) => {
    await openState(app, "error");
    await app.expectFocus("Home");
    await page.evaluate(() => window.roundcallServices.userData.deleteAllRoutines());

    await app.press("ok");

    await app.expectFocus("Tabata");
  });
});
