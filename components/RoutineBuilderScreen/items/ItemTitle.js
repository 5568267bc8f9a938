import { View } from "react-native";
import { COLORS } from "../../../constants/colors";
import { SIZES } from "../../../constants/sizes";
import { SPACING } from "../../../constants/spacing";
import { useLayout } from "../../../context/LayoutContext";
import { useTranslate } from "../../../context/TranslationContext";
import { hasWorkOverride } from "../../../domain/blocks";
import { getExerciseName } from "../../../i18n/describeWorkout";
import { AppText } from "../../../ui/AppText";
import { createStyles } from "../../../ui/createStyles";
import { Row } from "../../../ui/Row";
import { Pictogram } from "../../shared/Pictogram";

/** The pictogram and name of `item`, with its side and whether it has its own time. */
export function ItemTitle({ block, item, isFocused = false }) {
  const styles = useStyles();
  const t = useTranslate();
  const { isTV, hasLargeText } = useLayout();
  const notes = [
    item.side && t(`item.sides.${item.side}`),
    hasWorkOverride(block, item) && t("item.ownTime"),
  ];
  const note = notes.filter(Boolean).join(" · ");

  return (
    <Row gap={isTV ? SPACING.md : SPACING.sm} style={styles.title}>
      {!hasLargeText && (
        <Pictogram
          figureId={item.exerciseId}
          {...SIZES.rowPictogram}
          color={isFocused ? COLORS.text : COLORS.accent}
        />
      )}
      <View style={styles.text}>
        <AppText variant={isTV ? "label" : "bodyBold"}>
          {getExerciseName(t, item.exerciseId)}
        </AppText>
        {note !== "" && (
          <AppText variant="caption" color={isFocused ? COLORS.text : COLORS.warning}>
            {note}
          </AppText>
        )}
      </View>
    </Row>
  );
}

const useStyles = createStyles((layout) => ({
  title: { flex: 1 },
  text: {
    flex: 1,
    ...(layout.isTV && { flexDirection: "row", alignItems: "baseline", gap: SPACING.md }),
  },
}));
