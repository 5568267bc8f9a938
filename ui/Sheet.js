import { COLORS } from "../constants/colors";
import { SIZES } from "../constants/sizes";
import { useTranslate } from "../context/TranslationContext";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { createStyles } from "./createStyles";
import { IconTile } from "./IconTile";
import { Overlay } from "./Overlay";
import { Row } from "./Row";
import { ToastSlot } from "./ToastSlot";

/** A phone's bottom sheet, under a title with a close button. */
export function Sheet({ icon, title, message, onClose, children }) {
  const styles = useStyles();
  const t = useTranslate();

  return (
    <Overlay isSheet label={title} defaultFocusId="close" onDismiss={onClose}>
      <Row>
        <ToastSlot style={styles.slot}>
          <Row>
            {icon && <IconTile name={icon} />}
            <AppText variant="heading" role="heading" style={styles.title}>
              {title}
            </AppText>
          </Row>
        </ToastSlot>
        <Button
          isIconOnly
          focusId="close"
          icon="close"
          label={t("common.close")}
          onPress={onClose}
        />
      </Row>
      {message && <AppText color={COLORS.textSecondary}>{message}</AppText>}
      {children}
    </Overlay>
  );
}

const useStyles = createStyles(() => ({
  slot: { flex: 1, minHeight: SIZES.touchTarget, justifyContent: "center" },
  title: { flex: 1 },
}));
