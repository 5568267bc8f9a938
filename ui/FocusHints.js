import { useFocusScope } from "../context/FocusScopeContext";
import { useObservable } from "../context/useObservable";
import { RemoteHints } from "./RemoteHints";

/** The `hints` of the focused control, or `defaultHints`, then `extraHints` for keys that they omit. */
export function FocusHints({ defaultHints, extraHints, style }) {
  const hints = useObservable(useFocusScope().hints) ?? defaultHints;
  return <RemoteHints hints={{ ...hints, ...extraHints, ...hints }} style={style} />;
}
