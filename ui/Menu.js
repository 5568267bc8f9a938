import { useTranslation } from "react-i18next";
import { useLayout } from "../context/LayoutContext";
import { Dialog } from "./Dialog";

/** A dialog of actions. Choosing one closes the menu, unless the action sets `keepsMenuOpen`. */
export function Menu({ actions, onClose, ...dialogProps }) {
  const { t } = useTranslation();
  const { isTV } = useLayout();

  const menuActions = actions.map(({ keepsMenuOpen, onPress, ...buttonProps }) => ({
    ...buttonProps,
    onPress() {
      if (!keepsMenuOpen) onClose();
      onPress();
    },
  }));
  if (!isTV) menuActions.push({ label: t("common.cancel"), onPress: onClose });

  return <Dialog isMenu actions={menuActions} onDismiss={onClose} {...dialogProps} />;
}
