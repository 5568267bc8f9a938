import { useCallback } from "react";
import { View } from "react-native";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { useToday } from "../../hooks/shared/useToday";
import { createStyles } from "../../ui/createStyles";
import { FocusGroup, HORIZONTAL_DIRECTIONS } from "../../ui/FocusGroup";
import { RecyclingList } from "../../ui/RecyclingList";
import { HistoryCard } from "./HistoryCard";
import { WeekPanel } from "./WeekPanel";

/** The entries, with the week panel above them in portrait and beside them otherwise. */
export function HistoryList({ history }) {
  const styles = useStyles();
  const { isPortrait } = useLayout();
  const today = useToday();
  const renderEntry = useCallback(
    ({ item }) => <HistoryCard entry={item} today={today} />,
    [today],
  );

  return (
    <View style={styles.columns}>
      {!isPortrait && <WeekPanel style={styles.sidePanel} />}
      <FocusGroup traps={HORIZONTAL_DIRECTIONS} style={styles.list}>
        <RecyclingList
          data={history}
          renderItem={renderEntry}
          ListHeaderComponent={isPortrait ? <WeekPanel style={styles.topPanel} /> : null}
          contentContainerStyle={styles.listContent}
        />
      </FocusGroup>
    </View>
  );
}

const useStyles = createStyles((layout) => ({
  columns: {
    flex: 1,
    flexDirection: "row",
    gap: layout.select({ tv: SPACING.xl, phone: SPACING.md }),
  },
  sidePanel: { width: layout.select(SIZES.weekPanelWidth) },
  topPanel: { height: SIZES.weekPanelHeight * layout.fontScale, marginVertical: SPACING.xs },
  // The list extends past its cards by more than the focus outline, which it would otherwise clip.
  list: { flex: 1, margin: -SPACING.sm },
  listContent: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
}));
