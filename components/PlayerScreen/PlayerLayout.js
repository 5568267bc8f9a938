import { View } from "react-native";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { createStyles } from "../../ui/createStyles";

/**
 * Arranges the Player's parts in one column in portrait, and beside the dial otherwise. With
 * `hasList`, the content takes some of a portrait dial's height.
 */
export function PlayerLayout({ hasList, stats, dial, content, timeline, controls }) {
  const styles = useStyles();
  const { isTV, isPortrait } = useLayout();

  if (isPortrait) {
    return (
      <View style={styles.column}>
        {stats}
        <View style={hasList ? styles.smallPortraitDial : styles.portraitDial}>{dial}</View>
        <View style={styles.portraitContent}>{content}</View>
        {timeline}
        {controls}
      </View>
    );
  }

  return (
    <View style={styles.column}>
      <View style={styles.row}>
        <View style={styles.sideDial}>{dial}</View>
        <View style={styles.column}>
          {stats}
          {content}
          {!isTV && controls}
        </View>
      </View>
      {timeline}
      {isTV && controls}
    </View>
  );
}

const useStyles = createStyles((layout) => ({
  column: { flex: 1, gap: SPACING.sm },
  row: {
    flex: 1,
    flexDirection: "row",
    gap: layout.select({ tv: SPACING.xxl + SPACING.md, phone: SPACING.lg }),
    marginBottom: SPACING.xs,
  },
  sideDial: { width: layout.select({ tv: SIZES.playerRing, phone: "43%" }) },
  // Yoga adds a view's flex share to its `minHeight`, so these have shares only.
  portraitDial: { flex: 6 },
  smallPortraitDial: { flex: 3 },
  portraitContent: { flex: 4 },
}));
