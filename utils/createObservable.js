import mitt from "mitt";
import { subscribeTo } from "./subscribeTo";

/** Creates a value with change listeners, in the shape that useSyncExternalStore expects. */
export function createObservable(initialValue) {
  const events = mitt();
  let value = initialValue;

  return {
    getValue: () => value,

    setValue(nextValue) {
      if (nextValue === value) return;
      value = nextValue;
      events.emit("change", value);
    },

    subscribe: (listener) => subscribeTo(events, "change", listener),
  };
}
