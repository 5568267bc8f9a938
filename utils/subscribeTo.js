/** Adds `listener` to a mitt `emitter`, and returns the function that removes it. */
export function subscribeTo(emitter, eventName, listener) {
  emitter.on(eventName, listener);
  return () => emitter.off(eventName, listener);
}
