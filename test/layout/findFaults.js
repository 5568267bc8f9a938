import { checkDial } from "./checks/checkDial";
import { checkOverflow } from "./checks/checkOverflow";
import { checkSafeArea } from "./checks/checkSafeArea";
import { checkSize } from "./checks/checkSize";
import { checkText } from "./checks/checkText";
import { describeNode } from "./describeNode";
import { listVisibleNodes } from "./nodes";

// Each takes a node and the device, and returns a message for each fault of that node.
const CHECKS = [checkSize, checkOverflow, checkSafeArea, checkText, checkDial];

/** Returns { element, path, message } for each fault in the layout `root` on `device`. */
export function findFaults(root, device) {
  return listVisibleNodes(root).flatMap((node) =>
    CHECKS.flatMap((check) => check(node, device)).map((message) => ({
      ...describeNode(node),
      message,
    })),
  );
}
