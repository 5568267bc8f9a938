import { View } from "react-native";

/** Stands in for TVFocusGuideView: it records the guide's props for moveFocus.js to read. */
export function FocusGuide({
  autoFocus,
  trapFocusUp,
  trapFocusDown,
  trapFocusLeft,
  trapFocusRight,
  ...viewProps
}) {
  const traps = {
    up: trapFocusUp,
    down: trapFocusDown,
    left: trapFocusLeft,
    right: trapFocusRight,
  };
  const dataSet = {
    autoFocus: autoFocus || undefined,

    traps: Object.keys(traps)
      .filter((direction) => traps[direction])
      .join(" "),
  };
  return <View dataSet={dataSet} {...viewProps} />;
}
