const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/**
 * Adds `navigation` to the main activity's `configChanges`. A Bluetooth remote or keyboard that
 * sleeps or reconnects changes that configuration, and Android would recreate the activity.
 */
module.exports = function withNavigationConfigChange(config) {
  return withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const configChanges = new Set(activity.$["android:configChanges"].split("|")).add("navigation");
    activity.$["android:configChanges"] = [...configChanges].join("|");
    return modConfig;
  });
};
