import { formatLength } from "../geometry";

/** The Player's dial, which takes the space that is left over, stays legible from a distance. */
export function checkDial({ props, frame }, { minDialSize }) {
  if (props.testID !== "dial" || frame.width >= minDialSize) return [];
  return [`has a diameter of ${formatLength(frame.width)}, and minDialSize is ${minDialSize}`];
}
