import { useKeepAwake } from "expo-keep-awake";
import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { PHASE_COLORS } from "../../constants/colors";
import { useLayout } from "../../context/LayoutContext";
import { isListed } from "../../domain/blocks";
import { hasDoneButton } from "../../domain/phases";
import { usePlayerControls } from "../../hooks/PlayerScreen/usePlayerControls";
import { useSessionValue } from "../../hooks/PlayerScreen/useSessionValue";
import { useWorkoutEnd } from "../../hooks/PlayerScreen/useWorkoutEnd";
import { useNewFocusScope } from "../../hooks/shared/useNewFocusScope";
import { Focusable } from "../../ui/Focusable";
import { Screen } from "../../ui/Screen";
import { Dial } from "./Dial";
import { getDoneLabel } from "./DoneButton";
import { PhaseBackground } from "./PhaseBackground";
import { PhaseContent } from "./PhaseContent";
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
  const { session } = workout;
  const isPaused = useSessionValue(session, ({ state }) => state === "paused");
  const phase = useSessionValue(session, ({ phaseIndex }) => session.phases[phaseIndex]);
  const controls = usePlayerControls(workout);
  useWorkoutEnd(session, { onComplete, onEnd });
  useKeepAwake("player", KEEP_AWAKE_OPTIONS);

  const phaseProps = { workout, phase, isPaused, controls };
  const pauseLabel = t(isPaused ? "player.resume" : "player.pause");

  return (
    <Screen
      scope={scope}
      background={<PhaseBackground kind={phase.kind} />}
      dialog={controls.prompt && <PlayerPrompt {...phaseProps} />}
      onKey={controls.handleKey}
      onBack={controls.openEndDialog}
    >
      {!isTV && (
        <StatusBar style={controls.prompt ? "light" : PHASE_COLORS[phase.kind].statusBar} />
      )}
      <PlayerLayout
        hasList={isListed(phase.block)}
        stats={<PlayerStats {...phaseProps} />}
        dial={<Dial {...phaseProps} />}
        content={<PhaseContent {...phaseProps} />}
        timeline={<PlayerTimeline session={session} />}
        controls={isTV ? <RemoteFooter {...phaseProps} /> : <TouchControls {...phaseProps} />}
      />
      {/* Android TV delivers no key events while no view has focus, so this stays mounted. */}
      {isTV && (
        <Focusable
          focusId={PLAYER_FOCUS_ID}
          label={hasDoneButton(phase) ? getDoneLabel(t, phase, isPaused) : pauseLabel}
          hasOutline={false}
          style={StyleSheet.absoluteFill}
          focusedStyle={null}
          onPress={controls.pressPrimary}
        />
      )}
    </Screen>
  );
}
