import { View } from "react-native";
import { COLORS } from "../constants/colors";
import { RADII } from "../constants/radii";
import { ICON_SIZES, SIZES } from "../constants/sizes";
import { SPACING } from "../constants/spacing";
import { useLayout } from "../context/LayoutContext";
import { useTranslate } from "../context/TranslationContext";
import { AppText } from "./AppText";
import { createStyles } from "./createStyles";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { ToastSlot } from "./ToastSlot";

const KEY_ICONS = {
  playPause: ["play", "pause"],
  left: ["caret-back"],
  right: ["caret-forward"],
  leftRight: ["caret-back", "caret-forward"],
  upDown: ["caret-up", "caret-down"],
};

export function KeyCap({ keyName, color }) {
  const styles = useStyles();
  const t = useTranslate();

  return (
    <Row gap={0} style={[styles.keyCap, { borderColor: color }]}>
      {KEY_ICONS[keyName]?.map((icon) => (
        <Icon key={icon} name={icon} size={ICON_SIZES.xs} color={color} />
      )) ?? (
        <AppText variant="captionBold" color={color}>
          {t(`keys.${keyName}`)}
        </AppText>
      )}
    </Row>
  );
}

/** The line of key hints on a TV. `hints` maps a key name to a name under "hints" in the locale. */
export function RemoteHints({ hints, values, color = COLORS.textSecondary, style }) {
  const t = useTranslate();
  if (!useLayout().isTV) return null;

  return (
    <View style={style}>
      <ToastSlot>
        <Row gap={SPACING.xl} aria-hidden testID="remote-hints">
          {Object.entries(hints).map(([keyName, hintName]) => (
            <Row key={keyName} gap={SPACING.sm}>
              <KeyCap keyName={keyName} color={color} />
              <AppText variant="caption" color={color}>
                {t(`hints.${hintName}`, values)}
              </AppText>
            </Row>
          ))}
        </Row>
      </ToastSlot>
    </View>
  );
}

const useStyles = createStyles(() => ({
  keyCap: {
    height: SIZES.hintRow,
    paddingHorizontal: SPACING.sm,
    borderWidth: SIZES.hairline,
    borderRadius: RADII.sm,
  },
}));
