import { View } from "react-native";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { createStyles } from "../../ui/createStyles";

// Beside the dial, a lower window needs the following card's space for the featured exercise.
const MIN_HEIGHT_WITH_FOLLOWING = 300;

/** Arranges the Player's parts in one column in portrait, and beside the dial otherwise. */
export function PlayerLayout({ stats, dial, featured, following, timeline, controls }) {
  const styles = useStyles();
  const { isTV, isPortrait, height, fontScale } = useLayout();

  if (isPortrait) {
    return (
      <View style={styles.column}>
        {stats}
        <View style={styles.column}>
          {dial}
          <View style={styles.portraitFeatured}>{featured}</View>
        </View>
        {following}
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
          {featured}
          {height >= MIN_HEIGHT_WITH_FOLLOWING * fontScale && following}
          {!isTV && controls}
        </View>
      </View>
      {timeline}
      {isTV && controls}
    </View>
  );
}

const useStyles = createStyles((layout) => ({
  column: {
    flex: 1,
    gap: layout.select({
      tv: SPACING.xs + SPACING.xxs,
      portrait: SPACING.md,
      landscape: SPACING.sm,
    }),
  },
  row: {
    flex: 1,
    flexDirection: "row",
    gap: layout.select({ tv: SPACING.xxl, phone: SPACING.xl }),
  },
  sideDial: { width: layout.select({ tv: SIZES.playerRing, phone: "44%" }) },
  // Yoga would add a `flex` share to `minHeight`, at the dial's expense, so the share is a height.
  portraitFeatured: { height: "28%", minHeight: SIZES.playerFeaturedMinHeight * layout.fontScale },
}));
