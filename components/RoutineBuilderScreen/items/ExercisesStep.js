import { COLORS } from "../../../constants/colors";
import { FORMAT_ICONS } from "../../../constants/formatIcons";
import { SPACING } from "../../../constants/spacing";
import { useLayout } from "../../../context/LayoutContext";
import { useTranslate } from "../../../context/TranslationContext";
import { getFormat } from "../../../domain/blocks";
import { FOCUS_IDS } from "../../../hooks/RoutineBuilderScreen/focusIds";
import { useItemActions } from "../../../hooks/RoutineBuilderScreen/useItemActions";
import { describeSize } from "../../../i18n/describeWorkout";
import { AppText } from "../../../ui/AppText";
import { Button } from "../../../ui/Button";
import { createStyles } from "../../../ui/createStyles";
import { EmptyState } from "../../../ui/EmptyState";
import { ALL_DIRECTIONS, FocusGroup, HORIZONTAL_DIRECTIONS } from "../../../ui/FocusGroup";
import { ReorderList } from "../../../ui/ReorderList";
import { ScrollArea } from "../../../ui/ScrollArea";
import { RemoteItemRow } from "./RemoteItemRow";
import { TouchItemRow } from "./TouchItemRow";

export function ExercisesStep({ builder }) {
  const styles = useStyles();
  const t = useTranslate();
  const { isTV } = useLayout();
  const { block, moveMode } = builder;
  const itemActions = useItemActions(builder);
  const addProps = { focusId: FOCUS_IDS.addExercises, icon: "add", onPress: builder.openPicker };

  if (block.items.length === 0) {
    return (
      <FocusGroup key="empty" autoFocus style={styles.list}>
        <EmptyState
          icon="barbell"
          title={t("builder.emptyTitle")}
          message={t("builder.emptyMessage")}
        >
          <Button variant="primary" label={t("picker.title")} {...addProps} />
        </EmptyState>
      </FocusGroup>
    );
  }

  const formatName = t(`formats.${getFormat(block)}.name`);
  const toolbar = (
    <FocusGroup autoFocus traps={HORIZONTAL_DIRECTIONS} style={styles.toolbar}>
      {isTV && (
        <AppText variant="label" color={COLORS.textSecondary} style={styles.grow}>
          {describeSize(t, [block])}
        </AppText>
      )}
      <Button
        focusId={FOCUS_IDS.format}
        icon={FORMAT_ICONS[getFormat(block)]}
        label={isTV ? t("builder.formatButton", { name: formatName }) : formatName}
        accessibleLabel={isTV ? undefined : t("builder.changeFormat", { name: formatName })}
        trailingIcon="chevron-down"
        style={!isTV && styles.grow}
        onPress={builder.openFormatChooser}
      />
      <Button label={t("builder.addExercises")} style={!isTV && styles.grow} {...addProps} />
    </FocusGroup>
  );

  const getRowProps = (item, index) => ({ builder, itemActions, item, index });
  if (!isTV) {
    return (
      <ReorderList
        entries={block.items}
        header={toolbar}
        renderEntry={(item, index) => <TouchItemRow {...getRowProps(item, index)} />}
        onMove={itemActions.moveItem}
      />
    );
  }

  return (
    <>
      {toolbar}
      <FocusGroup traps={moveMode.movingKey ? ALL_DIRECTIONS : []} style={styles.list}>
        <ScrollArea>
          {/* Rows are keyed by index: in move mode focus moves natively, and the item follows it. */}
          {block.items.map((item, index) => (
            <RemoteItemRow key={index} {...getRowProps(item, index)} />
          ))}
        </ScrollArea>
      </FocusGroup>
    </>
  );
}

const useStyles = createStyles((layout) => ({
  toolbar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: layout.select({ tv: SPACING.md, phone: SPACING.sm }),
  },
  grow: { flexGrow: 1 },
  list: { flex: 1 },
}));
