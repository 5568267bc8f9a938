import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { TILE_SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useTranslate } from "../../context/TranslationContext";
import { useObservable } from "../../context/useObservable";
import { useSettingDescription } from "../../hooks/SettingsScreen/useSettingDescription";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { IconTile } from "../../ui/IconTile";
import { SETTING_ICONS } from "./settingIcons";

/** Describes the setting in the observable `focusedName`, on a TV. */
export function SettingHelp({ focusedName }) {
  const styles = useStyles();
  const t = useTranslate();
  const name = useObservable(focusedName);
  const description = useSettingDescription(name);

  return (
    <View style={styles.help}>
      <IconTile name={SETTING_ICONS[name]} size={TILE_SIZES.xl} />
      <AppText variant="heading">{t(`settings.${name}.title`)}</AppText>
      <AppText color={COLORS.textSecondary}>{description}</AppText>
    </View>
  );
}

const useStyles = createStyles(() => ({ help: { gap: SPACING.md } }));
