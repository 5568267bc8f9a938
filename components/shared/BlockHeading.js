import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { useTranslate } from "../../context/TranslationContext";
import { listExerciseIds } from "../../domain/blocks";
import { getBlockSegments, sumSegments } from "../../domain/segments";
import { describeBlock, getBlockTitle } from "../../i18n/describeWorkout";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Row } from "../../ui/Row";
import { formatTotal } from "../../utils/formatDuration";
import { PictogramStrip } from "./PictogramStrip";

// Below this width, at the current text size, the text needs the pictogram's space.
const MIN_WIDTH_WITH_PICTOGRAM = 380;

function formatBlockTotal(block) {
  return formatTotal(sumSegments(getBlockSegments(block)));
}

/** Returns the accessible name of a block's card. */
export function getBlockLabel(t, block, index) {
  const title = t("block.numbered", { title: getBlockTitle(t, block), number: index + 1 });
  return [title, describeBlock(t, block), formatBlockTotal(block)].join(", ");
}

/** The title, description, first pictograms and total of `block`. */
export function BlockHeading({ block, isFocused = false, hasPictograms = true }) {
  const styles = useStyles();
  const t = useTranslate();
  const { isTV, isPortrait, width, fontScale } = useLayout();
  const listWidth = isPortrait ? width : width / 2;
  const isWide = isTV || listWidth / fontScale >= MIN_WIDTH_WITH_PICTOGRAM;
  const exerciseIds = listExerciseIds([block]).slice(0, isTV ? 3 : 1);

  return (
    <Row gap={isTV ? SPACING.lg : SPACING.sm} style={styles.heading}>
      <View style={styles.text}>
        <AppText variant="label">{getBlockTitle(t, block)}</AppText>
        <AppText variant="caption" color={isFocused ? COLORS.text : COLORS.textSecondary}>
          {describeBlock(t, block)}
        </AppText>
      </View>
      {hasPictograms && isWide && (
        <PictogramStrip exerciseIds={exerciseIds} color={isFocused ? COLORS.text : COLORS.accent} />
      )}
      <AppText variant="numeralSm" align="right" style={styles.total}>
        {formatBlockTotal(block)}
      </AppText>
    </Row>
  );
}

const useStyles = createStyles((layout) => ({
  heading: { flexGrow: 1, flexShrink: 1 },
  text: { flex: 1 },
  total: { minWidth: layout.select(SIZES.blockTotalWidth) },
}));
