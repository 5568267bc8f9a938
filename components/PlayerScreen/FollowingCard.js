import { memo } from "react";
import { COLORS, PHASE_COLORS } from "../../constants/colors";
import { FORMAT_ICONS } from "../../constants/formatIcons";
import { RADII } from "../../constants/radii";
import { ICON_SIZES, SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { useTranslate } from "../../context/TranslationContext";
import { isListed } from "../../domain/blocks";
import { isPlainInterval } from "../../domain/exercises";
import { describeItem, getBlockTitle } from "../../i18n/describeWorkout";
import { AppText, getFontSize } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Icon } from "../../ui/Icon";
import { Row } from "../../ui/Row";
import { fitFontSize } from "../../utils/fitFontSize";
import { formatDuration } from "../../utils/formatDuration";
import { Pictogram } from "../shared/Pictogram";

// The padding, the gaps, the label and the pictogram.
const RESERVED_WIDTH = 2 * SPACING.lg + 2 * SPACING.md + 42 + SIZES.rowPictogram.width;

/** Returns the { title, figureId, icon } of `phase`, which is null at the end of the workout. */
function describePhase(t, phase) {
  if (!phase) return { title: t("player.finish"), icon: "flag" };
  if (isListed(phase.block)) {
    return { title: getBlockTitle(t, phase.block), icon: FORMAT_ICONS[phase.block.format] };
  }
  const [item] = phase.items;
  const time = formatDuration(phase.durationSec);
  if (!item?.exerciseId) return { title: `${t(`phases.${phase.kind}`)} ${time}` };
  const name = describeItem(t, item);
  return {
    title: isPlainInterval(item) && !item.repCount ? `${name} ${time}` : name,
    figureId: item.exerciseId,
  };
}

/** What comes after the featured exercise: another exercise, a block, a plain phase, or the finish. */
export const FollowingCard = memo(function FollowingCard({
  width,
  phase,
  featuredPhase,
  followingPhase,
}) {
  const styles = useStyles();
  const t = useTranslate();
  const layout = useLayout();
  const color = PHASE_COLORS[phase.kind].text;
  const { title, figureId, icon } = describePhase(t, followingPhase);
  const isAfterUpcoming = featuredPhase !== phase && featuredPhase.items[0].exerciseId !== null;
  const fontSize = fitFontSize(title, {
    width: width - RESERVED_WIDTH,
    maxSize: getFontSize("followingName", layout),
    lineCount: 2,
  });

  return (
    <Row style={styles.card}>
      <AppText variant="statLabel" color={color}>
        {t(isAfterUpcoming ? "player.then" : "player.next")}
      </AppText>
      <AppText
        testID="following-name"
        variant="followingName"
        color={color}
        fontSize={fontSize}
        style={styles.title}
      >
        {title}
      </AppText>
      {figureId && <Pictogram figureId={figureId} {...SIZES.rowPictogram} color={color} />}
      {icon && <Icon name={icon} size={ICON_SIZES.lg} color={color} />}
    </Row>
  );
});

const useStyles = createStyles((layout) => ({
  card: {
    height: layout.select(SIZES.playerBarHeight),
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.lg,
    backgroundColor: COLORS.playerInset,
  },
  title: { flex: 1 },
}));
