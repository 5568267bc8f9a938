import { Focusable } from "./Focusable";
import { FocusGroup, HORIZONTAL_DIRECTIONS } from "./FocusGroup";

const DIRECTIONS_BY_KEY = { left: -1, right: 1 };

/**
 * A Focusable whose value Left, Right and the screen reader change, through
 * `onStep(direction, isFast)`. `range` is the optional { min, max, now } of the value.
 */
export function Adjustable({ valueText, range, onStep, containerStyle, ...focusableProps }) {
  function handleKey({ key, isFast }) {
    if (key in DIRECTIONS_BY_KEY) onStep(DIRECTIONS_BY_KEY[key], isFast);
  }

  return (
    // Android moves focus on key-down, before JavaScript sees the key, so both directions are trapped.
    <FocusGroup traps={HORIZONTAL_DIRECTIONS} style={containerStyle}>
      <Focusable
        role="slider"
        aria-valuetext={valueText}
        aria-valuemin={range?.min}
        aria-valuemax={range?.max}
        aria-valuenow={range?.now}
        accessibilityHandlers={{ increment: () => onStep(1), decrement: () => onStep(-1) }}
        onKey={handleKey}
        {...focusableProps}
      />
    </FocusGroup>
  );
}
