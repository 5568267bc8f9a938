import { useServices } from "../../context/ServicesContext";
import { useTranslate } from "../../context/TranslationContext";
import { useObservable } from "../../context/useObservable";
import { useSetting } from "../../context/userData";
import { getRoundPosition } from "../../domain/progress";
import { usePhase, useSessionValue } from "../../hooks/PlayerScreen/useSessionValue";
import { useTimeLeftText } from "../../hooks/PlayerScreen/useTimeLeftText";
import { Dialog } from "../../ui/Dialog";
import { isPlayKey } from "../../utils/isPlayKey";
import { PromptVolumes } from "./PromptVolumes";

/** "End workout?" after Back, or "Resume?" after an interruption. The session is paused. */
export function PlayerPrompt({ workout: { plan, session }, controls }) {
  const t = useTranslate();
  const phase = usePhase(session);
  const lapsMs = useSessionValue(session, (snapshot) => snapshot.lapsMs);
  const isEndPrompt = controls.prompt === "end";
  const { backgroundExecution, isTV } = useServices();
  const isKeepRunningOn = useSetting("keepRunning");
  const hasKeepRunningFailed = useObservable(backgroundExecution.status) === "failed";
  const time = useTimeLeftText(session);
  const { unit, round, roundCount } = getRoundPosition(phase, lapsMs);
  const position =
    plan.blocks.length > 1
      ? t("player.positions.block", {
          number: phase.blockIndex + 1,
          total: plan.blocks.length,
          time,
        })
      : t(`player.positions.${roundCount === null ? "openRound" : unit}`, {
          number: round,
          total: roundCount,
          time,
        });

  const actions = [
    {
      focusId: "resume",
      label: t(isEndPrompt ? "player.keepGoing" : "player.resume"),
      variant: "primary",
      onPress: controls.resume,
    },
    { focusId: "end", label: t("player.end"), variant: "danger", onPress: () => session.abandon() },
  ];
  if (!isEndPrompt && !isTV && !isKeepRunningOn) {
    actions.push({
      focusId: "keepRunning",
      label: t("settings.keepRunning.title"),
      variant: "plainAccent",
      onPress: controls.resumeAndKeepRunning,
    });
  }

  return (
    <Dialog
      icon="pause"
      title={t(isEndPrompt ? "player.endTitle" : "player.resumeTitle")}
      message={
        !isEndPrompt && hasKeepRunningFailed ? t("player.pausedOnLeaving", { position }) : position
      }
      actions={actions}
      onDismiss={controls.dismissPrompt}
      onKey={({ key }) => isPlayKey(key) && controls.resume()}
    >
      {isEndPrompt && <PromptVolumes />}
    </Dialog>
  );
}
