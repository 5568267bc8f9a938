import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { Button } from "../../ui/Button";
import { createStyles } from "../../ui/createStyles";
import { Focusable } from "../../ui/Focusable";
import { isPlayKey } from "../../utils/isPlayKey";

/** The frame of a preset or routine card. `details` follow the name in the accessible label. */
export function WorkoutCard({ plan, details, style, onOpen, onStart, onOpenMenu, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isTV } = useLayout();

  return (
    <View style={style}>
      <Focusable
        focusId={plan.sourceId}
        label={[plan.name, ...details].join(", ")}
        style={styles.card}
        onPress={onOpen}
        onLongPress={onOpenMenu}
        onKey={({ key }) => isPlayKey(key) && onStart(plan)}
      >
        {children}
      </Focusable>
      {!isTV && (
        <Button
          isIconOnly
          icon="ellipsis-vertical"
          label={t("home.moreFor", { name: plan.name })}
          style={styles.menuButton}
          onPress={onOpenMenu}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  card: {
    flexGrow: 1,
    justifyContent: "space-between",
    padding: SPACING.md,
    backgroundColor: COLORS.surface,
  },
  menuButton: {
    position: "absolute",
    top: SPACING.xs,
    right: 0,
    backgroundColor: COLORS.transparent,
  },
}));
