import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { canAddRoutine } from "../../domain/routines";
import { useScrollToNewest } from "../../hooks/HomeScreen/useScrollToNewest";
import { useContentInsets } from "../../hooks/shared/useContentInsets";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { FocusGroup, HORIZONTAL_DIRECTIONS } from "../../ui/FocusGroup";
import { RecyclingList } from "../../ui/RecyclingList";
import { NewRoutineCard } from "./NewRoutineCard";
import { RoutineCard } from "./RoutineCard";

export function RoutineRow({ routines, canAdd, readError, onNew, onOpen, onStart, onOpenMenu }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { paddingLeft, paddingRight } = useContentInsets();
  const listRef = useScrollToNewest(routines[0]?.id);

  const renderItem = useCallback(
    ({ item }) => (
      <RoutineCard routine={item} onOpen={onOpen} onStart={onStart} onOpenMenu={onOpenMenu} />
    ),
    [onOpen, onStart, onOpenMenu],
  );

  return (
    <FocusGroup autoFocus traps={HORIZONTAL_DIRECTIONS} style={styles.row}>
      <RecyclingList
        ref={listRef}
        horizontal
        data={routines}
        renderItem={renderItem}
        ListHeaderComponent={
          <NewRoutineCard isDisabled={!canAdd} isFull={!canAddRoutine(routines)} onPress={onNew} />
        }
        contentContainerStyle={{ paddingLeft, paddingRight }}
      />
      {routines.length === 0 && (
        <View style={[styles.emptyHint, { left: paddingLeft, right: paddingRight }]}>
          <AppText variant="label" color={readError ? COLORS.warning : COLORS.text}>
            {t(readError ? `storage.states.${readError}.title` : "home.emptyTitle")}
          </AppText>
          <AppText variant="caption" color={COLORS.textSecondary}>
            {t(readError ? `storage.states.${readError}.message` : "home.emptyHint")}
          </AppText>
        </View>
      )}
    </FocusGroup>
  );
}

const useStyles = createStyles((layout) => ({
  row: { height: SIZES.routineCardHeight * layout.fontScale + 2 * SPACING.sm },
  emptyHint: {
    position: "absolute",
    top: 0,
    bottom: 0,
    marginLeft:
      layout.select(SIZES.newRoutineCardWidth) * layout.fontScale +
      layout.select({ tv: SPACING.xl, phone: SPACING.lg }),
    justifyContent: "center",
    gap: SPACING.xs,
    pointerEvents: "none",
  },
}));
