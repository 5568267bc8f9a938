import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../context/ServicesContext";
import { useDeleteRoutines } from "../../hooks/SettingsScreen/useDeleteRoutines";
import { useNewFocusScope } from "../../hooks/shared/useNewFocusScope";
import { ConfirmDialog } from "../../ui/ConfirmDialog";
import { Screen } from "../../ui/Screen";
import { SidePanelLayout } from "../shared/SidePanelLayout";
import { ActionRow } from "./ActionRow";
import { ChoiceRow } from "./ChoiceRow";
import { SettingHelp } from "./SettingHelp";
import { VolumeRow } from "./VolumeRow";

const HINTS = { leftRight: "change", back: "home" };

export function Settings({ onBack, onOpenAbout }) {
  const { t } = useTranslation();
  const { audio } = useServices();
  const scope = useNewFocusScope("voiceVol");
  const deletion = useDeleteRoutines();
  useEffect(() => audio.stopSamples, [audio]);

  const dialog = deletion.isConfirming && (
    <ConfirmDialog
      title={t("settings.deleteTitle")}
      message={t("settings.deleteMessage", { count: deletion.routineCount })}
      confirmLabel={t("settings.deleteConfirm")}
      onCancel={deletion.cancelDelete}
      onConfirm={deletion.confirmDelete}
    />
  );

  return (
    <Screen scope={scope} dialog={dialog} onBack={onBack}>
      <SidePanelLayout
        title={t("settings.title")}
        panel={<SettingHelp />}
        hints={HINTS}
        onBack={onBack}
      >
        <VolumeRow name="voiceVol" channel="voice" />
        <VolumeRow name="effectsVol" channel="effects" />
        <VolumeRow name="bgVol" channel="background" />
        <ChoiceRow name="bgTrack" sampleChannel="background" />
        <ChoiceRow name="getReadySec" />
        <ChoiceRow name="encouragement" />
        <ChoiceRow name="telemetry" />
        <ActionRow name="deleteRoutines" isDanger onPress={deletion.openDeleteDialog} />
        <ActionRow name="about" onPress={onOpenAbout} />
      </SidePanelLayout>
    </Screen>
  );
}
