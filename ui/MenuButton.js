import { useTranslation } from "react-i18next";
import { Button } from "./Button";

/** The three dots that open the menu of what is called `name`, as a long press does on a TV. */
export function MenuButton({ name, ...buttonProps }) {
  const { t } = useTranslation();
  return (
    <Button
      isIconOnly
      variant="plain"
      icon="ellipsis-vertical"
      label={t("common.moreFor", { name })}
      {...buttonProps}
    />
  );
}
