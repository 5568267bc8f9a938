import { useCallback, useLayoutEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

/** Calls `children({ width, height })` with the pixel size that `style` lays this view out to. */
export function Measured({ style, children, ...viewProps }) {
  const viewRef = useRef(null);
  const [size, setSize] = useState(null);

  const measure = useCallback(() => {
    // A queued layout event can arrive after unmounting.
    if (!viewRef.current) return;
    const rect = viewRef.current.getBoundingClientRect();
    const [width, height] = [rect.width, rect.height].map(Math.floor);
    // A screen lower in the stack can have an empty layout; its content is kept for the return.
    if (width === 0) return;
    setSize((current) =>
      width === current?.width && height === current.height ? current : { width, height },
    );
  }, []);

  // onLayout arrives after the first paint, so the first measurement is taken before it.
  useLayoutEffect(measure, [measure]);

  return (
    <View ref={viewRef} style={style} onLayout={measure} {...viewProps}>
      <View style={styles.content}>{size && children(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
