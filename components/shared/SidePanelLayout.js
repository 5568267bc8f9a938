import { View } from "react-native";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { createStyles } from "../../ui/createStyles";
import { RemoteHints } from "../../ui/RemoteHints";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { ScrollArea } from "../../ui/ScrollArea";

/** A scrolling list: under a header on a phone, and on a TV beside the title and `panel`. */
export function SidePanelLayout({ title, panel, hints, onBack, children }) {
  const styles = useStyles();
  const { isTV } = useLayout();

  return (
    <>
      <View style={styles.layout}>
        <View style={isTV && styles.side}>
          <ScreenHeader title={title} onBack={onBack} />
          {isTV && <View style={styles.panel}>{panel}</View>}
        </View>
        <ScrollArea>{children}</ScrollArea>
      </View>
      <RemoteHints hints={hints} style={styles.hints} />
    </>
  );
}

const useStyles = createStyles((layout) => ({
  layout: {
    flex: 1,
    flexDirection: layout.isTV ? "row" : "column",
    gap: layout.select({ tv: SPACING.xxl, phone: SPACING.lg }),
  },
  hints: { marginTop: SPACING.md },
  side: { width: SIZES.sidePanelWidth },
  panel: { flex: 1, paddingTop: SIZES.sidePanelOffset },
}));
