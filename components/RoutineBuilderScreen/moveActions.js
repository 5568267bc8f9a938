/** Returns Move up and Move down, as far as they apply to the entry at `index` of `entries`. */
export function listMoveActions(t, entries, index, onMove) {
  const createAction = (name, icon, targetIndex) => ({
    focusId: name,
    label: t(`actions.${name}`),
    icon,
    onPress: () => onMove(entries[index].key, targetIndex),
  });
  return [
    index > 0 && createAction("moveUp", "arrow-up", index - 1),
    index < entries.length - 1 && createAction("moveDown", "arrow-down", index + 1),
  ].filter(Boolean);
}

/** Returns the same moves as a Focusable's `accessibilityHandlers`. */
export function getMoveHandlers(...parameters) {
  return Object.fromEntries(
    listMoveActions(...parameters).map(({ focusId, onPress }) => [focusId, onPress]),
  );
}

export const MOVE_HINTS = { upDown: "move", ok: "drop", back: "cancel" };
