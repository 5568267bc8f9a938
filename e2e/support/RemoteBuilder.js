import { REP_COUNT_LIMITS, VALUE_LIMITS, WORK_OVERRIDE_LIMITS } from "../../constants/limits";
import { getFormat, getRole, FORMATS } from "../../domain/blocks";
import { getBlockValue, listBlockSteps, VALUE_STEPS } from "../../domain/draft/steps";
import { CountingRemote } from "./CountingRemote";
import { RemotePicker } from "./RemotePicker";

const isSameContent = (first, second) =>
  JSON.stringify(first.items) === JSON.stringify(second.items);

/** Builds a routine from Home with the remote's keys alone, the way a practised user would. */
export class RemoteBuilder {
  constructor(app) {
    this.remote = new CountingRemote(app);
    this.picker = new RemotePicker(this.remote);
  }

  async build(blocks) {
    const { remote } = this;
    const mainBlocks = blocks.filter((block) => getRole(block) === "main");
    await remote.press("down", "ok");
    await this.#fillBlock(mainBlocks[0], true);
    if (blocks.length === 1) return remote.press("ok");

    // From the name's wheels to the footer's "Add a block", which opens its menu on the overview.
    await remote.moveTo("right", "Add a block");
    await remote.press("ok");
    if (mainBlocks.length === 1) await this.#addEnds(blocks);
    else if (isSameContent(blocks[0], blocks[1])) await this.#duplicateBlock(blocks);
    else await this.#addBlocks(blocks);
    await remote.moveTo("left", "Save and start");
    await remote.moveTo("down", "Name");
    await remote.press("right", "ok");
  }

  async #addEnds(blocks) {
    const { remote } = this;
    for (const [block, label] of [
      [blocks[0], "Warm-up: timer only"],
      [blocks.at(-1), "Cool-down: timer only"],
    ]) {
      await remote.moveTo("down", label);
      await remote.press("ok", "ok");
      await remote.setValue(block.items[0].workSec, WORK_OVERRIDE_LIMITS);
      await remote.press("back");
      if (block === blocks.at(-1)) return;
      await remote.holdUntilFocus("down", "Add a block");
      await remote.press("ok");
    }
  }

  /** A copy takes the recovery that is already set between the blocks before it. */
  async #duplicateBlock(blocks) {
    const { remote } = this;
    await remote.press("back", "up");
    for (let index = 1; index < blocks.length; index += 1) {
      await remote.holdOk();
      await remote.press("ok");
      if (index === 1) await this.#setRecoveryAbove(blocks[0].recoveryAfterSec);
    }
  }

  async #addBlocks(blocks) {
    const { remote } = this;
    for (let index = 1; index < blocks.length; index += 1) {
      await remote.press("ok");
      await this.#fillBlock(blocks[index], false);
      await remote.press("back");
      if (index === 1) {
        await remote.press("up");
        await this.#setRecoveryAbove(blocks[0].recoveryAfterSec);
        await remote.press("down");
      }
      if (index < blocks.length - 1) await remote.press("ok");
    }
  }

  async #setRecoveryAbove(recoverySec) {
    await this.remote.press("up");
    await this.remote.setValue(recoverySec, VALUE_LIMITS.recoverySec);
    await this.remote.press("down");
  }

  /** A later block takes the values of the one before it, so only the first sets them. */
  async #fillBlock(block, setsValues) {
    const { remote } = this;
    const pickedItems = block.items.filter((item) => item.side !== "right");
    await this.picker.selectExercises(pickedItems.map((item) => item.exerciseId));
    await remote.press("back");
    const hasItemChanges = block.items.some((item) => item.workSec || item.repCount || item.side);
    if (hasItemChanges || block.format) await this.#editItems(block, pickedItems);
    if (!setsValues) return;

    await remote.press("ok");
    for (const step of listBlockSteps(block).slice(1)) {
      if (step in VALUE_STEPS) {
        await remote.setValue(
          getBlockValue(block, VALUE_STEPS[step].field),
          VALUE_STEPS[step].limits,
        );
      }
      await remote.press("ok");
    }
  }

  async #editItems(block, items) {
    const { remote } = this;
    await remote.holdUntilFocus("up", "Format: Circuit");
    if (block.format) {
      await remote.press("ok", ...Array(FORMATS.indexOf(getFormat(block))).fill("right"), "ok");
    }
    const lastChangedIndex = items.findLastIndex(
      (item) => item.workSec || item.repCount || item.side,
    );
    for (const item of items.slice(0, lastChangedIndex + 1)) {
      await remote.press("down");
      if (item.repCount && !block.format) await remote.chooseFromMenu("Count reps");
      if (item.repCount) await remote.setValue(item.repCount, REP_COUNT_LIMITS);
      if (item.workSec) await remote.setValue(item.workSec, WORK_OVERRIDE_LIMITS);
      if (item.side) {
        await remote.chooseFromMenu("Split into left and right");
        await remote.press("down");
      }
    }
    await remote.holdUntilFocus("down", "Next");
  }
}
