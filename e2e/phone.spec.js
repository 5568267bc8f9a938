import { createRoutine, createRoutines, MIXED_ROUTINE, SAMPLE_ROUTINES } from "../dev/sampleData";
import { openState } from "../test/states";
import { DEVICES } from "./support/devices";
import { expect, test } from "./support/test";

test.use({ contextOptions: { reducedMotion: "reduce" } });

const getItemIds = async (app) =>
  (await app.getRoutines())[0].blocks[0].items.map((item) => item.exerciseId);

/** Drags the first row's handle to just below the centre of the second row's. */
async function dragFirstRowDown(app) {
  const { mouse } = app.page;
  const handles = app.getByTestId("drag-handle");
  await handles.nth(1).scrollIntoViewIfNeeded();
  const [first, second] = [await handles.nth(0).boundingBox(), await handles.nth(1).boundingBox()];
  await handles.nth(0).hover();
  await mouse.down();
  await expect.poll(async () => (await handles.nth(0).boundingBox()).width).not.toBe(first.width);
  await mouse.move(second.x + second.width / 2, second.y + second.height * 0.7, { steps: 10 });
  await mouse.up();
}

for (const deviceName of ["smallPortrait", "portrait", "landscape", "tablet", "tabletLandscape"]) {
  test.describe(deviceName, () => {
    test.use(DEVICES[deviceName]);

    test("New routine shows without scrolling", async ({ app }) => {
      await app.open({ data: { routines: SAMPLE_ROUTINES } });

      await expect(app.getControl("New routine")).toBeInViewport({ ratio: 1 });
    });

    test("the last of a for-time's six items shows without scrolling", async ({ app }) => {
      await openState(app, "player-for-time");

      // The rows fill their box, whose edge is at a fraction of a pixel.
      await expect(app.getByTestId("list-item").nth(5)).toBeInViewport({ ratio: 0.99 });
    });

    test("a routine starts with one tap", async ({ app }) => {
      await app.open({ data: { routines: SAMPLE_ROUTINES } });

      await app.tap("Start Quick Core Circuit");

      await expect(app.getByTestId("time-left")).toHaveText("6:00");
    });

    test("a saved routine scrolls into view", async ({ app }) => {
      await app.open({ data: { routines: createRoutines(12) } });
      await app.tap("Routine 6");

      await app.tap("Name", "Quick", "Done", "Save");

      await expect(app.getControl("Quick")).toBeInViewport({ ratio: 0.95 });
    });

    test("an item is dragged below another", async ({ app }) => {
      await app.open({ data: { routines: SAMPLE_ROUTINES } });
      await app.tap("Quick Core Circuit", "Circuit");

      await dragFirstRowDown(app);

      await expect(app.getByTestId("item-row").first()).toContainText("Crunches");
    });

    test("an item is set to 4:00 in three taps", async ({ app }) => {
      await app.open({ data: { routines: SAMPLE_ROUTINES } });
      await app.tap("Quick Core Circuit", "Circuit");

      await app.tap("Crunches", "4:00", "Close");

      await expect(app.getControl("Crunches, 4:00")).toBeVisible();
    });

    test("a tap on the dial pauses", async ({ app }) => {
      await app.open({ data: { routines: SAMPLE_ROUTINES } });
      await app.tap("Start Quick Core Circuit");
      await app.endDoublePressWindow();

      await app.getByTestId("dial").tap();

      await expect(app.getText("Paused")).toBeVisible();
    });

    test("a routine is renamed, with the field in the top half of the screen", async ({
      app,
      page,
    }) => {
      await app.open({ data: { routines: SAMPLE_ROUTINES } });
      await app.tap("More options for Quick Core Circuit", "Rename");
      const { y, height } = await page.getByRole("textbox").boundingBox();

      await page.getByRole("textbox").fill("  Monday  legs ");
      await app.tap("Save");

      await expect(app.getControl("Monday legs, 6:00")).toBeVisible();
      expect(y + height).toBeLessThan(page.viewportSize().height * 0.4);
    });
  });
}

test.describe("at 390x844", () => {
  test.use(DEVICES.portrait);

  async function typeName(app, text) {
    await app.open({ data: { routines: SAMPLE_ROUTINES } });
    await app.tap("More options for Quick Core Circuit", "Rename");
    await app.page.getByRole("textbox").fill(text);
  }

  test("three routines show without scrolling", async ({ app }) => {
    await app.open({ data: { routines: SAMPLE_ROUTINES } });

    await expect(app.getByTestId("routine").nth(2)).toBeInViewport({ ratio: 1 });
  });

  test("a block is dragged below another", async ({ app }) => {
    await app.open({ data: { routines: [MIXED_ROUTINE] } });
    await app.tap(MIXED_ROUTINE.name);

    await dragFirstRowDown(app);

    await expect(app.getControl("Warm-up, block 2")).toBeVisible();
  });

  test("removing an item can be undone", async ({ app }) => {
    await app.open({ data: { routines: [createRoutine(0, { exerciseIds: ["jab", "cross"] })] } });

    await app.tap(
      "Routine 1",
      "Circuit",
      "More options for Jab",
      "Remove",
      "Undo",
      "Done",
      "Start",
    );

    expect(await getItemIds(app)).toEqual(["jab", "cross"]);
  });

  test("a typed name that is in use takes a number", async ({ app }) => {
    await typeName(app, "Strong Legs Burner");

    await app.tap("Save");

    await expect(app.getControl("Strong Legs Burner 2")).toBeVisible();
  });

  test("a name of only spaces is refused with a reason", async ({ app }) => {
    await typeName(app, "   ");

    await app.tap("Save");

    await expect(app.getText("Type a name first.")).toBeVisible();
  });

  test("typed text is not lost on Back without a question", async ({ app, page }) => {
    await typeName(app, "Leg day");

    await app.press("back");
    await app.tap("Keep editing");

    await expect(page.getByRole("textbox")).toHaveValue("Leg day");
  });

  test("markup and placeholders in a name are shown as text, also after a restart", async ({
    app,
  }) => {
    const name = '<b>{{name}}</b> $t(home.presets) "\\ 💪';
    await typeName(app, name);
    await app.tap("Save");

    await app.restart();
    await app.tap(`More options for ${name}`, "Delete");

    await expect(app.getText(`“${name}” will be deleted for good.`)).toBeVisible();
  });
});
