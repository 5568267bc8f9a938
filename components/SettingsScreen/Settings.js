import { useEffect, useState } from "react";
import { useServices } from "../../context/ServicesContext";
import { useTranslate } from "../../context/TranslationContext";
import { VOLUME_NAMES } from "../../domain/settings";
import { useDeleteRoutines } from "../../hooks/SettingsScreen/useDeleteRoutines";
import { useNewFocusScope } from "../../hooks/shared/useNewFocusScope";
import { ConfirmDialog } from "../../ui/ConfirmDialog";
import { Screen } from "../../ui/Screen";
import { createObservable } from "../../utils/createObservable";
import { SidePanelLayout } from "../shared/SidePanelLayout";
import { ActionRow } from "./ActionRow";
import { ChoiceRow } from "./ChoiceRow";
import { SettingHelp } from "./SettingHelp";
import { VolumeRow } from "./VolumeRow";

const WORKOUT_CHOICE_NAMES = ["bgTrack", "tones", "getReadySec", "encouragement"];
const TV_CHOICE_NAMES = [...WORKOUT_CHOICE_NAMES, "telemetry"];
const PHONE_CHOICE_NAMES = [...WORKOUT_CHOICE_NAMES, "vibration", "keepRunning", "telemetry"];
const HINTS = { leftRight: "change", back: "home" };

export function Settings({ onBack, onOpenAbout }) {
  const t = useTranslate();
  const { audio, isTV } = useServices();
  const choiceNames = isTV ? TV_CHOICE_NAMES : PHONE_CHOICE_NAMES;
  const scope = useNewFocusScope(VOLUME_NAMES[0]);
  const [focusedName] = useState(() => createObservable(VOLUME_NAMES[0]));
  const getRowProps = (name) => ({ name, onFocus: () => focusedName.setValue(name) });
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
        panel={<SettingHelp focusedName={focusedName} />}
        hints={HINTS}
        onBack={onBack}
      >
        {VOLUME_NAMES.map((name) => (
          <VolumeRow key={name} {...getRowProps(name)} />
        ))}
        {choiceNames.map((name) => (
          <ChoiceRow key={name} {...getRowProps(name)} />
        ))}
        <ActionRow
          {...getRowProps("deleteRoutines")}
          isDanger
          onPress={deletion.openDeleteDialog}
        />
        <ActionRow {...getRowProps("about")} onPress={onOpenAbout} />
      </SidePanelLayout>
    </Screen>
  );
}
