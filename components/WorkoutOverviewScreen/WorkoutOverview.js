import { Fragment } from "react";
import { COLORS, PHASE_COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { useTranslate } from "../../context/TranslationContext";
import { useNewFocusScope } from "../../hooks/shared/useNewFocusScope";
import { useSaveCopy } from "../../hooks/shared/useSaveCopy";
import { useWorkoutPlan } from "../../hooks/shared/useWorkoutPlan";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { FocusGroup } from "../../ui/FocusGroup";
import { FocusHints } from "../../ui/FocusHints";
import { Row } from "../../ui/Row";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { ScrollArea } from "../../ui/ScrollArea";
import { formatDuration } from "../../utils/formatDuration";
import { isPlayKey } from "../../utils/isPlayKey";
import { Dot } from "../shared/Dot";
import { OverviewLayout, START_FOCUS_ID } from "../shared/OverviewLayout";
import { BlockContents } from "./BlockContents";

const BUTTON_HINTS = { ok: "select" };
const SCREEN_HINTS = { playPause: "start", back: "workouts" };

/** A ready-made workout, read-only, with every exercise by name. */
export function WorkoutOverview({ workout, onStart, onBack }) {
  const styles = useStyles();
  const t = useTranslate();
  const { isTV } = useLayout();
  const scope = useNewFocusScope(START_FOCUS_ID);
  const saveCopy = useSaveCopy();
  const plan = useWorkoutPlan(workout);
  const startWorkout = () => onStart(plan);
  const saveAction = {
    focusId: "save-copy",
    label: t("hints.saveCopy"),
    icon: isTV && "copy",
    onPress: () => saveCopy(plan),
  };

  const renderList = (header) => (
    <FocusGroup autoFocus style={styles.list}>
      <ScrollArea>
        {header}
        <AppText color={COLORS.textSecondary}>{t(`readyMade.${workout.id}.description`)}</AppText>
        {plan.blocks.map((block, index) => (
          <Fragment key={index}>
            <BlockContents block={block} index={index} />
            {block.recoveryAfterSec > 0 && (
              <Row gap={SPACING.sm} style={styles.recovery}>
                <Dot color={PHASE_COLORS.recovery.segment} />
                <AppText variant="caption" color={COLORS.textSecondary}>
                  {`${t("phases.recovery")} ${formatDuration(block.recoveryAfterSec)}`}
                </AppText>
              </Row>
            )}
          </Fragment>
        ))}
      </ScrollArea>
    </FocusGroup>
  );

  return (
    <Screen
      scope={scope}
      onBack={onBack}
      onKey={({ key }) => isPlayKey(key) && startWorkout()}
      style={styles.screen}
    >
      <ScreenHeader title={plan.name} onBack={onBack} />
      <OverviewLayout
        blocks={plan.blocks}
        badgeLabel={t(`workouts.levels.${workout.level}`)}
        startLabel={t("common.start")}
        onStart={startWorkout}
        actions={[saveAction]}
        renderList={renderList}
      />
      <FocusHints defaultHints={BUTTON_HINTS} extraHints={SCREEN_HINTS} />
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  screen: { gap: SPACING.md },
  list: { flex: 1 },
  recovery: { paddingHorizontal: SPACING.lg },
}));
