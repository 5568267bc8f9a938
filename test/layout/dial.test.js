import { openState } from "../states";
import { DEVICES } from "./devices";
import { NativeDriver } from "./NativeDriver";
import { settleLayout } from "./nativeLayout";
import { listVisibleNodes } from "./nodes";

// checkDial passes on a screen without a dial, so this proves that it finds the Player's.
test("the Player shows one view with the testID of the dial", async () => {
  await openState(new NativeDriver(DEVICES[0]), "player-work");

  const nodes = listVisibleNodes(await settleLayout());

  expect(nodes.filter(({ props }) => props.testID === "dial")).toHaveLength(1);
});
