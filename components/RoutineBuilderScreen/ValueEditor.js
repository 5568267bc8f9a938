import { memo } from "react";
import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radii";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useTranslate } from "../../context/TranslationContext";
import { roundToLimits } from "../../domain/values";
import { useLatestCallback } from "../../hooks/shared/useLatestCallback";
import { formatValue, useValueControl } from "../../hooks/shared/useValueControl";
import { Adjustable } from "../../ui/Adjustable";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Focusable } from "../../ui/Focusable";
import { Stepper } from "../../ui/Stepper";

const CHIPS_PER_ROW = 5;

// Each list is in order of preference; the first ten that the limits allow are offered.
const COMMON_VALUES = {
  seconds: [0, 10, 20, 30, 45, 60, 120, 180, 240, 300, 600, 900, 1200, 1800, 720],
  reps: [5, 6, 8, 10, 12, 15, 20, 25, 30, 50],
  count: [1, 2, 3, 4, 5, 6, 8, 10, 12, 20],
};

function listCommonValues(unit, limits) {
  return COMMON_VALUES[unit]
    .filter((value) => roundToLimits(value, limits) === value)
    .slice(0, 2 * CHIPS_PER_ROW)
    .sort((first, second) => first - second);
}

const ValueChip = memo(function ValueChip({ focusId, value, unit, isSelected, onSelect }) {
  const styles = useStyles();
  const t = useTranslate();
  const text = formatValue(t, value, unit === "reps" ? "count" : unit);

  return (
    <View style={styles.chipCell}>
      <Focusable
        focusId={focusId}
        role="radio"
        label={text}
        aria-checked={isSelected}
        radius={RADII.md}
        style={[styles.chip, isSelected && styles.selectedChip]}
        onPress={() => onSelect(value)}
      >
        {() => (
          <AppText variant="numeralXs" color={isSelected ? COLORS.onAccent : COLORS.text}>
            {text}
          </AppText>
        )}
      </Focusable>
    </View>
  );
});

/** A phone's editor of one value: a large stepper, and common values that take one tap. */
export function ValueEditor(valueProps) {
  const styles = useStyles();
  const { focusId, value, unit, limits } = valueProps;
  const control = useValueControl(valueProps);
  const selectValue = useLatestCallback(valueProps.onChange);

  return (
    <View style={styles.editor}>
      <Adjustable {...control}>{() => <Stepper size="lg" {...control} />}</Adjustable>
      <View style={styles.chips}>
        {listCommonValues(unit, limits).map((commonValue) => (
          <ValueChip
            key={commonValue}
            focusId={`${focusId}:${commonValue}`}
            value={commonValue}
            unit={unit}
            isSelected={commonValue === value}
            onSelect={selectValue}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((layout) => {
  const isStacked = layout.isPortrait || layout.isTablet;
  return {
    editor: {
      flexDirection: isStacked ? "column" : "row",
      alignItems: "center",
      gap: isStacked ? SPACING.md : SPACING.sm,
    },
    chips: {
      ...(isStacked ? { alignSelf: "stretch" } : { flex: 1 }),
      flexDirection: "row",
      flexWrap: "wrap",
    },
    chipCell: { width: `${100 / CHIPS_PER_ROW}%`, padding: SPACING.xxs + 1 },
    chip: {
      height: SIZES.touchTarget,
      alignItems: "center",
      justifyContent: "center",
      backgroundColor: COLORS.control,
    },
    selectedChip: { backgroundColor: COLORS.accent },
  };
});
