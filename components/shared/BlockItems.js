import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { useTranslate } from "../../context/TranslationContext";
import { describeItemWithTime } from "../../i18n/describeWorkout";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Row } from "../../ui/Row";
import { Pictogram } from "./Pictogram";

// More items than this would not fit a TV's height in two columns.
const MAX_TWO_COLUMN_ITEM_COUNT = 12;

/** Every item of `block`, by pictogram and name. */
export function BlockItems({ block, isFocused }) {
  const styles = useStyles();
  const t = useTranslate();
  const { isTV, hasLargeText, select } = useLayout();
  let columnCount = hasLargeText ? 1 : 2;
  if (isTV && block.items.length > MAX_TWO_COLUMN_ITEM_COUNT) columnCount = 3;

  return (
    <View style={styles.items}>
      {block.items.map((item, index) => (
        <Row
          key={index}
          gap={SPACING.sm}
          style={[styles.item, { width: `${Math.floor(100 / columnCount)}%` }]}
        >
          <Pictogram
            figureId={item.exerciseId}
            {...select(SIZES.itemPictogram)}
            color={isFocused ? COLORS.text : COLORS.accent}
          />
          <AppText variant="caption" style={styles.name}>
            {describeItemWithTime(t, block, item)}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

const useStyles = createStyles(() => ({
  items: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.xs },
  item: { paddingRight: SPACING.xs },
  name: { flex: 1 },
}));
