import { useCallback } from "react";
import { View } from "react-native";
import { SIZES } from "../../constants/sizes";
import { SPACING, TV_SAFE_MARGIN } from "../../constants/spacing";
import { useTranslate } from "../../context/TranslationContext";
import { useScrollToNewest } from "../../hooks/HomeScreen/useScrollToNewest";
import { createStyles } from "../../ui/createStyles";
import { FocusGroup, HORIZONTAL_DIRECTIONS } from "../../ui/FocusGroup";
import { FocusHints } from "../../ui/FocusHints";
import { RecyclingList } from "../../ui/RecyclingList";
import { NewRoutineCard } from "./NewRoutineCard";
import { RoutineCard } from "./RoutineCard";
import { RoutinesHint } from "./RoutinesHint";
import { SectionHeading } from "./SectionHeading";

const BUTTON_HINTS = { ok: "select" };

/** Home on a TV: a row of presets, and a row of routines that scrolls under the side margins. */
export function RemoteHome({ header, presets, routineList, onNew, onOpen, onStart, onOpenMenu }) {
  const styles = useStyles();
  const t = useTranslate();
  const { routines, limitName, readError } = routineList;
  const listRef = useScrollToNewest(routines[0]?.id);

  const renderItem = useCallback(
    ({ item }) => (
      <RoutineCard routine={item} onOpen={onOpen} onStart={onStart} onOpenMenu={onOpenMenu} />
    ),
    [onOpen, onStart, onOpenMenu],
  );

  return (
    <>
      <View style={styles.margins}>
        {header}
        <SectionHeading style={styles.presetsHeading}>{t("home.presets")}</SectionHeading>
        {presets}
        <SectionHeading style={styles.routinesHeading}>{t("home.routines")}</SectionHeading>
      </View>
      <FocusGroup autoFocus traps={HORIZONTAL_DIRECTIONS} style={styles.row}>
        <RecyclingList
          ref={listRef}
          horizontal
          data={routines}
          renderItem={renderItem}
          ListHeaderComponent={<NewRoutineCard limitName={limitName} onPress={onNew} />}
          contentContainerStyle={styles.margins}
        />
        {routines.length === 0 && (
          <View style={styles.emptyHint}>
            <RoutinesHint readError={readError} />
          </View>
        )}
      </FocusGroup>
      <FocusHints defaultHints={BUTTON_HINTS} style={[styles.margins, styles.hints]} />
    </>
  );
}

const useStyles = createStyles(() => ({
  margins: { paddingHorizontal: TV_SAFE_MARGIN.horizontal },
  presetsHeading: { marginTop: SPACING.md, marginBottom: SPACING.sm + SPACING.xxs },
  routinesHeading: { marginTop: SPACING.lg, marginBottom: SPACING.xxs },
  row: { height: SIZES.routineCardHeight + 2 * SPACING.sm },
  emptyHint: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: TV_SAFE_MARGIN.horizontal + SIZES.newRoutineCardWidth + SPACING.xl,
    right: TV_SAFE_MARGIN.horizontal,
    justifyContent: "center",
    gap: SPACING.xs,
    pointerEvents: "none",
  },
  hints: { marginTop: "auto" },
}));
