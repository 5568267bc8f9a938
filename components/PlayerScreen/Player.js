import { useKeepAwake } from "expo-keep-awake";
import { StatusBar } from "expo-status-bar";
import { StyleSheet } from "react-native";
import { PHASE_COLORS } from "../../constants/colors";
import { useLayout } from "../../context/LayoutContext";
import { useTranslate } from "../../context/TranslationContext";
import { isListed } from "../../domain/blocks";
import { usePlayerControls } from "../../hooks/PlayerScreen/usePlayerControls";
import { useDonePhase, useIsPaused, usePhase } from "../../hooks/PlayerScreen/useSessionValue";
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

function PhaseStatusBar({ session, hasDialog }) {
  const statusBarStyle = usePhase(session, ({ kind }) => PHASE_COLORS[kind].statusBar);
  return <StatusBar style={hasDialog ? "light" : statusBarStyle} />;
}

/** Takes OK on a TV. Android TV delivers no key events while no view has focus, so it stays mounted. */
function FullScreenControl({ session, onPress }) {
  const t = useTranslate();
  const donePhase = useDonePhase(session);
  const isPaused = useIsPaused(session);
  const pauseLabel = t(isPaused ? "player.resume" : "player.pause");

  return (
    <Focusable
      focusId={PLAYER_FOCUS_ID}
      label={donePhase ? getDoneLabel(t, donePhase, isPaused) : pauseLabel}
      hasOutline={false}
      style={StyleSheet.absoluteFill}
      focusedStyle={null}
      onPress={onPress}
    />
  );
}

/** Each part subscribes to the session itself, so that a phase change does not render this frame. */
export function Player({ workout, onComplete, onEnd }) {
  const { isTV } = useLayout();
  const scope = useNewFocusScope(PLAYER_FOCUS_ID);
  const { session } = workout;
  const hasList = usePhase(session, ({ block }) => isListed(block));
  const controls = usePlayerControls(workout);
  useWorkoutEnd(session, { onComplete, onEnd });
  useKeepAwake("player", KEEP_AWAKE_OPTIONS);

  const partProps = { workout, controls };

  return (
    <Screen
      scope={scope}
      background={<PhaseBackground session={session} />}
      dialog={controls.prompt && <PlayerPrompt {...partProps} />}
      onKey={controls.handleKey}
      onBack={controls.openEndDialog}
    >
      {!isTV && <PhaseStatusBar session={session} hasDialog={Boolean(controls.prompt)} />}
      <PlayerLayout
        hasList={hasList}
        stats={<PlayerStats {...partProps} />}
        dial={<Dial {...partProps} />}
        content={<PhaseContent {...partProps} />}
        timeline={<PlayerTimeline session={session} />}
        controls={isTV ? <RemoteFooter workout={workout} /> : <TouchControls {...partProps} />}
      />
      {isTV && <FullScreenControl session={session} onPress={controls.pressPrimary} />}
    </Screen>
  );
}
