import { ScrollView } from "react-native";
import { SPACING } from "../constants/spacing";
import { useLayout } from "../context/LayoutContext";
import { createStyles } from "./createStyles";

/** A vertical list of controls. On a TV the native view scrolls the focused one to its centre. */
export function ScrollArea({ contentStyle, ...scrollViewProps }) {
  const styles = useStyles();
  const { isTV } = useLayout();

  return (
    <ScrollView
      snapToAlignment={isTV ? "item" : undefined}
      showsVerticalScrollIndicator={!isTV}
      style={styles.frame}
      contentContainerStyle={[styles.content, contentStyle]}
      {...scrollViewProps}
    />
  );
}

// A scroll view clips its content, so it extends past the controls by more than the focus outline.
const useStyles = createStyles(() => ({
  frame: { flex: 1, margin: -SPACING.sm },
  content: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.sm },
}));
