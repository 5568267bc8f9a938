import { COLORS } from "../constants/colors";
import { ICON_SIZES, SIZES } from "../constants/sizes";
import { SPACING } from "../constants/spacing";
import { useLayout } from "../context/LayoutContext";
import { useTranslate } from "../context/TranslationContext";
import { AppText } from "./AppText";
import { createStyles } from "./createStyles";
import { Icon } from "./Icon";
import { RepeatButton } from "./RepeatButton";
import { Row } from "./Row";

const CONTROLS = {
  decrease: { direction: -1, tvIcon: "caret-back", touchIcon: "remove" },
  increase: { direction: 1, tvIcon: "caret-forward", touchIcon: "add" },
};

const TEXT_VARIANTS_BY_SIZE = { sm: "bodyBold", md: "numeralSm", lg: "numeralXl" };

/** A value between arrows on a TV, or between − and + buttons on a phone. Goes in an Adjustable. */
export function Stepper({ focusId, label, valueText, isFocused, size = "md", onStep }) {
  const styles = useStyles();
  const t = useTranslate();
  const { isTV } = useLayout();

  function renderControl(name) {
    const { direction, tvIcon, touchIcon } = CONTROLS[name];
    if (isTV) {
      const color = isFocused ? COLORS.text : COLORS.border;
      return (
        <Icon name={tvIcon} size={size === "lg" ? ICON_SIZES.xl : ICON_SIZES.sm} color={color} />
      );
    }
    return (
      <RepeatButton
        focusId={`${focusId}:${name}`}
        icon={touchIcon}
        label={t(`common.${name}`, { label })}
        onPress={(isFast) => onStep(direction, isFast)}
      />
    );
  }

  return (
    <Row gap={isTV && size !== "sm" ? SPACING.md : 0}>
      {renderControl("decrease")}
      <AppText variant={TEXT_VARIANTS_BY_SIZE[size]} align="center" style={styles[size]}>
        {valueText}
      </AppText>
      {renderControl("increase")}
    </Row>
  );
}

const useStyles = createStyles((layout) => ({
  sm: { width: SIZES.stepperValueWidth.sm },
  md: { width: SIZES.stepperValueWidth.md },
  lg: { width: layout.select(SIZES.stepperValueWidth.lg) },
}));
