import { View } from "react-native";
import { COLORS, PHASE_COLORS } from "../../constants/colors";
import { VALUE_LIMITS } from "../../constants/limits";
import { RADII } from "../../constants/radii";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { useTranslate } from "../../context/TranslationContext";
import { usePresetValue } from "../../context/userData";
import { useValueControl } from "../../hooks/shared/useValueControl";
import { getExerciseName } from "../../i18n/describeWorkout";
import { Adjustable } from "../../ui/Adjustable";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Focusable } from "../../ui/Focusable";
import { Icon } from "../../ui/Icon";
import { Stepper } from "../../ui/Stepper";

const MARKER_COLORS = {
  workSec: PHASE_COLORS.work.segment,
  restSec: PHASE_COLORS.rest.segment,
  rounds: COLORS.textSecondary,
  recoverySec: PHASE_COLORS.recovery.segment,
};

function RowTitle({ label, markerColor }) {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.marker, { backgroundColor: markerColor }]} />
      <AppText variant="label" style={styles.title}>
        {label}
      </AppText>
    </>
  );
}

function ValueRow({ preset, field, label, onChange, onLongPress }) {
  const styles = useStyles();
  const value = usePresetValue(preset, field);
  const unit = field === "rounds" ? "count" : "seconds";
  const control = useValueControl({
    focusId: field,
    label,
    value,
    unit,
    limits: VALUE_LIMITS[field],
    onChange: (nextValue) => onChange({ [field]: nextValue }),
  });

  return (
    <Adjustable
      containerStyle={styles.slot}
      style={styles.row}
      onLongPress={onLongPress}
      {...control}
    >
      {(isFocused) => (
        <>
          <RowTitle label={control.label} markerColor={MARKER_COLORS[field]} />
          <Stepper isFocused={isFocused} {...control} />
        </>
      )}
    </Adjustable>
  );
}

function ExercisesRow({ exerciseIds, ...focusableProps }) {
  const styles = useStyles();
  const t = useTranslate();
  const label = t("fields.exercises");
  const names = exerciseIds.map((exerciseId) => getExerciseName(t, exerciseId)).join(", ");

  return (
    <Focusable
      focusId="exercises"
      label={`${label}, ${names || t("common.none")}`}
      style={[styles.row, styles.slot]}
      {...focusableProps}
    >
      {(isFocused) => (
        <>
          <RowTitle label={label} markerColor={COLORS.accent} />
          <AppText
            variant="caption"
            align="right"
            color={isFocused ? COLORS.text : COLORS.textSecondary}
            style={styles.names}
          >
            {exerciseIds.length === 0
              ? t("common.none")
              : t("editor.chosen", { count: exerciseIds.length })}
          </AppText>
          <Icon name="chevron-forward" />
        </>
      )}
    </Focusable>
  );
}

/** The adjustable rows of a preset. Holding OK on any of them restores the original values. */
export function PresetRows({ preset, exerciseIds, onChange, onOpenPicker, onRestore }) {
  const styles = useStyles();
  const t = useTranslate();
  const onLongPress = useLayout().isTV ? onRestore : undefined;

  return (
    <>
      {preset.fields.map((field) => (
        <ValueRow
          key={field}
          preset={preset}
          field={field}
          label={t(preset.format === "emom" ? "fields.minutes" : `fields.${field}`)}
          onChange={onChange}
          onLongPress={onLongPress}
        />
      ))}
      {preset.hasEditableExercises && (
        <ExercisesRow exerciseIds={exerciseIds} onPress={onOpenPicker} onLongPress={onLongPress} />
      )}
      {preset.format === "emom" && (
        <AppText color={COLORS.textSecondary} style={styles.note}>
          {t("editor.emomNote")}
        </AppText>
      )}
    </>
  );
}

const useStyles = createStyles((layout) => ({
  // On a phone the list of exercises below the rows follows their values, and must not resize them.
  slot: {
    flexGrow: layout.isTV ? 1 : 0,
    minHeight: layout.select(SIZES.rowHeight),
    maxHeight: layout.isTV ? SIZES.maxRowHeight : undefined,
  },
  row: {
    flexGrow: 1,
    flexDirection: "row",
    // With large text the stepper may go under the title.
    ...(layout.hasLargeText && {
      flexWrap: "wrap",
      justifyContent: "flex-end",
      paddingVertical: SPACING.sm,
      rowGap: 0,
    }),
    alignItems: "center",
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: layout.select({ tv: SPACING.lg, phone: SPACING.sm }),
    backgroundColor: COLORS.surface,
  },
  marker: { width: SIZES.markerWidth, height: SIZES.markerHeight, borderRadius: RADII.xs },
  title: { flexGrow: 1 },
  names: { flexShrink: 1 },
  note: { padding: SPACING.lg },
}));
