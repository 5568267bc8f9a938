import { StyleSheet, View } from "react-native";

/** A centred line of the dial, at the `top` or `bottom` in `position`. */
export function DialLine({ children, ...position }) {
  return <View style={[styles.line, position]}>{children}</View>;
}

const styles = StyleSheet.create({
  line: { position: "absolute", left: 0, right: 0, alignItems: "center" },
});
