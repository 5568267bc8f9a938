import { COLORS } from "../constants/colors";
import { OPACITIES } from "../constants/opacities";
import { RADII } from "../constants/radii";
import { ICON_SIZES, SIZES } from "../constants/sizes";
import { SPACING } from "../constants/spacing";
import { useLayout } from "../context/LayoutContext";
import { useServices } from "../context/ServicesContext";
import { useTranslate } from "../context/TranslationContext";
import { AppText } from "./AppText";
import { createStyles } from "./createStyles";
import { Focusable } from "./Focusable";
import { Icon } from "./Icon";
import { Row } from "./Row";

const SOLID_ACCENT = { color: COLORS.onAccent, backgroundColor: COLORS.accent };
const TINTED_ACCENT = { color: COLORS.accent, backgroundColor: COLORS.surfaceRaised };
const FOCUSED = { color: COLORS.text, backgroundColor: COLORS.surfaceFocused };

function createPlainAppearance(color) {
  return { base: { color, backgroundColor: COLORS.transparent }, focused: FOCUSED };
}

// On a TV the focused control is the brightest, so a primary button is solid only while focused.
const APPEARANCES = {
  primary: { tv: TINTED_ACCENT, phone: SOLID_ACCENT, focused: SOLID_ACCENT },
  secondary: { base: { color: COLORS.text, backgroundColor: COLORS.control }, focused: FOCUSED },
  danger: {
    base: { color: COLORS.danger, backgroundColor: COLORS.dangerSurface },
    focused: { color: COLORS.onAccent, backgroundColor: COLORS.danger },
  },
  warning: {
    base: { color: COLORS.warning, backgroundColor: COLORS.warningSurface },
    focused: { color: COLORS.onAccent, backgroundColor: COLORS.warning },
  },
  plain: createPlainAppearance(COLORS.text),
  plainAccent: createPlainAppearance(COLORS.accent),
  plainDanger: createPlainAppearance(COLORS.danger),
};

/**
 * A pill button, a round one with `isIconOnly`, or a left-aligned one with `isMenuRow`. With
 * `isDisabled` it is dimmed and sounds the limit tone or calls `onDisabledPress`. It sets no
 * disabled state, because Android cannot focus a disabled view.
 */
export function Button({
  label,
  accessibleLabel = label,
  icon,
  trailingIcon,
  variant = "secondary",
  isIconOnly = false,
  isMenuRow = false,
  isDisabled = false,
  style,
  onPress,
  onDisabledPress,
  ...focusableProps
}) {
  const styles = useStyles();
  const layout = useLayout();
  const t = useTranslate();
  const { audio } = useServices();
  const appearance = APPEARANCES[variant];
  const base = appearance.base ?? layout.select(appearance);
  const iconSize = isIconOnly || isMenuRow ? ICON_SIZES.md : ICON_SIZES.sm;

  return (
    <Focusable
      label={isDisabled ? t("common.unavailable", { label: accessibleLabel }) : accessibleLabel}
      radius={RADII.pill}
      onPress={isDisabled ? (onDisabledPress ?? audio.playLimitTone) : onPress}
      style={[
        styles.button,
        !isIconOnly && (isMenuRow ? styles.menuRow : styles.labelled),
        { backgroundColor: base.backgroundColor },
        style,
      ]}
      focusedStyle={{ backgroundColor: appearance.focused.backgroundColor }}
      {...focusableProps}
    >
      {(isFocused) => {
        const { color } = isFocused ? appearance.focused : base;
        return (
          <Row
            gap={isMenuRow ? SPACING.xl : SPACING.sm}
            style={[styles.content, isDisabled && styles.disabled]}
          >
            {icon && (isIconOnly || isMenuRow || !layout.hasLargeText) && (
              <Icon name={icon} size={iconSize} color={color} />
            )}
            {!isIconOnly && (
              <AppText variant="label" color={color} style={styles.label}>
                {label}
              </AppText>
            )}
            {trailingIcon && <Icon name={trailingIcon} size={ICON_SIZES.xs} color={color} />}
          </Row>
        );
      }}
    </Focusable>
  );
}

const useStyles = createStyles((layout) => {
  const side = layout.select({ tv: SIZES.tvControl, phone: SIZES.touchTarget });
  return {
    button: { minWidth: side, minHeight: side, alignItems: "center", justifyContent: "center" },
    labelled: {
      paddingHorizontal: layout.select({ tv: SPACING.xl, phone: SPACING.lg }),
      paddingVertical: SPACING.xs,
    },
    menuRow: {
      alignItems: "flex-start",
      paddingHorizontal: SPACING.sm,
      paddingVertical: SPACING.xs,
    },
    content: { maxWidth: "100%" },
    label: { flexShrink: 1 },
    disabled: { opacity: OPACITIES.disabled },
  };
});
