/** Returns a phone menu's Move up and Move down, for the entry at `index` of `entries`. */
export function listMoveActions(t, entries, index, onMove) {
  const moveTo = (targetIndex) => () => onMove(entries[index].key, targetIndex);
  return [
    index > 0 && {
      focusId: "move-up",
      label: t("builder.moveUp"),
      icon: "arrow-up",
      onPress: moveTo(index - 1),
    },
    index < entries.length - 1 && {
      focusId: "move-down",
      label: t("builder.moveDown"),
      icon: "arrow-down",
      onPress: moveTo(index + 1),
    },
  ];
}
