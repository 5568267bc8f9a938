import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useLayout } from "../../context/LayoutContext";
import { getRoundCount, getTotalSec } from "../../domain/phases";
import { useTimeLeftText } from "../../hooks/PlayerScreen/useTimeLeftText";
import { AppText } from "../../ui/AppText";
import { Row } from "../../ui/Row";
import { ToastSlot } from "../../ui/ToastSlot";

// From 100:00, the time left in large numerals could touch a round such as "50/50".
const MIN_COMPACT_TOTAL_SEC = 6000;

function TimeLeft({ session, ...textProps }) {
  return (
    <AppText testID="time-left" {...textProps}>
      {useTimeLeftText(session)}
    </AppText>
  );
}

/** The round and the time left. `closeButton` is a phone's way to end the workout. */
export function PlayerStats({ session, round, color, closeButton }) {
  const { t } = useTranslation();
  const { isTV } = useLayout();
  const variant = getTotalSec(session.phases) >= MIN_COMPACT_TOTAL_SEC ? "numeralMd" : "numeralLg";

  return (
    <Row style={styles.stats}>
      {closeButton}
      <ToastSlot isEnabled={!isTV} style={styles.slot}>
        <Row style={styles.stats}>
          <View accessible>
            <AppText variant="overline" color={color}>
              {t("player.round")}
            </AppText>
            <AppText
              testID="round-count"
              variant={variant}
              color={color}
            >{`${round}/${getRoundCount(session.phases)}`}</AppText>
          </View>
          <View accessible>
            <AppText variant="overline" color={color} align="right">
              {t("player.timeLeft")}
            </AppText>
            <TimeLeft session={session} variant={variant} color={color} align="right" />
          </View>
        </Row>
      </ToastSlot>
    </Row>
  );
}

const styles = StyleSheet.create({ slot: { flex: 1 }, stats: { justifyContent: "space-between" } });
