import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { OPACITIES } from "../../constants/opacities";
import { RADII } from "../../constants/radii";
import { TIMELINE_HEIGHTS } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { getTotalSec } from "../../domain/phases";
import { createStyles } from "../../ui/createStyles";
import { Timeline } from "../shared/Timeline";

/** The workout's timeline, dimmed after `positionSec`. */
export function PlayerTimeline({ phases, positionSec }) {
  const styles = useStyles();

  return (
    <View style={styles.frame}>
      <View>
        <Timeline phases={phases} height={TIMELINE_HEIGHTS.md} />
        <View
          style={[styles.upcoming, { left: `${(100 * positionSec) / getTotalSec(phases)}%` }]}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  frame: { padding: SPACING.xs, borderRadius: RADII.sm, backgroundColor: COLORS.backgroundBottom },
  upcoming: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    opacity: OPACITIES.upcoming,
    backgroundColor: COLORS.backgroundBottom,
  },
}));
