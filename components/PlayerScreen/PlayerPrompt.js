import { useTranslation } from "react-i18next";
import { getRoundCount } from "../../domain/phases";
import { useTimeLeftText } from "../../hooks/PlayerScreen/useTimeLeftText";
import { Dialog } from "../../ui/Dialog";
import { isPlayKey } from "../../utils/isPlayKey";

/** "End workout?" after Back, or "Resume?" after the app lost focus. The session is paused. */
export function PlayerPrompt({ session, controls, round }) {
  const { t } = useTranslation();
  const isEndPrompt = controls.prompt === "end";
  const position = {
    round,
    roundCount: getRoundCount(session.phases),
    time: useTimeLeftText(session),
  };

  const actions = [
    {
      label: t(isEndPrompt ? "player.keepGoing" : "player.resume"),
      variant: "primary",
      onPress: controls.resume,
    },
    { label: t("player.end"), variant: "danger", onPress: session.abandon },
  ];

  return (
    <Dialog
      icon="pause"
      title={t(isEndPrompt ? "player.endTitle" : "player.resumeTitle")}
      message={t("player.position", position)}
      actions={actions}
      onDismiss={controls.dismissPrompt}
      onKey={({ key }) => isPlayKey(key) && controls.resume()}
    />
  );
}
