import { useEffect, useState } from "react";
import { DURATIONS_MS } from "../../constants/durations";
import { useServices } from "../../context/ServicesContext";

export const ADJUSTMENT_SEC = 15;

/** Returns `adjustTime(direction)`, and the latest { changeSec } while its confirmation shows. */
export function useTimeAdjustment(session) {
  const { audio } = useServices();
  const [adjustment, setAdjustment] = useState(null);

  useEffect(() => {
    if (!adjustment) return;
    const timeoutId = setTimeout(() => setAdjustment(null), DURATIONS_MS.adjustmentLabel);
    return () => clearTimeout(timeoutId);
  }, [adjustment]);

  function adjustTime(direction) {
    const changeSec = session.adjustTime(direction * ADJUSTMENT_SEC);
    if (changeSec) setAdjustment({ changeSec });
    else audio.playLimitTone();
  }

  return { adjustment, adjustTime };
}
