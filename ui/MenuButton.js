import { useTranslate } from "../context/TranslationContext";
import { Button } from "./Button";

/** The three dots that open the menu of what is called `name`, as a long press does on a TV. */
export function MenuButton({ name, ...buttonProps }) {
  const t = useTranslate();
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
