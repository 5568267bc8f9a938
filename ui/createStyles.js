import { StyleSheet } from "react-native";
import { useLayout } from "../context/LayoutContext";
import { mapValues } from "../utils/mapValues";

const LENGTH_PROPERTY =
  /width|height|size|radius|margin|padding|gap|spacing|inset|top|bottom|left|right/i;

function scaleStyle(style, scale) {
  return mapValues(style, (value, property) =>
    typeof value === "number" && LENGTH_PROPERTY.test(property) ? value * scale : value,
  );
}

/**
 * Returns a hook for the styles that `defineStyles(layout)` gives in design units. Lengths are
 * scaled to pixels once per layout, and shared by every instance of the component.
 */
export function createStyles(defineStyles) {
  const stylesByLayout = new WeakMap();

  function getStyles(layout) {
    if (!stylesByLayout.has(layout)) {
      const styles = mapValues(defineStyles(layout), (style) => scaleStyle(style, layout.scale));
      stylesByLayout.set(layout, StyleSheet.create(styles));
    }
    return stylesByLayout.get(layout);
  }

  return function useStyles() {
    return getStyles(useLayout());
  };
}
