import { useEffect, useState } from "react";
import { DURATIONS_MS } from "../constants/durations";
import { useServices } from "../context/ServicesContext";
import { useLatestCallback } from "../hooks/shared/useLatestCallback";
import { createRepeater } from "../services/createRepeater";
import { Button } from "./Button";

/** A round touch button that repeats `onPress(isFast)` while it is held. */
export function RepeatButton({ onPress, ...buttonProps }) {
  const { clock } = useServices();
  const [repeater] = useState(() => createRepeater(clock));
  const handlePress = useLatestCallback(({ isFast = false } = {}) => onPress(isFast));
  useEffect(() => repeater.stop, [repeater]);

  return (
    <Button
      isIconOnly
      onPress={handlePress}
      delayLongPress={DURATIONS_MS.touchRepeatDelay}
      onLongPress={() => repeater.start(handlePress)}
      onPressOut={repeater.stop}
      accessibilityHandlers={{ longpress: handlePress }}
      {...buttonProps}
    />
  );
}
