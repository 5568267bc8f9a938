import { Text } from "react-native";
import { COLORS } from "../constants/colors";
import { LINE_HEIGHT_RATIO, TEXT_VARIANTS } from "../constants/typography";
import { createStyles } from "./createStyles";

/** All text of the app. `fontSize`, in pixels, overrides the variant's size to fit a container. */
export function AppText({
  variant = "body",
  color = COLORS.text,
  align,
  fontSize,
  style,
  ...textProps
}) {
  const styles = useStyles();

  const fittedSize = fontSize && { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO };

  return (
    <Text
      // The styles already apply `layout.fontScale`, by which fixed-size containers grow too.
      allowFontScaling={false}
      style={[styles[variant], { color, textAlign: align }, fittedSize, style]}
      {...textProps}
    />
  );
}

const useStyles = createStyles((layout) => {
  const entries = Object.entries(TEXT_VARIANTS).map(([name, variant]) => {
    const fontSize = layout.select(variant) * (variant.isFixed ? 1 : layout.fontScale);
    const lineHeight = fontSize * (variant.lineHeightRatio ?? LINE_HEIGHT_RATIO);
    return [name, { ...variant.font, fontSize, lineHeight, includeFontPadding: false }];
  });
  return Object.fromEntries(entries);
});
