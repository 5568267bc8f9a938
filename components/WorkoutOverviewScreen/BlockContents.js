import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { useTranslate } from "../../context/TranslationContext";
import { describeItemWithTime } from "../../i18n/describeWorkout";
import { createStyles } from "../../ui/createStyles";
import { Focusable } from "../../ui/Focusable";
import { BlockHeading, getBlockLabel } from "../shared/BlockHeading";
import { BlockItems } from "../shared/BlockItems";

const HINTS = { upDown: "scroll" };

/** A block and its items. It takes focus so that the D-pad can scroll to it. */
export function BlockContents({ block, index }) {
  const styles = useStyles();
  const t = useTranslate();
  const itemTexts = block.items.map((item) => describeItemWithTime(t, block, item));

  return (
    <Focusable
      focusId={`block:${index}`}
      role="article"
      label={[getBlockLabel(t, block, index), ...itemTexts].join(". ")}
      hints={HINTS}
      style={styles.card}
    >
      {(isFocused) => (
        <>
          <BlockHeading block={block} isFocused={isFocused} hasPictograms={false} />
          <BlockItems block={block} isFocused={isFocused} />
        </>
      )}
    </Focusable>
  );
}

const useStyles = createStyles(() => ({
  card: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: COLORS.surface,
  },
}));
