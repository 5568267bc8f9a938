import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

/** The square, decorative SVG canvas of a still or animated pictogram. */
export function PictogramFrame({ viewBox, size, isMirrored, children }) {
  return (
    <View aria-hidden style={[{ width: size, height: size }, isMirrored && styles.mirrored]}>
      <Svg width={size} height={size} viewBox={viewBox}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
