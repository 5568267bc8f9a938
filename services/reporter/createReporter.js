import { parseJson } from "../../utils/parseJson";

const QUEUE_KEY = "roundcall.reports";
const MAX_QUEUE_LENGTH = 50;

/**
 * Creates the performance reporter. `sendEvents(events)` delivers a batch, and is null when no
 * endpoint is configured. `appInfo` is merged into each event. No method rejects.
 */
export function createReporter({ sendEvents, storage, isOnline, appInfo }) {
  let isEnabled = false;
  let lastTask = Promise.resolve();

  // Reports are expendable, so a failed read, write or request is dropped without notice.
  function runSerially(task) {
    lastTask = lastTask.then(task).catch(() => {});
    return lastTask;
  }

  async function readQueue() {
    const events = parseJson(await storage.getItem(QUEUE_KEY))?.data;
    return Array.isArray(events) ? events : [];
  }

  function clearQueue() {
    return storage.removeItem(QUEUE_KEY);
  }

  return {
    hasEndpoint: sendEvents !== null,

    async setEnabled(shouldReport) {
      isEnabled = shouldReport && sendEvents !== null;
      if (!isEnabled) await runSerially(clearQueue);
    },

    async enqueue(event) {
      if (!isEnabled) return;
      await runSerially(async () => {
        const events = [...(await readQueue()), { ...appInfo, ...event }];
        const data = events.slice(-MAX_QUEUE_LENGTH);
        await storage.setItem(QUEUE_KEY, JSON.stringify({ version: 1, data }));
      });
    },

    async flush() {
      if (!isEnabled) return;
      await runSerially(async () => {
        const events = await readQueue();
        if (events.length === 0 || !(await isOnline())) return;
        await clearQueue();
        // The user may have turned reporting off while the queue was being read.
        if (isEnabled) await sendEvents(events);
      });
    },
  };
}
