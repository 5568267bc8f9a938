import { memo } from "react";
import { useTranslation } from "react-i18next";
import { COLORS, PHASE_COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radii";
import { ICON_SIZES, PICTOGRAM_SIZES, SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { getExercise } from "../../domain/exercises";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Icon } from "../../ui/Icon";
import { Row } from "../../ui/Row";
import { formatDuration } from "../../utils/formatDuration";
import { Pictogram } from "../shared/Pictogram";

/** What comes after the featured exercise: another exercise, a plain phase, or the finish. */
export const FollowingCard = memo(function FollowingCard({
  phaseKind,
  followingPhase,
  isAfterUpcoming,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isTV, scale } = useLayout();
  const color = PHASE_COLORS[phaseKind].text;
  const exercise = getExercise(followingPhase?.exerciseId);

  function getTitle() {
    if (!followingPhase) return t("player.finish");
    return (
      exercise?.name ??
      `${t(`phases.${followingPhase.kind}`)} ${formatDuration(followingPhase.durationSec)}`
    );
  }

  return (
    <Row style={styles.card}>
      <AppText variant="overline" color={color}>
        {t(isAfterUpcoming ? "player.then" : "player.next")}
      </AppText>
      <AppText variant="heading" color={color} numberOfLines={1} style={styles.title}>
        {getTitle()}
      </AppText>
      {exercise && (
        <Pictogram
          exerciseId={exercise.id}
          size={(isTV ? PICTOGRAM_SIZES.md : PICTOGRAM_SIZES.sm) * scale}
          color={color}
        />
      )}
      {!followingPhase && <Icon name="flag" size={ICON_SIZES.lg} color={color} />}
    </Row>
  );
});

const useStyles = createStyles((layout) => ({
  card: {
    height: layout.select(SIZES.followingCardHeight),
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.lg,
    backgroundColor: COLORS.playerInset,
  },
  title: { flex: 1 },
}));
