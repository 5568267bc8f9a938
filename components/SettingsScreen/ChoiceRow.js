import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radii";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { SETTING_OPTIONS } from "../../domain/settings";
import { useSettingControl } from "../../hooks/SettingsScreen/useSettingControl";
import { useLimitedStep } from "../../hooks/shared/useLimitedStep";
import { Adjustable } from "../../ui/Adjustable";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Focusable } from "../../ui/Focusable";
import { Row } from "../../ui/Row";
import { SettingTitle } from "./SettingTitle";
import { useRowStyles } from "./useRowStyles";

/** A setting with a few options. Left and Right step through them, OK cycles, and a tap picks. */
export function ChoiceRow({ name, sampleChannel }) {
  const styles = useStyles();
  const rowStyles = useRowStyles();
  const { t } = useTranslation();
  const { isTV } = useLayout();
  const [value, setValue] = useSettingControl(name, sampleChannel);
  const options = SETTING_OPTIONS[name];
  const index = options.indexOf(value);
  const indexLimits = { min: 0, max: options.length - 1, step: 1 };
  const step = useLimitedStep(index, indexLimits, (stepCount) =>
    setValue(options[index + stepCount]),
  );
  const getLabel = (option) => t(`settings.options.${option}`);

  function renderOption(option, isRowFocused) {
    const isSelected = option === value;
    const style = [
      styles.option,
      isSelected && (isRowFocused ? styles.focusedSelection : styles.selection),
    ];
    const unselectedColor = isRowFocused ? COLORS.text : COLORS.textSecondary;
    const selectedColor = isTV && !isRowFocused ? COLORS.text : COLORS.onAccent;
    const text = (
      <AppText
        variant="bodyBold"
        numberOfLines={1}
        color={isSelected ? selectedColor : unselectedColor}
      >
        {getLabel(option)}
      </AppText>
    );
    if (isTV) {
      return (
        <View key={option} style={style}>
          {text}
        </View>
      );
    }

    return (
      <Focusable
        key={option}
        focusId={`${name}:${option}`}
        role="radio"
        label={getLabel(option)}
        aria-checked={isSelected}
        radius={RADII.pill}
        style={style}
        onPress={() => setValue(option)}
      >
        {() => text}
      </Focusable>
    );
  }

  return (
    <Adjustable
      focusId={name}
      label={t(`settings.${name}.title`)}
      valueText={getLabel(value)}
      style={rowStyles.row}
      onStep={step}
      onPress={isTV ? () => setValue(options[(index + 1) % options.length]) : undefined}
    >
      {(isFocused) => (
        <>
          <SettingTitle name={name} isFocused={isFocused} />
          <Row gap={0} style={!isTV && styles.segments}>
            {options.map((option) => renderOption(option, isFocused))}
          </Row>
        </>
      )}
    </Adjustable>
  );
}

const useStyles = createStyles((layout) => ({
  segments: { borderRadius: RADII.pill, backgroundColor: COLORS.surfaceInset },
  option: {
    // In Yoga a row with growing children takes all the width, which beside the title is too much.
    flexGrow: layout.isPortrait ? 1 : 0,
    minWidth: SIZES.touchTarget,
    height: layout.select({ tv: SIZES.tvOptionHeight, phone: SIZES.touchTarget }),
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: layout.isPhoneLandscape ? SPACING.lg : SPACING.md,
    borderRadius: RADII.pill,
  },
  // On a TV only the focused row has a solid fill, so that it stays the brightest thing on screen.
  selection: { backgroundColor: layout.select({ tv: COLORS.controlStrong, phone: COLORS.accent }) },
  focusedSelection: { backgroundColor: COLORS.text },
}));
