import { View } from "react-native";
import { SPACING } from "../constants/spacing";
import { useScopeToast } from "../hooks/shared/useScopeToast";
import { createStyles } from "./createStyles";
import { Toast } from "./Toast";

/**
 * Shows `children`, which hold no control, unless the current toast replaces them. A toast therefore
 * covers no control and moves none. Each screen and dialog has exactly one enabled slot.
 */
export function ToastSlot({ isEnabled = true, style, children }) {
  if (!isEnabled) return <View style={style}>{children}</View>;
  return <EnabledSlot style={style}>{children}</EnabledSlot>;
}

function EnabledSlot({ style, children }) {
  const styles = useStyles();
  const toast = useScopeToast();

  return (
    <View style={style}>
      <View collapsable={false} style={toast && styles.hidden}>
        {children}
      </View>
      {toast && (
        <View style={styles.overlay}>
          <Toast {...toast} />
        </View>
      )}
    </View>
  );
}

// A toast may extend into the empty margin above and below its slot.
const useStyles = createStyles(() => ({
  hidden: { opacity: 0 },
  overlay: {
    position: "absolute",
    inset: 0,
    marginVertical: -(SPACING.xs + SPACING.xxs),
    justifyContent: "center",
  },
}));
