import { useRef } from "react";
import { ScrollView } from "react-native";
import { COLORS } from "../constants/colors";
import { RADII } from "../constants/radii";
import { SIZES } from "../constants/sizes";
import { SPACING } from "../constants/spacing";
import { useFocusScope } from "../context/FocusScopeContext";
import { useLayout } from "../context/LayoutContext";
import { AppText } from "./AppText";
import { createStyles } from "./createStyles";
import { Focusable } from "./Focusable";
import { FocusGroup, HORIZONTAL_DIRECTIONS } from "./FocusGroup";

/** One row of tabs, which scrolls on a phone. On a TV, a tab is selected as it takes focus. */
export function Tabs({ tabIds, selectedId, getLabel, onSelect }) {
  const styles = useStyles();
  const { isTV } = useLayout();

  const scope = useFocusScope();
  const hasHadFocusRef = useRef(false);

  // Focus first enters the row at its first tab, which may not be the selected one.
  function handleFocus(tabId) {
    if (!hasHadFocusRef.current && tabId === tabIds[0]) scope.moveFocus(`tab:${selectedId}`);
    else onSelect(tabId);
    hasHadFocusRef.current = true;
  }

  const tabs = tabIds.map((tabId) => (
    <Focusable
      key={tabId}
      focusId={`tab:${tabId}`}
      role="tab"
      label={getLabel(tabId)}
      aria-selected={tabId === selectedId}
      radius={RADII.pill}
      style={[styles.tab, tabId === selectedId && styles.selectedTab]}
      onPress={() => onSelect(tabId)}
      onFocus={isTV ? () => handleFocus(tabId) : undefined}
    >
      {() => (
        <AppText variant="label" color={tabId === selectedId ? COLORS.text : COLORS.textSecondary}>
          {getLabel(tabId)}
        </AppText>
      )}
    </Focusable>
  ));

  if (isTV) {
    return (
      <FocusGroup autoFocus traps={HORIZONTAL_DIRECTIONS} role="tablist" style={styles.row}>
        {tabs}
      </FocusGroup>
    );
  }
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {tabs}
    </ScrollView>
  );
}

const useStyles = createStyles((layout) => ({
  row: { flexDirection: "row", gap: SPACING.xs },
  // The row scrolls under the screen's side margins.
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  scrollContent: { paddingHorizontal: SPACING.lg },
  tab: {
    height: layout.select({ tv: SIZES.tvTab, phone: SIZES.touchTarget }),
    minWidth: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
  },
  selectedTab: { backgroundColor: COLORS.controlStrong },
}));
