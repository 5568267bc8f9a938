import { memo } from "react";
import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { OPACITIES } from "../../constants/opacities";
import { RADII } from "../../constants/radii";
import { TIMELINE_HEIGHTS } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { getTimelineRatio } from "../../domain/progress";
import { useSessionValue } from "../../hooks/PlayerScreen/useSessionValue";
import { createStyles } from "../../ui/createStyles";
import { Timeline } from "../shared/Timeline";

function UpcomingOverlay({ session }) {
  const { phases } = session;
  const ratio = useSessionValue(session, (snapshot) => getTimelineRatio(phases, snapshot));
  return <View style={[useStyles().upcoming, { left: `${100 * ratio}%` }]} />;
}

/** The workout's timeline, dimmed after the current position. */
export const PlayerTimeline = memo(function PlayerTimeline({ session }) {
  const styles = useStyles();

  return (
    <View style={styles.frame}>
      <View>
        <Timeline segments={session.phases} height={TIMELINE_HEIGHTS.md} />
        <UpcomingOverlay session={session} />
      </View>
    </View>
  );
});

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
