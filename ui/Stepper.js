import { useTranslation } from "react-i18next";
import { COLORS } from "../constants/colors";
import { ICON_SIZES, SIZES } from "../constants/sizes";
import { SPACING } from "../constants/spacing";
import { useLayout } from "../context/LayoutContext";
import { AppText } from "./AppText";
import { createStyles } from "./createStyles";
import { Icon } from "./Icon";
import { RepeatButton } from "./RepeatButton";
import { Row } from "./Row";

const DIRECTIONS = {
  decrease: { stepCount: -1, tvIcon: "caret-back", touchIcon: "remove" },
  increase: { stepCount: 1, tvIcon: "caret-forward", touchIcon: "add" },
};

/** A value between arrows on a TV, or between − and + buttons on a phone. Goes in an Adjustable. */
export function Stepper({ label, valueText, isFocused, isLarge = false, onStep }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isTV } = useLayout();

  function renderControl(direction) {
    const { stepCount, tvIcon, touchIcon } = DIRECTIONS[direction];
    if (isTV) {
      const color = isFocused ? COLORS.text : COLORS.border;
      return <Icon name={tvIcon} size={isLarge ? ICON_SIZES.xl : ICON_SIZES.sm} color={color} />;
    }
    return (
      <RepeatButton
        icon={touchIcon}
        label={t(`common.${direction}`, { label })}
        onPress={() => onStep(stepCount)}
      />
    );
  }

  return (
    <Row gap={isTV ? SPACING.md : 0}>
      {renderControl("decrease")}
      <AppText
        variant={isLarge ? "numeralXl" : "numeralSm"}
        align="center"
        style={isLarge ? styles.largeValue : styles.value}
      >
        {valueText}
      </AppText>
      {renderControl("increase")}
    </Row>
  );
}

const useStyles = createStyles((layout) => ({
  value: { width: SIZES.stepperValueWidth },
  largeValue: { width: layout.select(SIZES.stepperLargeValueWidth) },
}));
