import { StyleSheet, View } from "react-native";
import { TILE_SIZES } from "../constants/sizes";
import { STATUS_COLORS } from "../constants/statusColors";
import { useLayout } from "../context/LayoutContext";
import { Icon } from "./Icon";

const ICON_RATIO = 0.58;
const RADIUS_RATIO = 0.27;

export function IconTile({ name, size = TILE_SIZES.md, tone = "accent" }) {
  const side = size * useLayout().scale;
  const { color, backgroundColor } = STATUS_COLORS[tone];

  return (
    <View
      style={[
        styles.tile,
        { width: side, height: side, borderRadius: side * RADIUS_RATIO, backgroundColor },
      ]}
    >
      <Icon name={name} size={size * ICON_RATIO} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
