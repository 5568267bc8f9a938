export const MOVE_HINTS = { upDown: "move", ok: "drop", back: "cancel" };
