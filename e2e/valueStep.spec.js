import { createRoutine } from "../dev/sampleData";
import { expect, test } from "./support/test";

const PATHS = {
  "a preset": ["Tabata"],
  "a block": ["Routine 1", "Circuit, block 1", "Work"],
};

async function focusWork(app, controlNames) {
  await app.open({ data: { routines: [createRoutine(0, { workSec: 20 })] } });
  await app.activate(...controlNames);
  await app.page.getByRole("slider", { name: "Work" }).focus();
  await app.waitUntilSettled();
  await app.endDoublePressWindow();
}

/** Runs in the page: presses `keys` within one task, so that no deferred render runs between them. */
async function pressInOneTask(keys) {
  for (const key of keys) {
    for (const type of ["keydown", "keyup"]) window.dispatchEvent(new KeyboardEvent(type, { key }));
    await Promise.resolve();
  }
  return {
    value: document.activeElement.ariaValueText,
    total: document.querySelector("[data-testid=total-time]").textContent,
  };
}

for (const [name, controlNames] of Object.entries(PATHS)) {
  test.describe(`in ${name}`, () => {
    test.beforeEach(({ app }) => focusWork(app, controlNames));

    test("a step renders its value ahead of the total", async ({ app, page }) => {
      const total = await app.getByTestId("total-time").textContent();

      expect(await page.evaluate(pressInOneTask, ["ArrowRight"])).toEqual({ value: "0:25", total });
      await expect(app.getByTestId("total-time")).not.toHaveText(total);
    });

    test("a second step counts before the total has followed the first", async ({ page }) => {
      const { value } = await page.evaluate(pressInOneTask, ["ArrowRight", "ArrowRight"]);

      expect(value).toBe("0:30");
    });
  });
}

test("a preset starts with a step that its total does not yet show", async ({ app, page }) => {
  await focusWork(app, PATHS["a preset"]);

  await page.evaluate(pressInOneTask, ["ArrowRight", " "]);

  await expect(app.getByTestId("time-left")).toHaveText("4:40");
});
