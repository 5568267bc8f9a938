import { COLORS } from "../../constants/colors";
import { AppText } from "../../ui/AppText";

export function SectionHeading(textProps) {
  return <AppText variant="label" role="heading" color={COLORS.textSecondary} {...textProps} />;
}
