/** A reporter that keeps its events in arrays and sends nothing. */
export function createFakeReporter() {
  const queuedEvents = [];
  const sentEvents = [];
  let isEnabled = false;

  return {
    queuedEvents,
    sentEvents,

    async setEnabled(shouldReport) {
      isEnabled = shouldReport;
      if (!isEnabled) queuedEvents.length = 0;
    },

    async enqueue(event) {
      if (isEnabled) queuedEvents.push(event);
    },

    async flush() {
      sentEvents.push(...queuedEvents.splice(0));
    },
  };
}
