/**
 * Applies the loaded settings and the app's activity to the other services, now and on each
 * change. Returns the function that disconnects them.
 */
export function connectServices(services) {
  const { userData, appActivity, audio, backgroundExecution, clock, remote, reporter } = services;
  let isReporting;

  function applySettings() {
    const settings = userData.getSettings();
    audio.applySettings(settings);
    if (settings.telemetry !== isReporting) reporter.setEnabled(settings.telemetry);
    isReporting = settings.telemetry;
  }

  function applyBackgroundExecution() {
    const isActive = appActivity.getValue();
    const isRunningInBackground = !isActive && backgroundExecution.isRunning();
    audio.setForeground(isActive || isRunningInBackground);
    clock.setCountsSleep(isRunningInBackground);
  }

  function applyActivity(isActive) {
    applyBackgroundExecution();
    // The release of a held key is never delivered once the app has lost focus.
    remote.stopRepeat();
    userData.synchronize();
    if (isActive) reporter.flush();
  }

  applySettings();
  const unsubscribers = [
    userData.settings.subscribe(applySettings),
    appActivity.subscribe(applyActivity),
    backgroundExecution.status.subscribe(applyBackgroundExecution),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
