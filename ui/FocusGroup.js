import { View } from "react-native";
import { useServices } from "../context/ServicesContext";

export const ALL_DIRECTIONS = ["up", "down", "left", "right"];
export const HORIZONTAL_DIRECTIONS = ["left", "right"];

/**
 * A TVFocusGuideView on a TV, and a plain view on a phone. Focus cannot leave in a direction
 * listed in `traps`. With `autoFocus`, focus that enters the group's bounds goes to its last
 * focused control; tvOS never moves diagonally, so each row of controls is such a group.
 */
export function FocusGroup({ traps = [], autoFocus = false, ...viewProps }) {
  const { isTV, focusEngine } = useServices();
  if (!isTV) return <View {...viewProps} />;

  return (
    <focusEngine.FocusGuide
      autoFocus={autoFocus}
      trapFocusUp={traps.includes("up")}
      trapFocusDown={traps.includes("down")}
      trapFocusLeft={traps.includes("left")}
      trapFocusRight={traps.includes("right")}
      {...viewProps}
    />
  );
}
