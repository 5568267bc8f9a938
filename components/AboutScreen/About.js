import { View } from "react-native";
import { APP_VERSION } from "../../constants/appInfo";
import { COLORS } from "../../constants/colors";
import { TILE_SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { useTranslate } from "../../context/TranslationContext";
import { useNewFocusScope } from "../../hooks/shared/useNewFocusScope";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Screen } from "../../ui/Screen";
import { Logo } from "../shared/Logo";
import { SidePanelLayout } from "../shared/SidePanelLayout";
import { AboutSection } from "./AboutSection";

const HINTS = { upDown: "scroll", back: "settings" };

export function About({ onBack }) {
  const styles = useStyles();
  const t = useTranslate();
  const { isTV } = useLayout();
  const scope = useNewFocusScope("privacy");

  const identity = (
    <View style={styles.identity}>
      <Logo size={TILE_SIZES.xl} />
      <View style={styles.identityText}>
        <AppText variant="heading">{t("common.appName")}</AppText>
        <AppText color={COLORS.textSecondary}>
          {t("about.version", { version: APP_VERSION })}
        </AppText>
        <AppText color={COLORS.textSecondary}>{t("about.licence")}</AppText>
        <AppText variant="caption" style={styles.safety}>
          {t("about.safety")}
        </AppText>
      </View>
    </View>
  );

  return (
    <Screen scope={scope} onBack={onBack}>
      <SidePanelLayout title={t("about.title")} panel={identity} hints={HINTS} onBack={onBack}>
        {!isTV && identity}
        <AboutSection name="privacy" icon="shield-checkmark" />
        <AboutSection name={isTV ? "remoteControls" : "touchControls"} icon="game-controller" />
        <AboutSection name="credits" icon="heart" />
      </SidePanelLayout>
    </Screen>
  );
}

const useStyles = createStyles((layout) => ({
  safety: { marginTop: SPACING.md },
  identityText: { flexShrink: 1 },
  identity: {
    flexDirection: layout.isTV ? "column" : "row",
    alignItems: layout.isTV ? "flex-start" : "center",
    gap: SPACING.lg,
    marginBottom: SPACING.sm,
  },
}));
