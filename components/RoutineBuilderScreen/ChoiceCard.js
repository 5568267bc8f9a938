import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radii";
import { TILE_SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Focusable } from "../../ui/Focusable";
import { Icon } from "../../ui/Icon";
import { IconTile } from "../../ui/IconTile";
import { Row } from "../../ui/Row";

/** One way that a block can run: its name, a sentence, and the `pattern` of what plays. */
export function ChoiceCard({
  icon,
  name,
  description,
  pattern,
  isSelected,
  style,
  ...focusableProps
}) {
  const styles = useStyles();
  const { isTV } = useLayout();
  const title = (
    <AppText variant="heading" style={styles.title}>
      {name}
    </AppText>
  );

  return (
    <Focusable
      role="radio"
      label={`${name}, ${description}`}
      aria-checked={isSelected}
      style={[styles.card, isSelected && !isTV && styles.selectedCard, style]}
      {...focusableProps}
    >
      {(isFocused) => (
        <>
          <Row style={styles.header}>
            <IconTile
              name={icon}
              size={isTV ? TILE_SIZES.lg : TILE_SIZES.md}
              tone={isFocused ? "focused" : "accent"}
            />
            {!isTV && title}
            {isSelected && (
              <Icon name="checkmark-circle" color={isFocused ? COLORS.text : COLORS.accent} />
            )}
          </Row>
          {isTV && <View>{title}</View>}
          <AppText
            color={isFocused ? COLORS.text : COLORS.textSecondary}
            style={styles.description}
          >
            {description}
          </AppText>
          <View style={styles.pattern}>
            <AppText variant="captionBold" align="center">
              {pattern}
            </AppText>
          </View>
        </>
      )}
    </Focusable>
  );
}

const useStyles = createStyles((layout) => ({
  card: {
    gap: layout.select({ tv: SPACING.sm, phone: SPACING.xs + SPACING.xxs }),
    padding: layout.select({ tv: SPACING.lg, phone: SPACING.md }),
    backgroundColor: COLORS.surface,
  },
  selectedCard: { backgroundColor: COLORS.surfaceSelected },
  header: { justifyContent: "space-between", marginBottom: layout.isTV ? SPACING.sm : 0 },
  title: layout.isTV ? {} : { flex: 1 },
  description: { flexGrow: 1 },
  pattern: {
    paddingVertical: layout.select({ tv: SPACING.sm, phone: SPACING.xs }),
    borderRadius: RADII.md,
    backgroundColor: COLORS.surfaceInset,
  },
}));
