import { countPlayerCommits, listFocusMoveRenders } from "./support/countRenders";
import { expect, test } from "./support/test";

test("the Player commits once per displayed second and phase change, not per frame", async ({
  app,
}) => {
  const commitCount = await countPlayerCommits(app);

  expect(commitCount).toBeGreaterThanOrEqual(60);
  expect(commitCount).toBeLessThanOrEqual(63);
});

test("a focus move renders only the two controls involved", async ({ app }) => {
  expect(await listFocusMoveRenders(app)).toEqual(["Tabata, 4:00", "HIIT 30/15, 11:55"]);
});
