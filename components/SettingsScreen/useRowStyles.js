import { COLORS } from "../../constants/colors";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { createStyles } from "../../ui/createStyles";

/** The card of a settings row. In portrait its control goes under the title. */
export const useRowStyles = createStyles((layout) => ({
  row: {
    flexDirection: layout.isPortrait ? "column" : "row",
    alignItems: layout.isPortrait ? "stretch" : "center",
    gap: layout.isPortrait ? SPACING.sm : SPACING.md,
    minHeight: SIZES.settingsRowHeight,
    paddingVertical: layout.select({ tv: 0, portrait: SPACING.md, landscape: SPACING.sm }),
    paddingHorizontal: layout.select({ tv: SPACING.sm, phone: SPACING.md }),
    backgroundColor: COLORS.surface,
  },
  dangerRow: { backgroundColor: COLORS.dangerRow },
}));
