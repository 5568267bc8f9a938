import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useLayout } from "../../context/LayoutContext";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Row } from "../../ui/Row";
import { formatDuration } from "../../utils/formatDuration";

// Above this length, such as "50/50" beside "15485:10", the large numerals would touch.
const MAX_LARGE_TEXT_LENGTH = 11;

/** The round and the time left. `closeButton` is a phone's way to end the workout. */
export function PlayerStats({ progress, color, closeButton }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isTV } = useLayout();
  const roundText = `${progress.phase.round}/${progress.roundCount}`;
  const timeText = formatDuration(progress.totalRemainingSec);
  const variant =
    roundText.length + timeText.length > MAX_LARGE_TEXT_LENGTH ? "numeralMd" : "numeralLg";

  const renderStat = (testID, label, text, align) => (
    <View accessible aria-label={`${label} ${text}`}>
      <AppText variant="overline" color={color} align={align}>
        {label}
      </AppText>
      <AppText testID={testID} variant={variant} color={color} align={align}>
        {text}
      </AppText>
    </View>
  );

  return (
    <Row style={styles.stats}>
      {closeButton}
      {renderStat("round-count", t("player.round"), roundText, isTV ? "left" : "center")}
      {renderStat("time-left", t("player.timeLeft"), timeText, "right")}
    </Row>
  );
}

const useStyles = createStyles(() => ({ stats: { justifyContent: "space-between" } }));
