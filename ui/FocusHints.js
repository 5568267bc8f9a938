import { useCurrentFocusId } from "../hooks/shared/useCurrentFocusId";
import { RemoteHints } from "./RemoteHints";

/** Hints that follow focus. `getHints(focusId)` returns constants, so that most moves render nothing. */
export function FocusHints({ getHints, style }) {
  const hints = useCurrentFocusId(getHints);
  return <RemoteHints hints={hints} style={style} />;
}
