import { useTranslate } from "../../context/TranslationContext";
import { Focusable } from "../../ui/Focusable";
import { Icon } from "../../ui/Icon";
import { SettingTitle } from "./SettingTitle";
import { useRowStyles } from "./useRowStyles";

export function ActionRow({ name, isDanger = false, ...focusableProps }) {
  const rowStyles = useRowStyles();
  const t = useTranslate();

  return (
    <Focusable
      focusId={name}
      label={t(`settings.${name}.title`)}
      style={[rowStyles.row, isDanger && rowStyles.dangerRow]}
      {...focusableProps}
    >
      {(isFocused) => (
        <SettingTitle name={name} isFocused={isFocused} isDanger={isDanger}>
          {!isDanger && <Icon name="chevron-forward" />}
        </SettingTitle>
      )}
    </Focusable>
  );
}
