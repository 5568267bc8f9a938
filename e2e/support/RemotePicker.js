import { CATEGORIES, EXERCISES, getExercise, getExercisesInCategory } from "../../domain/exercises";

const COLUMN_COUNT = 6;
const TAB_IDS = ["all", ...CATEGORIES];
// The spec's exercises this near the top of All are reached without changing the tab.
const MAX_SCROLLED_ROW_COUNT = 6;

const repeatKey = (keyName, count) => Array(Math.max(0, count)).fill(keyName);

/** Moves through one routine's picker, which reopens on the tab that it was left on. */
export class RemotePicker {
  #tabId = "all";
  #tileIndex = 0;

  constructor(remote) {
    this.remote = remote;
  }

  async selectExercises(exerciseIds) {
    this.#tileIndex = 0;
    for (const [index, exerciseId] of exerciseIds.entries()) {
      const tileIndex = this.#findTileIndex(exerciseId);
      if (tileIndex < 0 || tileIndex >= MAX_SCROLLED_ROW_COUNT * COLUMN_COUNT) {
        await this.#openTab(getExercise(exerciseId).category);
      }
      await this.#moveToTile(this.#findTileIndex(exerciseId));
      const isRepeat = exerciseIds.indexOf(exerciseId) < index;
      await (isRepeat ? this.remote.holdOk() : this.remote.press("ok"));
    }
  }

  #findTileIndex(exerciseId) {
    const exercises = this.#tabId === "all" ? EXERCISES : getExercisesInCategory(this.#tabId);
    return exercises.findIndex(({ id }) => id === exerciseId);
  }

  async #openTab(tabId) {
    await this.remote.press(...repeatKey("up", Math.floor(this.#tileIndex / COLUMN_COUNT) + 1));
    let offset = TAB_IDS.indexOf(tabId) - TAB_IDS.indexOf(this.#tabId);
    const offsetFromEnd = TAB_IDS.indexOf(tabId) - (TAB_IDS.length - 1);
    if (1 - offsetFromEnd < offset) {
      await this.remote.holdUntilFocus("right", "Intervals");
      offset = offsetFromEnd;
    }
    await this.remote.press(...repeatKey("right", offset), ...repeatKey("left", -offset), "down");
    this.#tabId = tabId;
    this.#tileIndex = 0;
  }

  /** Moves up before sideways and sideways before down, since the last row may be shorter. */
  async #moveToTile(tileIndex) {
    const rowOffset =
      Math.floor(tileIndex / COLUMN_COUNT) - Math.floor(this.#tileIndex / COLUMN_COUNT);
    const columnOffset = (tileIndex % COLUMN_COUNT) - (this.#tileIndex % COLUMN_COUNT);
    await this.remote.press(
      ...repeatKey("up", -rowOffset),
      ...repeatKey("left", -columnOffset),
      ...repeatKey("right", columnOffset),
      ...repeatKey("down", rowOffset),
    );
    this.#tileIndex = tileIndex;
  }
}
