import { memo } from "react";
import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radii";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { useTranslate } from "../../context/TranslationContext";
import { useRoutineDetails } from "../../hooks/HomeScreen/useRoutineDetails";
import { AppText } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { createStyles } from "../../ui/createStyles";
import { Focusable } from "../../ui/Focusable";
import { MenuButton } from "../../ui/MenuButton";
import { Row } from "../../ui/Row";
import { PictogramTile } from "../shared/PictogramTile";

// In a tablet's columns and with large text, the buttons go under the name.
const hasButtonRow = (layout) => layout.hasLargeText || (layout.isTablet && layout.isPortrait);

/** A routine in a phone's list: a tap opens it, and its buttons start it or open its menu. */
export const RoutineListItem = memo(function RoutineListItem({
  routine,
  onOpen,
  onStart,
  onOpenMenu,
}) {
  const styles = useStyles();
  const t = useTranslate();
  const layout = useLayout();
  const { plan, totalText, sizeText, exerciseIds } = useRoutineDetails(routine);
  const { id, name } = routine;

  return (
    <View testID="routine" style={styles.card}>
      <Focusable
        focusId={id}
        label={[name, totalText, sizeText].join(", ")}
        style={styles.content}
        onPress={() => onOpen(id)}
        onLongPress={() => onOpenMenu(routine)}
      >
        {() => (
          <>
            {!layout.hasLargeText && <PictogramTile figureId={exerciseIds[0]} />}
            <View style={styles.text}>
              <AppText variant="bodyBold">{name}</AppText>
              <View style={styles.totals}>
                <AppText variant="numeralXs">{totalText}</AppText>
                <AppText variant="caption" color={COLORS.textSecondary}>
                  {sizeText}
                </AppText>
              </View>
            </View>
          </>
        )}
      </Focusable>
      <Row gap={0} style={styles.buttons}>
        <Button
          isIconOnly={!hasButtonRow(layout)}
          focusId={`${id}:start`}
          variant="primary"
          icon="play"
          label={t("common.start")}
          accessibleLabel={t("home.startNamed", { name })}
          style={hasButtonRow(layout) && styles.text}
          onPress={() => onStart(plan)}
        />
        <MenuButton focusId={`${id}:menu`} name={name} onPress={() => onOpenMenu(routine)} />
      </Row>
    </View>
  );
});

const useStyles = createStyles((layout) => ({
  card: {
    flexGrow: 1,
    flexDirection: hasButtonRow(layout) ? "column" : "row",
    borderRadius: RADII.lg,
    backgroundColor: COLORS.surface,
  },
  content: {
    ...(hasButtonRow(layout) ? { flexGrow: 1 } : { flex: 1 }),
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.sm + SPACING.xxs,
  },
  text: { flex: 1 },
  totals: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACING.sm },
  buttons: hasButtonRow(layout)
    ? { paddingLeft: SPACING.sm + SPACING.xxs, paddingBottom: SPACING.sm + SPACING.xxs }
    : {},
}));
