import { COLORS } from "../constants/colors";
import { RADII } from "../constants/radii";
import { SIZES } from "../constants/sizes";
import { SPACING } from "../constants/spacing";
import { AppText } from "./AppText";
import { createStyles } from "./createStyles";
import { Focusable } from "./Focusable";
import { Row } from "./Row";

/** A phone's choice of one of a few `options`, each named by `getLabel(option)`. */
export function SegmentedControl({ focusId, options, value, getLabel, onChange, style }) {
  const styles = useStyles();

  return (
    <Row gap={0} role="radiogroup" style={[styles.track, style]}>
      {options.map((option) => (
        <Focusable
          key={option}
          focusId={`${focusId}:${option}`}
          role="radio"
          label={getLabel(option)}
          aria-checked={option === value}
          radius={RADII.pill}
          style={[styles.option, option === value && styles.selectedOption]}
          onPress={() => onChange(option)}
        >
          {() => (
            <AppText
              variant="bodyBold"
              color={option === value ? COLORS.onAccent : COLORS.textSecondary}
            >
              {getLabel(option)}
            </AppText>
          )}
        </Focusable>
      ))}
    </Row>
  );
}

const useStyles = createStyles(() => ({
  track: { flexWrap: "wrap", borderRadius: RADII.xl, backgroundColor: COLORS.surfaceInset },
  option: {
    flexGrow: 1,
    minWidth: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
  },
  selectedOption: { backgroundColor: COLORS.accent },
}));
