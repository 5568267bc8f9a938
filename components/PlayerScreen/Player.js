import { useKeepAwake } from "expo-keep-awake";
import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { PHASE_COLORS } from "../../constants/colors";
import { SIZES } from "../../constants/sizes";
import { useLayout } from "../../context/LayoutContext";
import { getNamedPhases, isOnSecondSide } from "../../domain/progress";
import { usePlayerControls } from "../../hooks/PlayerScreen/usePlayerControls";
import { useSessionValue } from "../../hooks/PlayerScreen/useSessionValue";
import { useWorkoutEnd } from "../../hooks/PlayerScreen/useWorkoutEnd";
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

export function Player({ workout, onComplete, onEnd }) {
  const { t } = useTranslation();
  const { isTV } = useLayout();
  const scope = useNewFocusScope(PLAYER_FOCUS_ID);
  const { plan, session } = workout;
  const isPaused = useSessionValue(session, ({ state }) => state === "paused");
  const controls = usePlayerControls(workout);
  useWorkoutEnd(session, { onComplete, onEnd });
  useKeepAwake("player", KEEP_AWAKE_OPTIONS);

  const phaseIndex = useSessionValue(session, (snapshot) => snapshot.phaseIndex);
  const isSecondSide = useSessionValue(session, (snapshot) =>
    isOnSecondSide(session.phases, snapshot),
  );
  const { phase, featuredPhase, followingPhase } = getNamedPhases(session.phases, phaseIndex);
  const color = PHASE_COLORS[phase.kind].text;
  const controlProps = { color, isPaused };
  const closeButton = !isTV && (
    <PlayerButton
      icon="close"
      label={t("player.end")}
      size={SIZES.touchTarget}
      color={color}
      onPress={controls.openEndDialog}
    />
  );

  return (
    <Screen
      scope={scope}
      background={<PhaseBackground kind={phase.kind} />}
      dialog={
        controls.prompt && (
          <PlayerPrompt session={session} controls={controls} round={phase.round} />
        )
      }
      onKey={controls.handleKey}
      onBack={controls.openEndDialog}
    >
      {!isTV && (
        <StatusBar style={controls.prompt ? "light" : PHASE_COLORS[phase.kind].statusBar} />
      )}
      <PlayerLayout
        stats={
          <PlayerStats
            session={session}
            round={phase.round}
            color={color}
            closeButton={closeButton}
          />
        }
        dial={<Dial session={session} phase={phase} isPaused={isPaused} />}
        featured={
          <FeaturedExercise
            plan={plan}
            exerciseId={featuredPhase.exerciseId}
            phaseKind={phase.kind}
            isSecondSide={isSecondSide}
            isPlaying={!isPaused}
          />
        }
        following={
          <FollowingCard
            phaseKind={phase.kind}
            followingPhase={followingPhase}
            isAfterUpcoming={featuredPhase !== phase && featuredPhase.exerciseId !== null}
          />
        }
        timeline={<PlayerTimeline session={session} />}
        controls={
          isTV ? (
            <RemoteFooter name={plan.name} session={session} {...controlProps} />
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
