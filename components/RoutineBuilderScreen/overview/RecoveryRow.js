import { View } from "react-native";
import { COLORS, PHASE_COLORS } from "../../../constants/colors";
import { VALUE_LIMITS } from "../../../constants/limits";
import { RADII } from "../../../constants/radii";
import { ICON_SIZES, SIZES } from "../../../constants/sizes";
import { SPACING } from "../../../constants/spacing";
import { useLayout } from "../../../context/LayoutContext";
import { useTranslate } from "../../../context/TranslationContext";
import { findKeyIndex } from "../../../domain/draft/keys";
import { useValueControl } from "../../../hooks/shared/useValueControl";
import { Adjustable } from "../../../ui/Adjustable";
import { AppText } from "../../../ui/AppText";
import { createStyles } from "../../../ui/createStyles";
import { Focusable } from "../../../ui/Focusable";
import { Icon } from "../../../ui/Icon";
import { RowContent } from "../../../ui/RowContent";
import { Stepper } from "../../../ui/Stepper";
import { Dot } from "../../shared/Dot";
import { ValueSheet } from "../ValueSheet";

const HINTS = { leftRight: "change" };

function getValueProps(t, draft, index) {
  const block = draft.blocks[index];
  return {
    focusId: `recovery:${index}`,
    label: t("builder.recoveryAfter", { number: index + 1 }),
    value: block.recoveryAfterSec ?? 0,
    unit: "seconds",
    limits: VALUE_LIMITS.recoverySec,
    onChange: (recoveryAfterSec) =>
      draft.changeBlock(block.key, (current) => ({ ...current, recoveryAfterSec })),
  };
}

/** The recovery after the block at `index`. In move mode it takes no focus. */
export function RecoveryRow({ builder, block, index }) {
  const styles = useStyles();
  const t = useTranslate();
  const { isTV } = useLayout();
  const control = useValueControl(getValueProps(t, builder.draft, index));

  const renderContent = (isFocused) => (
    <RowContent index={index}>
      <Dot color={PHASE_COLORS.recovery.segment} />
      <AppText variant="caption" color={isFocused ? COLORS.text : COLORS.textSecondary}>
        {t("phases.recovery")}
      </AppText>
      {isTV ? (
        <Stepper size="sm" isFocused={isFocused} {...control} />
      ) : (
        <AppText variant="bodyBold">{control.valueText}</AppText>
      )}
      {!isTV && <Icon name="chevron-down" size={ICON_SIZES.xs} color={COLORS.textSecondary} />}
    </RowContent>
  );

  if (builder.moveMode.movingKey) return <View style={styles.row}>{renderContent(false)}</View>;
  if (isTV) {
    return (
      <Adjustable hints={HINTS} radius={RADII.md} style={styles.row} {...control}>
        {renderContent}
      </Adjustable>
    );
  }
  return (
    <Focusable
      focusId={control.focusId}
      label={`${control.label}, ${control.valueText}`}
      style={styles.row}
      onPress={() => builder.openDialog("recovery", block.key)}
    >
      {renderContent}
    </Focusable>
  );
}

export function RecoverySheet({ builder }) {
  const t = useTranslate();
  const { draft, dialog } = builder;
  const valueProps = getValueProps(t, draft, findKeyIndex(draft.blocks, dialog.key));
  return <ValueSheet valueProps={valueProps} onClose={builder.closeDialog} />;
}

const useStyles = createStyles((layout) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: layout.select({ tv: SIZES.hintRow, phone: SIZES.touchTarget }),
    marginVertical: layout.select({ tv: SPACING.xs + 1, phone: 0 }),
    paddingHorizontal: SPACING.lg,
  },
}));
