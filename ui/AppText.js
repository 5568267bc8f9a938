import { Text } from "react-native";
import { COLORS } from "../constants/colors";
import { LINE_HEIGHT_RATIO, TEXT_VARIANTS } from "../constants/typography";
import { useLayout } from "../context/LayoutContext";
import { mapValues } from "../utils/mapValues";
import { createStyles } from "./createStyles";

/** All text of the app. `fontSize`, in design units, overrides the variant's size to fit a container. */
export function AppText({
  variant = "body",
  color = COLORS.text,
  align,
  fontSize,
  style,
  ...textProps
}) {
  const styles = useStyles();
  const { scale } = useLayout();
  const fittedSize = fontSize && {
    fontSize: fontSize * scale,
    lineHeight: fontSize * scale * LINE_HEIGHT_RATIO,
  };

  return (
    <Text
      // The styles already apply `layout.fontScale`, by which fixed-size containers grow too.
      allowFontScaling={false}
      style={[styles[variant], { color, textAlign: align }, fittedSize, style]}
      {...textProps}
    />
  );
}

/** Returns the font size of the text variant `name` in `layout`, in design units. */
export function getFontSize(name, layout) {
  const variant = TEXT_VARIANTS[name];
  return layout.select(variant) * Math.min(layout.fontScale, variant.maxScale ?? Infinity);
}

const useStyles = createStyles((layout) =>
  mapValues(TEXT_VARIANTS, (variant, name) => {
    const fontSize = getFontSize(name, layout);
    const lineHeight = fontSize * (variant.lineHeightRatio ?? LINE_HEIGHT_RATIO);
    return { ...variant.font, fontSize, lineHeight, includeFontPadding: false };
  }),
);
