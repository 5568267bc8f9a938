import { useTranslation } from "react-i18next";
import { COLORS } from "../../../constants/colors";
import { RADII } from "../../../constants/radii";
import { SIZES } from "../../../constants/sizes";
import { SPACING } from "../../../constants/spacing";
import { FOCUS_IDS } from "../../../hooks/RoutineBuilderScreen/focusIds";
import { createStyles } from "../../../ui/createStyles";
import { Focusable } from "../../../ui/Focusable";
import { Icon } from "../../../ui/Icon";
import { MenuButton } from "../../../ui/MenuButton";
import { Row } from "../../../ui/Row";
import { BlockHeading, getBlockLabel } from "../../shared/BlockHeading";
import { MOVE_HINTS } from "../moveHints";

const HINTS = { ok: "editBlock", holdOk: "blockMenu" };

export function RemoteBlockRow({ builder, blockActions, block, index }) {
  const styles = useStyles();
  const { t } = useTranslation();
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
        <>
          {isMoving && <Icon name="swap-vertical" />}
          <BlockHeading block={block} isFocused={isFocused} />
        </>
      )}
    </Focusable>
  );
}

export function TouchBlockRow({ builder, block, index, style }) {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <Row gap={0} style={[styles.card, style]}>
      <Focusable
        focusId={block.key}
        label={getBlockLabel(t, block, index)}
        style={[styles.content, styles.touchContent]}
        onPress={() => builder.openBlock(block.key)}
      >
        {() => <BlockHeading block={block} />}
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
  movingCard: { marginLeft: SPACING.xl },
}));
