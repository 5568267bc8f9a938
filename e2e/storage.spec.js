import { SAMPLE_ROUTINES } from "../dev/sampleData";
import { encodeEnvelope } from "../services/storage/envelope";
import { openState } from "./support/states";
import { expect, test } from "./support/test";

test("a failed write says so, keeps the edit, and can be retried by hand", async ({ app }) => {
  await app.open({ hasFakeClock: true });
  await app.freezeClock();
  await app.setStorageFailing(true);
  await app.press("ok", "down", "right");
  await expect(app.getText("Couldn't save")).toBeVisible();

  await app.setStorageFailing(false);
  await app.press("back", "up");
  await app.expectFocus("Not saved. Try again");
  await app.press("ok");

  await expect(app.getText("Changes saved")).toBeVisible();
  await app.page.clock.resume();
  await app.restart();
  await expect(app.getControl("Tabata, 4:40, Modified")).toBeVisible();
});

test("truncated routines open with a notice and every complete routine", async ({ app }) => {
  const text = encodeEnvelope(SAMPLE_ROUTINES);
  await app.open({ data: { routines: text.slice(0, text.indexOf("Fierce")) } });
  await expect(app.page.getByRole("dialog")).toContainText(
    "Part of your saved routines was damaged.",
  );

  await app.press("ok");

  await app.expectFocus("Tabata");
  await expect(app.getControl("Strong Legs Burner")).toBeVisible();
});

test("a failed read opens the app with a notice", async ({ app, page }) => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new Error("getItem failed");
    };
  });

  await app.open();

  await expect(page.getByRole("dialog")).toContainText("Nothing was overwritten");
});

test("default values never show before the stored ones", async ({ app, page }) => {
  await page.addInitScript(() => {
    window.tabataLabels = new Set();
    new MutationObserver(() => {
      const card = document.querySelector("[aria-label^=Tabata]");
      if (card) window.tabataLabels.add(card.ariaLabel);
    }).observe(document, { subtree: true, childList: true, attributes: true });
  });

  await app.open({ data: { presets: { tabata: { current: { rounds: 10 } } } } });

  expect(await page.evaluate(() => [...window.tabataLabels])).toEqual(["Tabata, 5:00, Modified"]);
});

test.describe("after a render error", () => {
  test.use({ allowsPageErrors: true });

  test("the error screen leads Home", async ({ app, page }) => {
    await openState(app, "error");
    await app.expectFocus("Home");
    await page.evaluate(() => window.roundcallServices.userData.routines.update(() => []));

    await app.press("ok");

    await app.expectFocus("Tabata");
  });
});
