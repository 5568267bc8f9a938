import { Slider } from "@miblanchard/react-native-slider";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { VOLUME_LIMITS } from "../../constants/limits";
import { RADII } from "../../constants/radii";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { stepValue } from "../../domain/values";
import { useSettingControl } from "../../hooks/SettingsScreen/useSettingControl";
import { useLimitedStep } from "../../hooks/shared/useLimitedStep";
import { Adjustable } from "../../ui/Adjustable";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Row } from "../../ui/Row";
import { SettingTitle } from "./SettingTitle";
import { useRowStyles } from "./useRowStyles";

const THUMB_TOUCH_SIZE = { width: SIZES.touchTarget, height: SIZES.touchTarget };

export function VolumeRow({ name, channel }) {
  const styles = useStyles();
  const rowStyles = useRowStyles();
  const { t } = useTranslation();
  const { isTV } = useLayout();
  const [volume, setVolume] = useSettingControl(name, channel);
  const step = useLimitedStep(volume, VOLUME_LIMITS, (stepCount) =>
    setVolume(stepValue(volume, stepCount, VOLUME_LIMITS)),
  );
  const { min, max } = VOLUME_LIMITS;

  return (
    <Adjustable
      focusId={name}
      label={t(`settings.${name}.title`)}
      valueText={String(volume)}
      range={{ min, max, now: volume }}
      style={rowStyles.row}
      onStep={step}
    >
      {(isFocused) => (
        <>
          <SettingTitle name={name} isFocused={isFocused} />
          <Row style={styles.control}>
            <View testID={`${name}-slider`} style={styles.slider}>
              <Slider
                value={volume}
                minimumValue={min}
                maximumValue={max}
                step={VOLUME_LIMITS.step}
                disabled={isTV}
                onValueChange={([nextVolume]) => setVolume(nextVolume)}
                minimumTrackTintColor={isFocused ? COLORS.text : COLORS.accent}
                maximumTrackTintColor={COLORS.controlStrong}
                thumbTintColor={COLORS.text}
                thumbTouchSize={THUMB_TOUCH_SIZE}
                trackStyle={styles.track}
                thumbStyle={styles.thumb}
              />
            </View>
            <AppText variant="numeralSm" align="right" style={styles.value}>
              {volume}
            </AppText>
          </Row>
        </>
      )}
    </Adjustable>
  );
}

const useStyles = createStyles((layout) => {
  const thumbSide = layout.select({ tv: SIZES.sliderTrack, phone: SIZES.sliderThumb });
  return {
    control: {
      width: layout.select({ tv: "66%", portrait: "100%", landscape: "48%" }),
      paddingHorizontal: layout.select({ tv: SPACING.sm, phone: SPACING.xs }),
    },
    slider: { flex: 1 },
    track: { height: SIZES.sliderTrack, borderRadius: RADII.pill },
    thumb: {
      width: thumbSide,
      height: thumbSide,
      borderRadius: RADII.pill,
      opacity: layout.isTV ? 0 : 1,
    },
    value: { width: SIZES.settingsValueWidth },
  };
});
