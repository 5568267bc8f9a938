import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radii";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { CATEGORIES } from "../../domain/exercises";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Focusable } from "../../ui/Focusable";
import { FocusGroup, HORIZONTAL_DIRECTIONS } from "../../ui/FocusGroup";

export const ALL_CATEGORIES = "all";

export function CategoryTabs({ selectedCategory, onSelect }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isTV } = useLayout();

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
      {isTV ? (
        tabs
      ) : (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          {tabs}
        </ScrollView>
      )}
    </FocusGroup>
  );
}

const useStyles = createStyles((layout) => ({
  tabs: { flexDirection: "row", gap: SPACING.sm },
  tab: {
    height: layout.select({ tv: SIZES.tvTab, phone: SIZES.touchTarget }),
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
  },
  selectedTab: { backgroundColor: COLORS.controlStrong },
}));
