import { createRoutines } from "../../dev/sampleData";
import { recordRenders } from "./recordRenders";

async function recordCommits(page, action) {
  await page.evaluate(() => window.reactCommits.splice(0));
  await action();
  return page.evaluate(() => window.reactCommits);
}

/** Returns the commits of 60 s of an animated workout: 60 displayed seconds, 3 phase changes. */
export async function countPlayerCommits(app) {
  await app.page.addInitScript(recordRenders);
  await app.open({ hasFakeClock: true });
  await app.press("right");
  await app.startFrozenWorkout();
  await app.getByTestId("countdown").waitFor();
  await app.advance(1);

  const commits = await recordCommits(app.page, async () => {
    for (let second = 0; second < 60; second += 1) await app.advance(1);
  });
  return commits.length;
}

/** Returns the labels of the controls that render when focus moves one card on a full Home. */
export async function listFocusMoveRenders(app) {
  await app.page.addInitScript(recordRenders);
  await app.open({ data: { routines: createRoutines(100) } });
  // FlashList mounts the cards beyond the viewport over the first frames.
  await app.page.waitForFunction(() => window.reactCommits.splice(0).length === 0, null, {
    polling: 500,
  });

  const commits = await recordCommits(app.page, () => app.press("right"));
  return [...new Set(commits.flat())];
}
