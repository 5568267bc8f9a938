import { COLORS } from "../../constants/colors";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { AppText } from "../../ui/AppText";
import { Row } from "../../ui/Row";
import { Pictogram } from "./Pictogram";

/** Up to `maxCount` pictograms, and then how many exercises remain. */
export function PictogramStrip({ exerciseIds, maxCount = Infinity, color = COLORS.accent }) {
  if (exerciseIds.length === 0) return null;
  const visibleCount = Math.min(maxCount, exerciseIds.length);
  const remainingCount = exerciseIds.length - visibleCount;

  return (
    <Row gap={SPACING.sm} aria-hidden>
      {exerciseIds.slice(0, visibleCount).map((exerciseId, slotIndex) => (
        <Pictogram key={slotIndex} figureId={exerciseId} {...SIZES.rowPictogram} color={color} />
      ))}
      {remainingCount > 0 && (
        <AppText variant="bodyBold" color={color}>{`+${remainingCount}`}</AppText>
      )}
    </Row>
  );
}
