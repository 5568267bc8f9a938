import { SPACING } from "../../../constants/spacing";
import { useLayout } from "../../../context/LayoutContext";
import { useTranslate } from "../../../context/TranslationContext";
import { FOCUS_IDS } from "../../../hooks/RoutineBuilderScreen/focusIds";
import { useBlockActions } from "../../../hooks/RoutineBuilderScreen/useBlockActions";
import { Button } from "../../../ui/Button";
import { createStyles } from "../../../ui/createStyles";
import { FocusHints } from "../../../ui/FocusHints";
import { Screen } from "../../../ui/Screen";
import { ScreenHeader } from "../../../ui/ScreenHeader";
import { isPlayKey } from "../../../utils/isPlayKey";
import { OverviewLayout } from "../../shared/OverviewLayout";
import { DiscardDialog } from "../DiscardDialog";
import { AddBlockMenu } from "./AddBlockMenu";
import { BlockList } from "./BlockList";
import { BlockMenu } from "./BlockMenu";
import { RecoverySheet } from "./RecoveryRow";

const DIALOGS = {
  discard: DiscardDialog,
  addBlock: AddBlockMenu,
  blockMenu: BlockMenu,
  recovery: RecoverySheet,
};

/** A routine's blocks and total, from which it is started, named, saved and edited. */
export function RoutineOverview({ builder }) {
  const styles = useStyles();
  const t = useTranslate();
  const { isTV } = useLayout();
  const { scope, draft, moveMode } = builder;
  const blockActions = useBlockActions(builder);
  const OpenDialog = DIALOGS[builder.dialog?.name];
  const startHint = draft.hasChanges ? "saveAndStart" : "start";

  const nameAction = {
    focusId: FOCUS_IDS.name,
    label: t("fields.name"),
    icon: "text",
    onPress: () => builder.openStep("name"),
  };
  const saveAction = {
    focusId: "save",
    label: t("common.save"),
    icon: isTV && "checkmark",
    onPress: builder.save,
  };
  const touchActions = draft.hasChanges ? [saveAction] : [];

  return (
    <Screen
      scope={scope}
      dialog={OpenDialog && <OpenDialog builder={builder} blockActions={blockActions} />}
      onBack={builder.goBack}
      onKey={({ key }) => isPlayKey(key) && !moveMode.movingKey && builder.start()}
      style={styles.screen}
    >
      <ScreenHeader title={draft.name} onBack={builder.goBack}>
        {!isTV && <Button isIconOnly {...nameAction} />}
      </ScreenHeader>
      <OverviewLayout
        blocks={draft.blocks}
        startLabel={t(`hints.${startHint}`)}
        onStart={builder.start}
        actions={isTV ? [nameAction, saveAction] : touchActions}
        renderList={(header) => (
          <BlockList builder={builder} blockActions={blockActions} header={header} />
        )}
      />
      <FocusHints
        defaultHints={{ ok: "select" }}
        extraHints={!moveMode.movingKey && { playPause: startHint }}
      />
    </Screen>
  );
}

const useStyles = createStyles((layout) => ({
  screen: { gap: layout.select({ tv: SPACING.sm + SPACING.xxs, phone: SPACING.md }) },
}));
