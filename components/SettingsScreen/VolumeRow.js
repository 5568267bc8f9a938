import { useTranslation } from "react-i18next";
import { COLORS } from "../../constants/colors";
import { VOLUME_LIMITS } from "../../constants/limits";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useServices } from "../../context/ServicesContext";
import { stepValue } from "../../domain/values";
import { useSettingControl } from "../../hooks/shared/useSettingControl";
import { Adjustable } from "../../ui/Adjustable";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Row } from "../../ui/Row";
import { Slider } from "../../ui/Slider";
import { SettingTitle } from "./SettingTitle";
import { useRowStyles } from "./useRowStyles";

export function VolumeRow({ name, onFocus }) {
  const styles = useStyles();
  const rowStyles = useRowStyles();
  const { t } = useTranslation();

  const { audio } = useServices();
  const [volume, setVolume] = useSettingControl(name);
  const { min, max } = VOLUME_LIMITS;

  function stepVolume(direction) {
    const nextVolume = stepValue(volume, direction, VOLUME_LIMITS);
    if (nextVolume === volume) audio.playLimitTone();
    else setVolume(nextVolume);
  }

  return (
    <Adjustable
      focusId={name}
      label={t(`settings.${name}.title`)}
      valueText={String(volume)}
      range={{ min, max, now: volume }}
      style={rowStyles.row}
      onStep={stepVolume}
      onFocus={onFocus}
    >
      {(isFocused) => (
        <>
          <SettingTitle name={name} isFocused={isFocused} />
          <Row style={styles.control}>
            <Slider
              testID={`${name}-slider`}
              value={volume}
              limits={VOLUME_LIMITS}
              color={isFocused ? COLORS.text : COLORS.accent}
              onChange={setVolume}
            />
            <AppText variant="numeralSm" align="right" style={styles.value}>
              {volume}
            </AppText>
          </Row>
        </>
      )}
    </Adjustable>
  );
}

const useStyles = createStyles((layout) => ({
  control: {
    width: layout.select({ tv: "66%", portrait: "100%", landscape: "48%" }),
    paddingHorizontal: layout.select({ tv: SPACING.sm, phone: SPACING.xs }),
  },
  value: { width: SIZES.settingsValueWidth },
}));
