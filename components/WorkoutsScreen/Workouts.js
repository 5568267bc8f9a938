import { useCallback, useState } from "react";
import { View } from "react-native";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { useTranslate } from "../../context/TranslationContext";
import { WORKOUT_CATEGORIES, WORKOUTS } from "../../domain/workouts";
import { useLatestCallback } from "../../hooks/shared/useLatestCallback";
import { useNewFocusScope } from "../../hooks/shared/useNewFocusScope";
import { createStyles } from "../../ui/createStyles";
import { FocusHints } from "../../ui/FocusHints";
import { Grid } from "../../ui/Grid";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { Tabs } from "../../ui/Tabs";
import { createObservable } from "../../utils/createObservable";
import { RemoteWorkoutCard } from "./RemoteWorkoutCard";
import { TouchWorkoutCard } from "./TouchWorkoutCard";
import { WorkoutPanel } from "./WorkoutPanel";

const TAB_HINTS = { leftRight: "choose", back: "home" };
const TV_COLUMN_COUNT = 2;
const WORKOUTS_BY_TAB = {
  all: WORKOUTS,
  ...Object.fromEntries(
    WORKOUT_CATEGORIES.map((category) => [
      category,
      WORKOUTS.filter((workout) => workout.category === category),
    ]),
  ),
};

export function Workouts(props) {
  const styles = useStyles();
  const t = useTranslate();
  const { isTV, getColumnCount } = useLayout();
  const scope = useNewFocusScope(WORKOUTS[0].id);
  const [tabId, setTabId] = useState("all");
  const [focusedWorkout] = useState(() => createObservable(WORKOUTS[0]));
  const onOpen = useLatestCallback(props.onOpen);
  const onStart = useLatestCallback(props.onStart);

  const renderCard = useCallback(
    (workout) =>
      isTV ? (
        <RemoteWorkoutCard
          workout={workout}
          onOpen={onOpen}
          onStart={onStart}
          onFocus={focusedWorkout.setValue}
        />
      ) : (
        <TouchWorkoutCard workout={workout} onOpen={onOpen} />
      ),
    [isTV, onOpen, onStart, focusedWorkout],
  );

  function selectTab(nextTabId) {
    if (nextTabId === tabId) return;
    setTabId(nextTabId);
    focusedWorkout.setValue(WORKOUTS_BY_TAB[nextTabId][0]);
  }

  return (
    <Screen scope={scope} onBack={props.onBack} style={styles.screen}>
      <ScreenHeader title={t("workouts.title")} onBack={props.onBack} />
      <Tabs
        tabIds={Object.keys(WORKOUTS_BY_TAB)}
        selectedId={tabId}
        getLabel={(id) => t(`workouts.categories.${id}`)}
        onSelect={selectTab}
      />
      <View style={styles.body}>
        <Grid
          key={tabId}
          items={WORKOUTS_BY_TAB[tabId]}
          columnCount={isTV ? TV_COLUMN_COUNT : getColumnCount(SIZES.listColumnMinWidth)}
          renderCell={renderCard}
          style={isTV && styles.gridUnderPanel}
        />
        {isTV && <WorkoutPanel focusedWorkout={focusedWorkout} />}
      </View>
      <FocusHints defaultHints={TAB_HINTS} />
    </Screen>
  );
}

const useStyles = createStyles((layout) => ({
  screen: { gap: layout.select({ tv: SPACING.sm, phone: SPACING.xs }) },
  body: { flex: 1, flexDirection: "row" },
  // The grid's focus guide extends under the panel, so that Down from any tab finds it.
  gridUnderPanel: { paddingRight: SIZES.workoutPanelWidth + SPACING.xl },
}));
