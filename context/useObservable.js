import { useSyncExternalStore } from "react";

function selectAll(value) {
  return value;
}

/** Returns `select(value)` of an observable, and re-renders only when that result changes. */
export function useObservable(observable, select = selectAll) {
  return useSyncExternalStore(observable.subscribe, () => select(observable.getValue()));
}
