import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radii";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { useServices } from "../../context/ServicesContext";
import { useTranslate } from "../../context/TranslationContext";
import { SETTING_OPTIONS } from "../../domain/settings";
import { useSettingControl } from "../../hooks/shared/useSettingControl";
import { Adjustable } from "../../ui/Adjustable";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Row } from "../../ui/Row";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { SettingTitle } from "./SettingTitle";
import { hasStackedRows, useRowStyles } from "./useRowStyles";

// On a TV only the focused row has a solid fill, so that it stays the brightest thing on screen.
function RemoteOptions({ options, value, getLabel, isFocused }) {
  const styles = useStyles();
  const selectedColor = isFocused ? COLORS.onAccent : COLORS.text;
  const otherColor = isFocused ? COLORS.text : COLORS.textSecondary;
  const selectedStyle = isFocused ? styles.focusedSelection : styles.selection;

  return (
    <Row gap={0}>
      {options.map((option) => (
        <View key={option} style={[styles.option, option === value && selectedStyle]}>
          <AppText variant="bodyBold" color={option === value ? selectedColor : otherColor}>
            {getLabel(option)}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

/** A setting with a few options. Left and Right step through them, OK cycles, and a tap picks. */
export function ChoiceRow({ name, onFocus }) {
  const styles = useStyles();
  const rowStyles = useRowStyles();
  const t = useTranslate();
  const { isTV } = useLayout();
  const { audio } = useServices();
  const [value, setValue] = useSettingControl(name);
  const options = SETTING_OPTIONS[name];
  const index = options.indexOf(value);
  const getLabel = (option) => t(`settings.options.${option}`);
  const optionProps = { options, value, getLabel };

  function stepOption(direction) {
    if (index + direction in options) setValue(options[index + direction]);
    else audio.playLimitTone();
  }

  return (
    <Adjustable
      focusId={name}
      label={t(`settings.${name}.title`)}
      valueText={getLabel(value)}
      style={rowStyles.row}
      onStep={stepOption}
      onPress={isTV ? () => setValue(options[(index + 1) % options.length]) : undefined}
      onFocus={onFocus}
    >
      {(isFocused) => (
        <>
          <SettingTitle name={name} isFocused={isFocused} />
          {isTV ? (
            <RemoteOptions isFocused={isFocused} {...optionProps} />
          ) : (
            <SegmentedControl
              focusId={name}
              onChange={setValue}
              style={styles.segments}
              {...optionProps}
            />
          )}
        </>
      )}
    </Adjustable>
  );
}

const useStyles = createStyles((layout) => ({
  segments: hasStackedRows(layout) ? {} : { width: "48%" },
  option: {
    minWidth: SIZES.touchTarget,
    height: SIZES.tvOptionHeight,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
  },
  selection: { backgroundColor: COLORS.controlStrong },
  focusedSelection: { backgroundColor: COLORS.text },
}));
