import { useFocusScope } from "../context/FocusScopeContext";
import { useObservable } from "../context/useObservable";
import { RemoteHints } from "./RemoteHints";

/** Hints that follow focus. `getHints(focusId)` returns constants, so that most moves render nothing. */
export function FocusHints({ getHints, style }) {
  const scope = useFocusScope();
  const hints = useObservable(scope.focusedId, (focusId) =>
    getHints(focusId ?? scope.getTargetId()),
  );
  return <RemoteHints hints={hints} style={style} />;
}
