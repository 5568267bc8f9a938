import { useLayoutEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useLayout } from "../context/LayoutContext";

/** Calls `children({ width, height })` with the size, in design units, that `style` lays it out to. */
export function Measured({ style, children, ...viewProps }) {
  const { scale } = useLayout();
  const viewRef = useRef(null);
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);

  function setSize(rect) {
    setWidth(Math.floor(rect.width));
    setHeight(Math.floor(rect.height));
  }

  // onLayout arrives after the first paint, so the first measurement is taken before it.
  useLayoutEffect(() => setSize(viewRef.current.getBoundingClientRect()), []);

  return (
    <View
      ref={viewRef}
      style={style}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      {...viewProps}
    >
      <View style={styles.content}>
        {width > 0 && children({ width: width / scale, height: height / scale })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
