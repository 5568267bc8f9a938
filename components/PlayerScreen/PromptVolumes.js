import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useTranslate } from "../../context/TranslationContext";
import { VOLUME_NAMES } from "../../domain/settings";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { VolumeControl } from "../shared/VolumeControl";

/** The three volumes, in the "End workout?" dialog. */
export function PromptVolumes() {
  const styles = useStyles();
  const t = useTranslate();

  return (
    <View style={styles.list}>
      {VOLUME_NAMES.map((name) => (
        <VolumeControl
          key={name}
          name={name}
          style={styles.row}
          sliderStyle={styles.slider}
          renderTitle={() => (
            <AppText variant="bodyBold" style={styles.title}>
              {t(`settings.${name}.title`)}
            </AppText>
          )}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles((layout) => {
  const isStacked = layout.hasLargeText && layout.isPortrait;
  return {
    list: {
      gap: layout.select({ tv: SPACING.sm, phone: SPACING.xs }),
      marginTop: layout.isPhoneLandscape ? 0 : SPACING.md,
    },
    row: {
      flexDirection: isStacked ? "column" : "row",
      alignItems: isStacked ? "stretch" : "center",
      minHeight: SIZES.tvControl,
      paddingHorizontal: SPACING.md,
      backgroundColor: COLORS.surface,
    },
    title: { width: SIZES.promptVolumeTitleWidth * layout.fontScale },
    slider: isStacked ? {} : { flex: 1 },
  };
});
