import { useState } from "react";
import { StyleSheet, View } from "react-native";

/** Calls `children({ width, height })` with the pixel size that `style` lays this view out to. */
export function Measured({ style, children, ...viewProps }) {
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent }) {
    const width = Math.floor(nativeEvent.layout.width);
    const height = Math.floor(nativeEvent.layout.height);
    // A screen lower in the stack can report an empty layout; its content is kept for the return.
    if (width === 0 || (width === size?.width && height === size.height)) return;
    setSize({ width, height });
  }

  return (
    <View style={style} onLayout={handleLayout} {...viewProps}>
      <View style={styles.content}>{size && children(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
