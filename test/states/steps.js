/* Steps that the states of several screens share. */

export async function openCardMenu(app, cardName) {
  if (!app.isTV) return app.activate(`More options for ${cardName}`);
  await app.focus(cardName);
  await app.holdOk();
}

export async function startWorkout(app, cardName, { skipCount = 0, elapsedSec = 0 } = {}) {
  await openCardMenu(app, cardName);
  await app.activate("Start");
  await app.waitForWorkoutStart();
  for (let count = 0; count < skipCount; count += 1) {
    await (app.isTV ? app.press("right") : app.activate("Skip"));
  }
  await app.skipTime(elapsedSec);
}

export async function selectExercises(app) {
  await app.activate("New routine", "Push-ups", "Wide push-ups", "Triceps dips");
}
