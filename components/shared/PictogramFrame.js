import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { useLayout } from "../../context/LayoutContext";
import { fitViewport } from "../../domain/figures/viewport";

/** A decorative box of `width` by `height` design units, with an SVG of `bounds` at its centre. */
export function PictogramFrame({ bounds, width, height, isMirrored, children }) {
  const { scale } = useLayout();
  const boxSize = { width: width * scale, height: height * scale };

  return (
    <View aria-hidden style={[styles.box, boxSize, isMirrored && styles.mirrored]}>
      <Svg {...fitViewport(bounds, boxSize.width, boxSize.height)}>{children}</Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: "center", justifyContent: "center" },
  mirrored: { transform: [{ scaleX: -1 }] },
});
