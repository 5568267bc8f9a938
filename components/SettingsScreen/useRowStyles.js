import { COLORS } from "../../constants/colors";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { createStyles } from "../../ui/createStyles";

/** In portrait and with large text, a row's control goes under its title. */
export function hasStackedRows(layout) {
  return layout.isPortrait || layout.hasLargeText;
}

/** The card of a settings row. */
export const useRowStyles = createStyles((layout) => ({
  row: {
    flexDirection: hasStackedRows(layout) ? "column" : "row",
    alignItems: hasStackedRows(layout) ? "stretch" : "center",
    gap: hasStackedRows(layout) ? SPACING.sm : SPACING.md,
    minHeight: SIZES.settingsRowHeight,
    paddingVertical: layout.select({ tv: 0, portrait: SPACING.md, landscape: SPACING.sm }),
    paddingHorizontal: layout.select({ tv: SPACING.sm, phone: SPACING.md }),
    backgroundColor: COLORS.surface,
  },
  dangerRow: { backgroundColor: COLORS.dangerRow },
}));
