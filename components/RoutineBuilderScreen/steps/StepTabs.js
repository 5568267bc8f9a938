import { View } from "react-native";
import { COLORS } from "../../../constants/colors";
import { RADII } from "../../../constants/radii";
import { ICON_SIZES, SIZES } from "../../../constants/sizes";
import { SPACING } from "../../../constants/spacing";
import { useLayout } from "../../../context/LayoutContext";
import { useTranslate } from "../../../context/TranslationContext";
import { FOCUS_IDS } from "../../../hooks/RoutineBuilderScreen/focusIds";
import { AppText } from "../../../ui/AppText";
import { createStyles } from "../../../ui/createStyles";
import { Focusable } from "../../../ui/Focusable";
import { Icon } from "../../../ui/Icon";
import { Row } from "../../../ui/Row";

function StepLabel({ number, label, isCurrent, isPassed, isFocused }) {
  const styles = useStyles();

  const color = isCurrent || isFocused ? COLORS.text : COLORS.textSecondary;

  return (
    <>
      <View style={[styles.marker, isCurrent && styles.currentMarker]}>
        {isPassed ? (
          <Icon name="checkmark" size={ICON_SIZES.xs} />
        ) : (
          <AppText variant="tabLabel" color={isCurrent ? COLORS.onAccent : COLORS.text}>
            {number}
          </AppText>
        )}
      </View>
      <AppText variant="tabLabel" color={color}>
        {label}
      </AppText>
    </>
  );
}

function StepTab({ step, index, currentIndex, isWizard, isInteractive, onOpen }) {
  const styles = useStyles();
  const t = useTranslate();
  const label = t(`fields.${step}`);
  const isCurrent = index === currentIndex;
  const isPassed = isWizard && index < currentIndex;
  const labelProps = { number: index + 1, label, isCurrent, isPassed };

  if (!isInteractive) {
    return (
      <View style={styles.tab}>
        <StepLabel {...labelProps} />
      </View>
    );
  }
  return (
    <Focusable
      focusId={FOCUS_IDS.getStepTab(step)}
      role="tab"
      label={label}
      aria-selected={isCurrent}
      radius={RADII.pill}
      style={styles.tab}
      onPress={() => onOpen(step)}
    >
      {(isFocused) => <StepLabel isFocused={isFocused} {...labelProps} />}
    </Focusable>
  );
}

/** The steps, each of which opens. In a TV's wizard they only show progress. */
export function StepTabs({ builder: { steps, view, isWizard, openStep } }) {
  const styles = useStyles();
  const isInteractive = !useLayout().isTV || !isWizard;

  return (
    <Row gap={0} role={isInteractive ? "tablist" : undefined} style={styles.tabs}>
      {steps.map((step, index) => (
        <StepTab
          key={step}
          step={step}
          index={index}
          currentIndex={steps.indexOf(view.step)}
          isWizard={isWizard}
          isInteractive={isInteractive}
          onOpen={openStep}
        />
      ))}
    </Row>
  );
}

const useStyles = createStyles((layout) => {
  const markerSide = layout.select(SIZES.stepMarker);
  return {
    tabs: { justifyContent: "space-around", gap: layout.isPortrait ? 0 : SPACING.xs },
    tab: {
      flexDirection: layout.isTV ? "row" : "column",
      alignItems: "center",
      justifyContent: "center",
      gap: layout.select({ tv: SPACING.xs + SPACING.xxs, phone: SPACING.xxs }),
      minWidth: SIZES.touchTarget,
      height: layout.select({ tv: SIZES.tvTab, phone: SIZES.touchTarget }),
      paddingHorizontal: layout.select({ tv: SPACING.sm, phone: 0 }),
    },
    marker: {
      width: markerSide,
      height: markerSide,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: RADII.pill,
      backgroundColor: COLORS.control,
    },
    currentMarker: { backgroundColor: COLORS.accent },
  };
});
