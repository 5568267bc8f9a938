import { COLORS } from "../../constants/colors";
import { VOLUME_LIMITS } from "../../constants/limits";
import { SIZES } from "../../constants/sizes";
import { useServices } from "../../context/ServicesContext";
import { useTranslate } from "../../context/TranslationContext";
import { stepValue } from "../../domain/values";
import { useSettingControl } from "../../hooks/shared/useSettingControl";
import { Adjustable } from "../../ui/Adjustable";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Row } from "../../ui/Row";
import { Slider } from "../../ui/Slider";

/** The volume setting `name`: `renderTitle(isFocused)`, then a slider and its value. */
export function VolumeControl({ name, renderTitle, sliderStyle, ...adjustableProps }) {
  const styles = useStyles();
  const t = useTranslate();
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
      onStep={stepVolume}
      {...adjustableProps}
    >
      {(isFocused) => (
        <>
          {renderTitle(isFocused)}
          <Row style={sliderStyle}>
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

const useStyles = createStyles(() => ({ value: { width: SIZES.settingsValueWidth } }));
