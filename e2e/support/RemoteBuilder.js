import { REP_COUNT_LIMITS, VALUE_LIMITS, WORK_OVERRIDE_LIMITS } from "../../constants/limits";
import { getFormat, getRole, FORMATS } from "../../domain/blocks";
import { getBlockValue, listBlockSteps, VALUE_STEPS } from "../../domain/draft/steps";
import { RemoteHand } from "./RemoteHand";
import { RemotePicker } from "./RemotePicker";

const isSameContent = (first, second) =>
  JSON.stringify(first.items) === JSON.stringify(second.items);

/** Builds a routine from Home with the remote's keys alone, the way a practised user would. */
export class RemoteBuilder {
  constructor(app) {
    this.hand = new RemoteHand(app);
    this.picker = new RemotePicker(this.hand);
  }

  async build(blocks) {
    const { hand } = this;
    const mainBlocks = blocks.filter((block) => getRole(block) === "main");
    await hand.press("down", "ok");
    await this.#fillBlock(mainBlocks[0], true);
    if (blocks.length === 1) return hand.press("ok");

    // From the name's wheels to the footer's "Add a block", which opens its menu on the overview.
    await hand.moveTo("right", "Add a block");
    await hand.press("ok");
    if (mainBlocks.length === 1) await this.#addEnds(blocks);
    else if (isSameContent(blocks[0], blocks[1])) await this.#duplicateBlock(blocks);
    else await this.#addBlocks(blocks);
    await hand.moveTo("left", "Save and start");
    await hand.moveTo("down", "Name");
    await hand.press("right", "ok");
  }

  async #addEnds(blocks) {
    const { hand } = this;
    for (const [block, label] of [
      [blocks[0], "Warm-up: timer only"],
      [blocks.at(-1), "Cool-down: timer only"],
    ]) {
      await hand.moveTo("down", label);
      await hand.press("ok", "ok");
      await hand.setValue(block.items[0].workSec, WORK_OVERRIDE_LIMITS);
      await hand.press("back");
      if (block === blocks.at(-1)) return;
      await hand.holdUntilFocus("down", "Add a block");
      await hand.press("ok");
    }
  }

  /** A copy takes the recovery that is already set between the blocks before it. */
  async #duplicateBlock(blocks) {
    const { hand } = this;
    await hand.press("back", "up");
    for (let index = 1; index < blocks.length; index += 1) {
      await hand.holdOk();
      await hand.press("ok");
      if (index === 1) await this.#setRecoveryAbove(blocks[0].recoveryAfterSec);
    }
  }

  async #addBlocks(blocks) {
    const { hand } = this;
    for (let index = 1; index < blocks.length; index += 1) {
      await hand.press("ok");
      await this.#fillBlock(blocks[index], false);
      await hand.press("back");
      if (index === 1) {
        await hand.press("up");
        await this.#setRecoveryAbove(blocks[0].recoveryAfterSec);
        await hand.press("down");
      }
      if (index < blocks.length - 1) await hand.press("ok");
    }
  }

  async #setRecoveryAbove(recoverySec) {
    await this.hand.press("up");
    await this.hand.setValue(recoverySec, VALUE_LIMITS.recoverySec);
    await this.hand.press("down");
  }

  /** A later block takes the values of the one before it, so only the first sets them. */
  async #fillBlock(block, setsValues) {
    const { hand } = this;
    const pickedItems = block.items.filter((item) => item.side !== "right");
    await this.picker.pick(pickedItems.map((item) => item.exerciseId));
    await hand.press("back");
    const hasItemChanges = block.items.some((item) => item.workSec || item.repCount || item.side);
    if (hasItemChanges || block.format) await this.#editItems(block, pickedItems);
    if (!setsValues) return;

    await hand.press("ok");
    for (const step of listBlockSteps(block).slice(1)) {
      if (step in VALUE_STEPS) {
        await hand.setValue(
          getBlockValue(block, VALUE_STEPS[step].field),
          VALUE_STEPS[step].limits,
        );
      }
      await hand.press("ok");
    }
  }

  async #editItems(block, items) {
    const { hand } = this;
    await hand.holdUntilFocus("up", "Format: Circuit");
    if (block.format) {
      await hand.press("ok", ...Array(FORMATS.indexOf(getFormat(block))).fill("right"), "ok");
    }
    const lastChangedIndex = items.findLastIndex(
      (item) => item.workSec || item.repCount || item.side,
    );
    for (const item of items.slice(0, lastChangedIndex + 1)) {
      await hand.press("down");
      if (item.repCount && !block.format) await hand.chooseFromMenu("Count reps");
      if (item.repCount) await hand.setValue(item.repCount, REP_COUNT_LIMITS);
      if (item.workSec) await hand.setValue(item.workSec, WORK_OVERRIDE_LIMITS);
      if (item.side) {
        await hand.chooseFromMenu("Split into left and right");
        await hand.press("down");
      }
    }
    await hand.holdUntilFocus("down", "Next");
  }
}
