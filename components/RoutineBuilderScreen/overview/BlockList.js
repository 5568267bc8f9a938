import { Fragment } from "react";
import { COLORS } from "../../../constants/colors";
import { RADII } from "../../../constants/radii";
import { SIZES } from "../../../constants/sizes";
import { SPACING } from "../../../constants/spacing";
import { useLayout } from "../../../context/LayoutContext";
import { useTranslate } from "../../../context/TranslationContext";
import { FOCUS_IDS } from "../../../hooks/RoutineBuilderScreen/focusIds";
import { Button } from "../../../ui/Button";
import { createStyles } from "../../../ui/createStyles";
import { ALL_DIRECTIONS, FocusGroup } from "../../../ui/FocusGroup";
import { ReorderList } from "../../../ui/ReorderList";
import { ScrollArea } from "../../../ui/ScrollArea";
import { RemoteBlockRow, TouchBlockRow } from "./BlockRow";
import { RecoveryRow } from "./RecoveryRow";

/** The blocks, the recoveries between them, and "Add a block". */
export function BlockList({ builder, blockActions, header }) {
  const styles = useStyles();
  const t = useTranslate();
  const { isTV } = useLayout();
  const { blocks } = builder.draft;
  const isMoving = builder.moveMode.movingKey !== null;
  const BlockRow = isTV ? RemoteBlockRow : TouchBlockRow;

  const renderBlock = (block, index) => (
    <>
      <BlockRow builder={builder} blockActions={blockActions} block={block} index={index} />
      {index < blocks.length - 1 && <RecoveryRow builder={builder} block={block} index={index} />}
    </>
  );
  const addButton = (
    <Button
      focusId={FOCUS_IDS.addBlock}
      variant="plain"
      icon="add"
      label={t("builder.addBlock")}
      radius={RADII.lg}
      style={styles.addButton}
      onPress={() => builder.openDialog("addBlock")}
    />
  );

  if (!isTV) {
    return (
      <ReorderList
        entries={blocks}
        header={header}
        footer={addButton}
        renderEntry={renderBlock}
        onMove={blockActions.moveBlock}
      />
    );
  }
  return (
    <FocusGroup autoFocus traps={isMoving ? ALL_DIRECTIONS : []} style={styles.list}>
      <ScrollArea contentStyle={styles.content}>
        {/* Rows are keyed by index: in move mode focus moves natively, and the block follows it. */}
        {blocks.map((block, index) => (
          <Fragment key={index}>{renderBlock(block, index)}</Fragment>
        ))}
        {!isMoving && addButton}
      </ScrollArea>
    </FocusGroup>
  );
}

const useStyles = createStyles(() => ({
  list: { flex: 1 },
  content: { gap: 0 },
  addButton: {
    marginTop: SPACING.md,
    borderWidth: SIZES.border,
    borderStyle: "dashed",
    borderColor: COLORS.border,
  },
}));
