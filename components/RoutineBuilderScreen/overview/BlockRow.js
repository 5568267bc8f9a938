import { View } from "react-native";
import { COLORS } from "../../../constants/colors";
import { RADII } from "../../../constants/radii";
import { SIZES } from "../../../constants/sizes";
import { SPACING } from "../../../constants/spacing";
import { useLayout } from "../../../context/LayoutContext";
import { useTranslate } from "../../../context/TranslationContext";
import { FOCUS_IDS } from "../../../hooks/RoutineBuilderScreen/focusIds";
import { createStyles } from "../../../ui/createStyles";
import { Focusable } from "../../../ui/Focusable";
import { Icon } from "../../../ui/Icon";
import { MenuButton } from "../../../ui/MenuButton";
import { DragHandle } from "../../../ui/ReorderList";
import { Row } from "../../../ui/Row";
import { RowContent } from "../../../ui/RowContent";
import { BlockHeading, getBlockLabel } from "../../shared/BlockHeading";
import { BlockItems } from "../../shared/BlockItems";
import { getMoveHandlers, MOVE_HINTS } from "../moveActions";

const HINTS = { ok: "editBlock", holdOk: "blockMenu" };

/** A routine of one block, or a tablet, has the space to name every item. */
function BlockSummary({ blocks, block, isFocused }) {
  const styles = useStyles();
  const { isTablet } = useLayout();
  if (blocks.length > 1 && !isTablet) return <BlockHeading block={block} isFocused={isFocused} />;

  return (
    <View style={styles.summary}>
      <BlockHeading block={block} isFocused={isFocused} hasPictograms={false} />
      <BlockItems block={block} isFocused={isFocused} />
    </View>
  );
}

export function RemoteBlockRow({ builder, blockActions, block, index }) {
  const styles = useStyles();
  const t = useTranslate();
  const { movingKey, drop } = builder.moveMode;
  const isMoving = movingKey === block.key;

  return (
    <Focusable
      focusId={FOCUS_IDS.getBlockRow(index)}
      label={getBlockLabel(t, block, index)}
      hints={movingKey ? MOVE_HINTS : HINTS}
      aria-selected={isMoving}
      style={[styles.card, styles.content, isMoving && styles.movingCard]}
      onPress={movingKey ? drop : () => builder.openBlock(block.key)}
      onLongPress={movingKey ? undefined : () => builder.openDialog("blockMenu", block.key)}
      onFocus={() => movingKey && blockActions.moveBlock(movingKey, index)}
    >
      {(isFocused) => (
        <RowContent index={index}>
          {isMoving && <Icon name="swap-vertical" />}
          <BlockSummary blocks={builder.draft.blocks} block={block} isFocused={isFocused} />
        </RowContent>
      )}
    </Focusable>
  );
}

export function TouchBlockRow({ builder, blockActions, block, index }) {
  const { blocks } = builder.draft;
  const styles = useStyles();
  const t = useTranslate();

  return (
    <Row gap={0} style={styles.card}>
      {blocks.length > 1 && <DragHandle />}
      <Focusable
        focusId={block.key}
        label={getBlockLabel(t, block, index)}
        accessibilityHandlers={getMoveHandlers(t, blocks, index, blockActions.moveBlock)}
        style={[styles.content, styles.touchContent, blocks.length > 1 && styles.besideHandle]}
        onPress={() => builder.openBlock(block.key)}
      >
        {() => <BlockSummary blocks={blocks} block={block} />}
      </Focusable>
      <MenuButton
        focusId={`${block.key}:menu`}
        name={t("builder.blockTitle", { number: index + 1 })}
        onPress={() => builder.openDialog("blockMenu", block.key)}
      />
    </Row>
  );
}

const useStyles = createStyles((layout) => ({
  card: { borderRadius: RADII.lg, backgroundColor: COLORS.surface },
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: layout.select(SIZES.blockRowHeight),
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  touchContent: { flex: 1, paddingRight: 0 },
  summary: { flex: 1, gap: SPACING.sm, paddingVertical: SPACING.xs },
  besideHandle: { paddingLeft: 0 },
  movingCard: { marginLeft: SPACING.xl },
}));
