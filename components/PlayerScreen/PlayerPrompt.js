import { useTranslation } from "react-i18next";
import { Dialog } from "../../ui/Dialog";
import { formatDuration } from "../../utils/formatDuration";
import { isPlayKey } from "../../utils/isPlayKey";

/** "End workout?" after Back, or "Resume?" after the app lost focus. The session is paused. */
export function PlayerPrompt({ controls, progress, onEnd }) {
  const { t } = useTranslation();
  const isEndPrompt = controls.prompt === "end";
  const position = {
    round: progress.phase.round,
    roundCount: progress.roundCount,
    time: formatDuration(progress.totalRemainingSec),
  };

  const actions = [
    {
      label: t(isEndPrompt ? "player.keepGoing" : "player.resume"),
      variant: "primary",
      onPress: controls.resume,
    },
    { label: t("player.end"), variant: "danger", onPress: onEnd },
  ];

  return (
    <Dialog
      icon="pause"
      title={t(isEndPrompt ? "player.endTitle" : "player.resumeTitle")}
      message={t("player.position", position)}
      actions={actions}
      onDismiss={isEndPrompt ? controls.resume : controls.closePrompt}
      onKey={({ key }) => isPlayKey(key) && controls.resume()}
    />
  );
}
