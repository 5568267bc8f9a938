import { View } from "react-native";
import { COLORS } from "../constants/colors";
import { RADII } from "../constants/radii";
import { SIZES } from "../constants/sizes";
import { useLayout } from "../context/LayoutContext";
import { roundToLimits } from "../domain/values";
import { useSliderTouch } from "../hooks/shared/useSliderTouch";
import { createStyles } from "./createStyles";

/** The track of a value within `limits`, for use in an Adjustable. On a phone it drags and taps. */
export function Slider({ value, limits, color, onChange, testID }) {
  const styles = useStyles();
  const { isTV } = useLayout();
  const range = limits.max - limits.min;
  const touchProps = useSliderTouch(testID, (ratio) =>
    onChange(roundToLimits(limits.min + ratio * range, limits)),
  );
  const position = `${(100 * (value - limits.min)) / range}%`;

  return (
    <View testID={testID} style={styles.slider} {...(!isTV && touchProps)}>
      <View style={styles.track}>
        <View style={[styles.fill, { width: position, backgroundColor: color }]} />
      </View>
      {!isTV && <View style={[styles.thumb, { left: position }]} />}
    </View>
  );
}

// The children take no touches, so that a touch's `locationX` is relative to the whole slider.
const useStyles = createStyles((layout) => ({
  slider: {
    flex: 1,
    height: layout.select({ tv: SIZES.sliderTrack, phone: SIZES.touchTarget }),
    marginHorizontal: layout.select({ tv: 0, phone: SIZES.sliderThumb / 2 }),
    justifyContent: "center",
  },
  track: {
    height: SIZES.sliderTrack,
    overflow: "hidden",
    borderRadius: RADII.pill,
    backgroundColor: COLORS.controlStrong,
    pointerEvents: "none",
  },
  fill: { height: "100%", borderRadius: RADII.pill },
  thumb: {
    position: "absolute",
    width: SIZES.sliderThumb,
    height: SIZES.sliderThumb,
    marginLeft: -SIZES.sliderThumb / 2,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.text,
    pointerEvents: "none",
  },
}));
