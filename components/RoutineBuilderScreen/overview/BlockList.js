import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { COLORS } from "../../../constants/colors";
import { RADII } from "../../../constants/radii";
import { SIZES } from "../../../constants/sizes";
import { SPACING } from "../../../constants/spacing";
import { useLayout } from "../../../context/LayoutContext";
import { FOCUS_IDS } from "../../../hooks/RoutineBuilderScreen/focusIds";
import { Button } from "../../../ui/Button";
import { createStyles } from "../../../ui/createStyles";
import { ALL_DIRECTIONS, FocusGroup } from "../../../ui/FocusGroup";
import { ScrollArea } from "../../../ui/ScrollArea";
import { RemoteBlockRow, TouchBlockRow } from "./BlockRow";
import { RecoveryRow } from "./RecoveryRow";

/** The blocks, the recoveries between them, and "Add a block". */
export function BlockList({ builder, blockActions, header }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isTV } = useLayout();
  const { blocks } = builder.draft;
  const isMoving = builder.moveMode.movingKey !== null;
  const BlockRow = isTV ? RemoteBlockRow : TouchBlockRow;

  return (
    <FocusGroup autoFocus traps={isMoving ? ALL_DIRECTIONS : []} style={styles.list}>
      <ScrollArea contentStyle={styles.content}>
        {header}
        {blocks.map((block, index) => (
          // Remote rows are keyed by index: in move mode focus moves natively, and the block follows it.
          <Fragment key={isTV ? index : block.key}>
            <BlockRow
              builder={builder}
              blockActions={blockActions}
              block={block}
              index={index}
              style={header && index === 0 && styles.belowHeader}
            />
            {index < blocks.length - 1 && (
              <RecoveryRow builder={builder} block={block} index={index} />
            )}
          </Fragment>
        ))}
        {!isMoving && (
          <Button
            focusId={FOCUS_IDS.addBlock}
            variant="plain"
            icon="add"
            label={t("builder.addBlock")}
            radius={RADII.lg}
            style={styles.addButton}
            onPress={() => builder.openDialog("addBlock")}
          />
        )}
      </ScrollArea>
    </FocusGroup>
  );
}

const useStyles = createStyles(() => ({
  list: { flex: 1 },
  content: { gap: 0 },
  belowHeader: { marginTop: SPACING.md },
  addButton: {
    marginTop: SPACING.md,
    borderWidth: SIZES.border,
    borderStyle: "dashed",
    borderColor: COLORS.border,
  },
}));
