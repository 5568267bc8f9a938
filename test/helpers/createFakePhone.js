import { AppRegistry, NativeModules, PermissionsAndroid, Platform } from "react-native";
import { systemClock } from "../../services/clock";

const SERVICE_START_MS = 10;

// react-native-background-actions and AppRegistry read these once, so each fake refills them.
NativeModules.RNBackgroundActions = { addListener() {}, removeListeners() {} };
NativeModules.HeadlessJsTaskSupport = {};

/** Holds back the timeouts of `systemClock` while `canRun()` is false. Returns `runDueTimeouts`. */
function gateTimeouts(canRun) {
  const dueCallbacks = new Map();

  systemClock.setTimeout = (callback, delayMs) => {
    const timeoutId = setTimeout(() => {
      if (canRun()) callback();
      else dueCallbacks.set(timeoutId, callback);
    }, delayMs);
    return timeoutId;
  };
  systemClock.clearTimeout = (timeoutId) => {
    clearTimeout(timeoutId);
    dueCallbacks.delete(timeoutId);
  };

  return function runDueTimeouts() {
    for (const [timeoutId, callback] of dueCallbacks) {
      dueCallbacks.delete(timeoutId);
      callback();
    }
  };
}

/**
 * Fakes the native half of react-native-background-actions, whose JavaScript runs unchanged.
 * `failure` is "reject" (BackgroundActionsModule.start throws) or "silent" (startForeground is
 * refused after the start has resolved, so the service stops without running its task).
 */
function createFakeService() {
  const service = { options: null, failure: null, startCount: 0, taskIds: new Set() };

  Object.assign(NativeModules.RNBackgroundActions, {
    async start(options) {
      if (service.failure === "reject") throw new Error("startForegroundService() not allowed");
      if (service.failure === "silent") return;
      service.options = options;
      service.startCount += 1;
      const taskId = service.startCount;
      setTimeout(() => {
        service.taskIds.add(taskId);
        AppRegistry.startHeadlessTask(taskId, options.taskName, options);
      }, SERVICE_START_MS);
    },

    async stop() {
      service.options = null;
    },
  });
  NativeModules.HeadlessJsTaskSupport.notifyTaskFinished = (taskId) =>
    service.taskIds.delete(taskId);
  return service;
}

/** Records each pulse as { atMs }. On iOS it has only `vibrate`, as RCTVibration.mm does. */
function createFakeVibration() {
  const pulses = [];
  const vibrationModule = { vibrate: () => pulses.push({ atMs: performance.now() }) };
  if (Platform.OS === "ios") return { pulses, vibrationModule };

  let timeoutIds = [];
  const cancel = () => timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));

  function vibrateByPattern(timingsMs) {
    cancel();
    let offsetMs = 0;
    timeoutIds = [];
    timingsMs.forEach((durationMs, index) => {
      const isPulse = index % 2 === 1;
      if (isPulse && offsetMs === 0) vibrationModule.vibrate();
      else if (isPulse) timeoutIds.push(setTimeout(vibrationModule.vibrate, offsetMs));
      offsetMs += durationMs;
    });
  }
  return { pulses, vibrationModule: { ...vibrationModule, vibrateByPattern, cancel } };
}

/**
 * Creates a phone of the Jest project's platform. In the background its timers run only while a
 * headless task does (Android, JavaTimerManager.kt) or a sound plays (iOS).
 */
export function createFakePhone({ fakeAudio, emitAppState }) {
  const isAndroid = Platform.OS === "android";
  const service = createFakeService();
  const { pulses, vibrationModule } = createFakeVibration();
  const requestPermission = jest.spyOn(PermissionsAndroid, "request");
  requestPermission.mockReset().mockResolvedValue("granted");
  let isVisible = true;
  let isFrozen = false;

  const hasBackgroundWork = () =>
    isAndroid ? service.taskIds.size > 0 : fakeAudio.getPlayingSounds().length > 0;
  const runDueTimeouts = gateTimeouts(() => isVisible || (!isFrozen && hasBackgroundWork()));
  const playsInBackground = () => fakeAudio.audioModes.at(-1)?.shouldPlayInBackground;

  return {
    pulses,
    requestPermission,
    service,
    nativeModules: {
      loadBackgroundActions: jest.fn(() => require("react-native-background-actions").default),
      vibrationModule,
    },

    async leaveApp() {
      if (!isAndroid) await emitAppState("change", "inactive");
      isVisible = false;
      if (!playsInBackground()) fakeAudio.enterBackground();
      await emitAppState("change", "background");
      if (isAndroid) await emitAppState("blur");
    },

    /** Stops the app's timers until it returns, whatever it holds. */
    freezeApp() {
      isFrozen = true;
    },

    /** Moves only the wall clock, as a device in deep sleep does. */
    sleep(durationMs) {
      jest.setSystemTime(Date.now() + durationMs);
    },

    async returnToApp() {
      isVisible = true;
      isFrozen = false;
      if (!playsInBackground()) fakeAudio.enterForeground();
      setTimeout(runDueTimeouts, 0);
      await emitAppState("change", "active");
      if (isAndroid) await emitAppState("focus");
    },
  };
}
