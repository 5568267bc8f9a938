/**
 * Applies the loaded settings and the app's activity to the other services, now and on each
 * change. Returns the function that disconnects them.
 */
export function connectServices({ userData, appActivity, audio, remote, reporter }) {
  let isReporting;

  function applySettings() {
    const settings = userData.getSettings();
    audio.applySettings(settings);
    if (settings.telemetry !== isReporting) reporter.setEnabled(settings.telemetry);
    isReporting = settings.telemetry;
  }

  function applyActivity(isActive) {
    audio.setForeground(isActive);
    // The release of a held key is never delivered once the app has lost focus.
    remote.stopRepeat();
    userData.synchronize();
    if (isActive) reporter.flush();
  }

  applySettings();
  const unsubscribeFromSettings = userData.settings.subscribe(applySettings);
  const unsubscribeFromActivity = appActivity.subscribe(applyActivity);
  return () => {
    unsubscribeFromSettings();
    unsubscribeFromActivity();
  };
}
