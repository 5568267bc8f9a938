import { createObservable } from "../../utils/createObservable";
import { createTimer } from "../createTimer";

// Android can refuse a service after its start has resolved. The task is then never called.
const START_TIMEOUT_MS = 5000;

/**
 * Creates the holder of the one task that keeps the app running in the background. `taskHost` is
 * { startTask(task), requestPermission() }: it calls `task` once the app may run there, and lets it
 * until the promise of `task` resolves. `status` is "stopped", "starting", "running" or "failed".
 */
export function createBackgroundExecution({ taskHost, clock }) {
  const status = createObservable("stopped");
  const startTimer = createTimer(clock);
  const stopTimer = createTimer(clock);
  let resolveTask = null;

  const isRunning = () => status.getValue() === "running";
  const isStarting = () => status.getValue() === "starting";

  function runTask() {
    if (!isStarting()) return Promise.resolve();
    startTimer.cancel();
    status.setValue("running");
    return new Promise((resolve) => {
      resolveTask = resolve;
    });
  }

  function handleFailure() {
    if (!isStarting()) return;
    startTimer.cancel();
    status.setValue("failed");
  }

  // Android ends an app that stops a service before it has started, so only the task stops it.
  function stop() {
    startTimer.cancel();
    stopTimer.cancel();
    resolveTask?.();
    status.setValue("stopped");
  }

  return {
    status,
    isRunning,
    stop,
    requestPermission: () => taskHost.requestPermission(),

    /** Android starts a service only while the app is visible, so this precedes leaving. */
    start() {
      stopTimer.cancel();
      if (isRunning() || isStarting()) return;
      status.setValue("starting");
      startTimer.start(START_TIMEOUT_MS, handleFailure);
      taskHost.startTask(runTask).catch(handleFailure);
    },

    /** Stops after `delayMs`, unless `start` is called first. */
    scheduleStop(delayMs) {
      stopTimer.start(delayMs, stop);
    },
  };
}
