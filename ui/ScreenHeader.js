import { SIZES } from "../constants/sizes";
import { SPACING } from "../constants/spacing";
import { useLayout } from "../context/LayoutContext";
import { useTranslate } from "../context/TranslationContext";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { createStyles } from "./createStyles";
import { FocusGroup, HORIZONTAL_DIRECTIONS } from "./FocusGroup";
import { Row } from "./Row";
import { ToastSlot } from "./ToastSlot";

const MAX_LARGE_TITLE_LENGTH = 18;

/**
 * A title between `leading` and `accessory`, with `children` at the right edge. A phone also gets
 * a back button for `onBack`. Set `hasControls` when `children` can take focus.
 */
export function ScreenHeader({ title, leading, accessory, hasControls = false, onBack, children }) {
  const styles = useStyles();
  const t = useTranslate();
  const { isTV } = useLayout();

  return (
    <FocusGroup autoFocus={hasControls} traps={HORIZONTAL_DIRECTIONS} style={styles.header}>
      {onBack && !isTV && (
        <Button
          isIconOnly
          focusId="back"
          icon="arrow-back"
          label={t("common.back")}
          onPress={onBack}
        />
      )}
      <ToastSlot isEnabled={!isTV} style={styles.titleSlot}>
        <Row>
          {leading}
          <AppText
            variant={!isTV && title.length > MAX_LARGE_TITLE_LENGTH ? "compactTitle" : "title"}
            role="heading"
            style={styles.title}
          >
            {title}
          </AppText>
          {accessory}
        </Row>
      </ToastSlot>
      {children}
    </FocusGroup>
  );
}

const useStyles = createStyles((layout) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: layout.select({ tv: SIZES.tvControl, phone: SIZES.touchTarget }),
  },
  titleSlot: { flex: 1, alignSelf: "stretch", justifyContent: "center" },
  title: { flexShrink: 1 },
}));
