import { View } from "react-native";
import { COLORS } from "../constants/colors";
import { RADII } from "../constants/radii";
import { ICON_SIZES, SIZES } from "../constants/sizes";
import { SPACING } from "../constants/spacing";
import { STATUS_COLORS } from "../constants/statusColors";
import { useLayout } from "../context/LayoutContext";
import { useShowToast } from "../context/ToastContext";
import { useTranslate } from "../context/TranslationContext";
import { AppText } from "./AppText";
import { createStyles } from "./createStyles";
import { Focusable } from "./Focusable";
import { Icon } from "./Icon";
import { Row } from "./Row";

export function Toast({ icon, title, message, tone = "success", onUndo }) {
  const styles = useStyles();
  const t = useTranslate();
  const { isTV } = useLayout();
  const showToast = useShowToast();

  function undo() {
    showToast(null);
    onUndo();
  }

  return (
    <Row role="alert" gap={SPACING.sm} style={styles.toast}>
      <Icon name={icon} size={ICON_SIZES.sm} color={STATUS_COLORS[tone].color} />
      <View style={styles.text}>
        <AppText variant="toastTitle">{title}</AppText>
        {message && (
          <AppText variant="toastMessage" color={COLORS.textSecondary}>
            {message}
          </AppText>
        )}
      </View>
      {onUndo && !isTV && (
        <Focusable focusId="undo" label={t("common.undo")} style={styles.undo} onPress={undo}>
          {() => (
            <AppText variant="toastTitle" color={COLORS.accent}>
              {t("common.undo")}
            </AppText>
          )}
        </Focusable>
      )}
    </Row>
  );
}

const useStyles = createStyles((layout) => ({
  toast: {
    alignSelf: layout.select({ tv: "flex-start", phone: "stretch" }),
    maxWidth: layout.select({ tv: "100%", phone: SIZES.toastWidth }),
    minHeight: layout.select({ tv: SIZES.tvOptionHeight, phone: SIZES.touchTarget }),
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.lg,
    borderWidth: SIZES.hairline,
    borderColor: COLORS.border,
    backgroundColor: COLORS.dialog,
  },
  text: layout.isTV
    ? { flexShrink: 1, flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.md }
    : { flex: 1, paddingVertical: SPACING.xs },
  undo: {
    minWidth: SIZES.touchTarget,
    height: SIZES.touchTarget,
    marginVertical: -SIZES.hairline,
    alignItems: "center",
    justifyContent: "center",
  },
}));
