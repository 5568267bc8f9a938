import { useKeepAwake } from "expo-keep-awake";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { PHASE_COLORS } from "../../constants/colors";
import { SIZES } from "../../constants/sizes";
import { useLayout } from "../../context/LayoutContext";
import { getProgress } from "../../domain/progress";
import { usePlayerControls } from "../../hooks/PlayerScreen/usePlayerControls";
import { useSession } from "../../hooks/PlayerScreen/useSession";
import { useTimingReport } from "../../hooks/PlayerScreen/useTimingReport";
import { useWorkoutRecord } from "../../hooks/PlayerScreen/useWorkoutRecord";
import { useNewFocusScope } from "../../hooks/shared/useNewFocusScope";
import { Focusable } from "../../ui/Focusable";
import { Screen } from "../../ui/Screen";
import { Dial } from "./Dial";
import { FeaturedExercise } from "./FeaturedExercise";
import { FollowingCard } from "./FollowingCard";
import { PhaseBackground } from "./PhaseBackground";
import { PlayerButton } from "./PlayerButton";
import { PlayerLayout } from "./PlayerLayout";
import { PlayerPrompt } from "./PlayerPrompt";
import { PlayerStats } from "./PlayerStats";
import { PlayerTimeline } from "./PlayerTimeline";
import { RemoteFooter } from "./RemoteFooter";
import { TouchControls } from "./TouchControls";

const PLAYER_FOCUS_ID = "player";

// Deactivation rejects when the Android activity is already gone, which leaves nothing to undo.
const KEEP_AWAKE_OPTIONS = { suppressDeactivateWarnings: true };

export function Player({ plan, onComplete, onEnd }) {
  const { t } = useTranslation();
  const { isTV } = useLayout();
  const scope = useNewFocusScope(PLAYER_FOCUS_ID);
  const { session, snapshot } = useSession(plan, { onComplete, onEnd });
  const controls = usePlayerControls(session);
  useWorkoutRecord(plan, session);
  useTimingReport(session);
  useKeepAwake("player", KEEP_AWAKE_OPTIONS);

  const progress = getProgress(session.phases, snapshot);
  const { phase, featuredPhase, positionSec } = progress;
  const color = PHASE_COLORS[phase.kind].text;
  const isPaused = snapshot.state === "paused";
  const controlProps = { color, isPaused };
  const closeButton = !isTV && (
    <PlayerButton
      icon="close"
      label={t("player.end")}
      size={SIZES.touchTarget}
      color={color}
      onPress={controls.askToEnd}
    />
  );

  return (
    <Screen
      scope={scope}
      background={<PhaseBackground kind={phase.kind} />}
      dialog={
        controls.prompt && (
          <PlayerPrompt controls={controls} progress={progress} onEnd={session.abandon} />
        )
      }
      onKey={controls.handleKey}
      onBack={controls.askToEnd}
    >
      <PlayerLayout
        stats={<PlayerStats progress={progress} color={color} closeButton={closeButton} />}
        dial={<Dial phase={phase} snapshot={snapshot} />}
        featured={
          <FeaturedExercise
            plan={plan}
            exerciseId={featuredPhase.exerciseId}
            phaseKind={phase.kind}
            isSecondSide={progress.isSecondSide}
            isPlaying={!isPaused}
          />
        }
        following={
          <FollowingCard
            phaseKind={phase.kind}
            followingPhase={progress.followingPhase}
            isAfterUpcoming={featuredPhase !== phase && featuredPhase.exerciseId !== null}
          />
        }
        timeline={<PlayerTimeline phases={session.phases} positionSec={positionSec} />}
        controls={
          isTV ? (
            <RemoteFooter name={plan.name} positionSec={positionSec} {...controlProps} />
          ) : (
            <TouchControls
              onGoBack={session.goBack}
              onTogglePause={controls.togglePause}
              onSkip={session.skip}
              {...controlProps}
            />
          )
        }
      />
      {/* Android TV delivers no key events while no view has focus, so this stays mounted. */}
      {isTV && (
        <Focusable
          focusId={PLAYER_FOCUS_ID}
          label={t(isPaused ? "player.resume" : "player.pause")}
          hasOutline={false}
          style={StyleSheet.absoluteFill}
          focusedStyle={null}
          onPress={controls.togglePause}
        />
      )}
    </Screen>
  );
}
