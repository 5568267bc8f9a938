import { useState } from "react";
import { COLORS } from "../../constants/colors";
import { MAX_NAME_LENGTH } from "../../constants/limits";
import { SPACING } from "../../constants/spacing";
import { useTranslate } from "../../context/TranslationContext";
import { useRoutines } from "../../context/userData";
import { getUniqueName, normalizeName } from "../../domain/routines";
import { AppText } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { ConfirmDialog } from "../../ui/ConfirmDialog";
import { createStyles } from "../../ui/createStyles";
import { Overlay } from "../../ui/Overlay";
import { Row } from "../../ui/Row";
import { TextField } from "../../ui/TextField";
import { ToastSlot } from "../../ui/ToastSlot";

/** Takes a typed name on a phone. It sits at the top of the screen, clear of the keyboard. */
export function RenameDialog({ routine, onRename, onClose }) {
  const styles = useStyles();
  const t = useTranslate();
  const [text, setText] = useState(routine.name);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const name = normalizeName(text);
  const uniqueName = useRoutines((routines) => getUniqueName(name, routines, routine.id));
  const saveName = () => name !== "" && onRename(name);

  if (isConfirmingDiscard) {
    return (
      <ConfirmDialog
        title={t("builder.discardTitle")}
        message={t("rename.discardMessage")}
        cancelLabel={t("builder.keepEditing")}
        confirmLabel={t("builder.discard")}
        onCancel={() => setIsConfirmingDiscard(false)}
        onConfirm={onClose}
      />
    );
  }

  function getNote() {
    if (name === "") return { text: t("rename.empty"), color: COLORS.danger };
    if (uniqueName !== name) {
      return { text: t("rename.taken", { name: uniqueName }), color: COLORS.warning };
    }
    return {
      text: t("rename.length", { length: text.length, max: MAX_NAME_LENGTH }),
      color: COLORS.textSecondary,
    };
  }
  const note = getNote();

  return (
    <Overlay
      hasTextField
      label={t("rename.title")}
      defaultFocusId="cancel"
      onDismiss={() => (name === routine.name ? onClose() : setIsConfirmingDiscard(true))}
    >
      <ToastSlot>
        <AppText variant="heading" role="heading">
          {t("rename.title")}
        </AppText>
      </ToastSlot>
      <TextField
        label={t("rename.label")}
        value={text}
        maxLength={MAX_NAME_LENGTH}
        onChangeText={setText}
        onSubmitEditing={saveName}
      />
      <AppText variant="caption" color={note.color} accessibilityLiveRegion="polite">
        {note.text}
      </AppText>
      <Row gap={SPACING.sm} style={styles.actions}>
        <Button
          focusId="cancel"
          label={t("common.cancel")}
          style={styles.action}
          onPress={onClose}
        />
        <Button
          focusId="save"
          variant="primary"
          label={t("common.save")}
          isDisabled={name === ""}
          style={styles.action}
          onPress={saveName}
        />
      </Row>
    </Overlay>
  );
}

const useStyles = createStyles(() => ({ actions: { flexWrap: "wrap" }, action: { flexGrow: 1 } }));
