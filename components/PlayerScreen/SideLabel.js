import { PHASE_COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radii";
import { ICON_SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useTranslate } from "../../context/TranslationContext";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Icon } from "../../ui/Icon";
import { Row } from "../../ui/Row";

/** `side` is "left", "right", or "switch" just after the midpoint. */
export function SideLabel({ side, kind }) {
  const styles = useStyles();
  const t = useTranslate();
  const { text, background } = PHASE_COLORS[kind];

  return (
    <Row gap={SPACING.sm} style={[styles.pill, { backgroundColor: text }]}>
      {side === "switch" && <Icon name="swap-horizontal" size={ICON_SIZES.sm} color={background} />}
      <AppText testID="side" variant="playerLabel" color={background}>
        {t(`player.sides.${side}`)}
      </AppText>
    </Row>
  );
}

const useStyles = createStyles(() => ({
  pill: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xxs, borderRadius: RADII.pill },
}));
