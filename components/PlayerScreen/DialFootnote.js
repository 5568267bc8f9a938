import { StyleSheet, View } from "react-native";
import { PHASE_COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radii";
import { useLayout } from "../../context/LayoutContext";
import { useTranslate } from "../../context/TranslationContext";
import { isRepPhase } from "../../domain/phases";
import { useIsPaused, usePhase, useSessionValue } from "../../hooks/PlayerScreen/useSessionValue";
import { AppText } from "../../ui/AppText";
import { formatDuration } from "../../utils/formatDuration";
import { DialLine } from "./DialLine";

/* These are fractions of the ring's diameter. */
const FOOTNOTE = { bottom: 0.1, fontSize: 0.085 };
const NOTICE = { bottom: 0.085, fontSize: 0.056, padding: 0.035 };

function ElapsedTime({ session, ...textProps }) {
  const text = useSessionValue(session, ({ elapsedSec }) => formatDuration(elapsedSec));
  return (
    <AppText testID="elapsed-time" role="timer" {...textProps}>
      {text}
    </AppText>
  );
}

function Notice({ session, size, text }) {
  const pixelSize = size * useLayout().scale;
  const colors = usePhase(session, ({ kind }) => PHASE_COLORS[kind]);
  const pill = { backgroundColor: colors.text, paddingHorizontal: pixelSize * NOTICE.padding };

  return (
    <DialLine bottom={pixelSize * NOTICE.bottom}>
      <View style={[styles.notice, pill]}>
        <AppText
          accessibilityLiveRegion="polite"
          variant="overline"
          color={colors.background}
          fontSize={size * NOTICE.fontSize}
        >
          {text}
        </AppText>
      </View>
    </DialLine>
  );
}

/** The line under the numerals: a notice of `adjustment` or a pause, else the time taken or the cap. */
export function DialFootnote({ session, size, color, adjustment }) {
  const t = useTranslate();
  const { scale } = useLayout();
  const isPaused = useIsPaused(session);
  const hasElapsedTime = usePhase(session, isRepPhase);
  const capSec = usePhase(session, (phase) => phase.capSec);
  const adjustmentText =
    adjustment &&
    t(adjustment.changeSec > 0 ? "player.added" : "player.removed", {
      count: Math.abs(adjustment.changeSec),
    });
  const noticeText = adjustmentText ?? (isPaused && t("player.paused"));
  if (noticeText) return <Notice session={session} size={size} text={noticeText} />;

  const textProps = { variant: "numeralXl", color, fontSize: size * FOOTNOTE.fontSize };
  return (
    <DialLine bottom={size * scale * FOOTNOTE.bottom}>
      {hasElapsedTime && <ElapsedTime session={session} {...textProps} />}
      {capSec > 0 && (
        <AppText {...textProps}>{t("player.cap", { time: formatDuration(capSec) })}</AppText>
      )}
    </DialLine>
  );
}

const styles = StyleSheet.create({ notice: { borderRadius: RADII.pill } });
