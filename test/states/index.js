import { BUILDER_STATES } from "./builder";
import { COMPLETE_STATES } from "./complete";
import { SAMPLE_DATA, SAMPLE_TIME_MS } from "./data";
import { EDITOR_STATES } from "./editor";
import { ERROR_STATES } from "./error";
import { HISTORY_STATES } from "./history";
import { HOME_STATES } from "./home";
import { PICKER_STATES } from "./picker";
import { PLAYER_STATES } from "./player";
import { PLAYER_FORMAT_STATES } from "./playerFormats";
import { SETTINGS_STATES } from "./settings";
import { WORKOUT_STATES } from "./workouts";

/**
 * Each state is { data, open(app), logsErrors }, all optional. `data` is the stored data at launch,
 * and `open` leads from Home to the state, on a TV and on a phone. `app` is an AppDriver or a
 * NativeDriver, so `open` may use only the methods of both, which docs/testing.md lists.
 */
export const STATES = {
  ...HOME_STATES,
  ...EDITOR_STATES,
  ...PICKER_STATES,
  ...BUILDER_STATES,
  ...PLAYER_STATES,
  ...PLAYER_FORMAT_STATES,
  ...WORKOUT_STATES,
  ...COMPLETE_STATES,
  ...HISTORY_STATES,
  ...SETTINGS_STATES,
  ...ERROR_STATES,
};

export async function openState(app, stateName) {
  const { data = SAMPLE_DATA, open } = STATES[stateName];
  await app.launch({ data, timeMs: SAMPLE_TIME_MS });
  await open?.(app);
  await app.waitUntilSettled();
}
