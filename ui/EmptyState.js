import { COLORS } from "../constants/colors";
import { SIZES, TILE_SIZES } from "../constants/sizes";
import { SPACING } from "../constants/spacing";
import { useLayout } from "../context/LayoutContext";
import { AppText } from "./AppText";
import { createStyles } from "./createStyles";
import { IconTile } from "./IconTile";
import { ScrollArea } from "./ScrollArea";

/** Explains why an area is empty. `children` is the button that leads on. */
export function EmptyState({ icon, tone, title, message, children }) {
  const styles = useStyles();
  const { isPhoneLandscape } = useLayout();

  return (
    <ScrollArea contentStyle={styles.container}>
      <IconTile name={icon} tone={tone} size={isPhoneLandscape ? TILE_SIZES.md : TILE_SIZES.xl} />
      <AppText variant="heading" role="heading" align="center">
        {title}
      </AppText>
      <AppText color={COLORS.textSecondary} align="center" style={styles.message}>
        {message}
      </AppText>
      {children}
    </ScrollArea>
  );
}

const useStyles = createStyles(() => ({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACING.sm },
  message: { maxWidth: SIZES.dialogWidth, marginBottom: SPACING.sm },
}));
