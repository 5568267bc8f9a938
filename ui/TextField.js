import { TextInput } from "react-native";
import { COLORS } from "../constants/colors";
import { RADII } from "../constants/radii";
import { SIZES } from "../constants/sizes";
import { SPACING } from "../constants/spacing";
import { TEXT_VARIANTS } from "../constants/typography";
import { getFontSize } from "./AppText";
import { createStyles } from "./createStyles";

/** One line of typed text, which opens with the keyboard shown and its text selected. */
export function TextField({ label, ...inputProps }) {
  return (
    <TextInput
      autoFocus
      selectTextOnFocus
      aria-label={label}
      placeholder={label}
      placeholderTextColor={COLORS.textSecondary}
      allowFontScaling={false}
      autoCapitalize="words"
      keyboardAppearance="dark"
      returnKeyType="done"
      submitBehavior="submit"
      cursorColor={COLORS.accent}
      style={useStyles().field}
      {...inputProps}
    />
  );
}

const useStyles = createStyles((layout) => ({
  field: {
    ...TEXT_VARIANTS.label.font,
    fontSize: getFontSize("label", layout),
    height: SIZES.touchTarget + (layout.fontScale - 1) * SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingVertical: 0,
    borderRadius: RADII.md,
    borderWidth: SIZES.border,
    borderColor: COLORS.accent,
    color: COLORS.text,
    backgroundColor: COLORS.surfaceInset,
  },
}));
