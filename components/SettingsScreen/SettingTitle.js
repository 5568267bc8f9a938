import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { TILE_SIZES } from "../../constants/sizes";
import { useLayout } from "../../context/LayoutContext";
import { useTranslate } from "../../context/TranslationContext";
import { useSettingDescription } from "../../hooks/SettingsScreen/useSettingDescription";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { IconTile } from "../../ui/IconTile";
import { Row } from "../../ui/Row";
import { SETTING_ICONS } from "./settingIcons";
import { hasStackedRows } from "./useRowStyles";

/** A row's icon and title. A phone has no help panel, so it shows the description here. */
export function SettingTitle({ name, isFocused, isDanger = false, children }) {
  const styles = useStyles();
  const t = useTranslate();
  const layout = useLayout();
  const { isTV } = layout;
  const description = useSettingDescription(name);
  const tone = isDanger ? "danger" : "accent";

  return (
    <Row style={!hasStackedRows(layout) && styles.fill}>
      <IconTile
        name={SETTING_ICONS[name]}
        size={TILE_SIZES.sm}
        tone={isFocused ? "focused" : tone}
      />
      <View style={styles.fill}>
        <AppText variant="label" color={isDanger && !isFocused ? COLORS.danger : COLORS.text}>
          {t(`settings.${name}.title`)}
        </AppText>
        {!isTV && (
          <AppText variant="caption" color={COLORS.textSecondary}>
            {description}
          </AppText>
        )}
      </View>
      {children}
    </Row>
  );
}

const useStyles = createStyles(() => ({ fill: { flex: 1 } }));
