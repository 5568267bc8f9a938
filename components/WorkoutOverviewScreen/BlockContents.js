import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { hasWorkOverride } from "../../domain/blocks";
import { describeItem } from "../../i18n/describeWorkout";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Focusable } from "../../ui/Focusable";
import { Row } from "../../ui/Row";
import { formatDuration } from "../../utils/formatDuration";
import { BlockHeading, getBlockLabel } from "../shared/BlockHeading";
import { Pictogram } from "../shared/Pictogram";

const HINTS = { upDown: "scroll" };

function describeItemWithTime(t, block, item) {
  const text = describeItem(t, item);
  return hasWorkOverride(block, item) ? `${text} · ${formatDuration(item.workSec)}` : text;
}

/** A block and its items. It takes focus so that the D-pad can scroll to it. */
export function BlockContents({ block, index }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  const texts = block.items.map((item) => describeItemWithTime(t, block, item));

  return (
    <Focusable
      focusId={`block:${index}`}
      role="article"
      label={[getBlockLabel(t, block, index), ...texts].join(". ")}
      hints={HINTS}
      style={styles.card}
    >
      {(isFocused) => (
        <>
          <BlockHeading block={block} isFocused={isFocused} hasPictograms={false} />
          <View style={styles.items}>
            {block.items.map(({ exerciseId }, itemIndex) => (
              <Row
                key={itemIndex}
                gap={SPACING.sm}
                style={hasLargeText ? styles.wideItem : styles.item}
              >
                <Pictogram
                  figureId={exerciseId}
                  {...SIZES.smallPictogram}
                  color={isFocused ? COLORS.text : COLORS.accent}
                />
                <AppText variant="caption" style={styles.name}>
                  {texts[itemIndex]}
                </AppText>
              </Row>
            ))}
          </View>
        </>
      )}
    </Focusable>
  );
}

const useStyles = createStyles(() => ({
  card: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: COLORS.surface,
  },
  items: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.xs },
  item: { width: "50%", paddingRight: SPACING.xs },
  wideItem: { width: "100%" },
  name: { flex: 1 },
}));
