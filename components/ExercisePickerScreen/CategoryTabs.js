import { useTranslation } from "react-i18next";
import { COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radii";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { CATEGORIES } from "../../domain/exercises";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Focusable } from "../../ui/Focusable";
import { FocusGroup, HORIZONTAL_DIRECTIONS } from "../../ui/FocusGroup";

export const ALL_CATEGORIES = "all";

export function CategoryTabs({ selectedCategory, onSelect }) {
  const styles = useStyles();
  const { t } = useTranslation();

  const tabs = [ALL_CATEGORIES, ...CATEGORIES].map((category) => {
    const label = t(`categories.${category}`);
    const isSelected = category === selectedCategory;
    return (
      <Focusable
        key={category}
        focusId={`tab-${category}`}
        role="tab"
        label={label}
        aria-selected={isSelected}
        radius={RADII.pill}
        style={[styles.tab, isSelected && styles.selectedTab]}
        onPress={() => onSelect(category)}
      >
        {(isFocused) => (
          <AppText
            variant="label"
            color={isSelected || isFocused ? COLORS.text : COLORS.textSecondary}
          >
            {label}
          </AppText>
        )}
      </Focusable>
    );
  });

  return (
    <FocusGroup autoFocus traps={HORIZONTAL_DIRECTIONS} role="tablist" style={styles.tabs}>
      {tabs}
    </FocusGroup>
  );
}

const useStyles = createStyles((layout) => ({
  tabs: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: layout.select({ tv: SPACING.sm, phone: 0 }),
  },
  tab: {
    height: layout.select({ tv: SIZES.tvTab, phone: SIZES.touchTarget }),
    minWidth: layout.isPortrait ? "25%" : SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: layout.select({
      tv: SPACING.lg,
      portrait: SPACING.xs,
      landscape: SPACING.md,
    }),
  },
  selectedTab: { backgroundColor: COLORS.controlStrong },
}));
