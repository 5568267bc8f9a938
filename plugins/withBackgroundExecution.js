const fs = require("node:fs");
const path = require("node:path");
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
} = require("expo/config-plugins");
const { isTVBuild } = require("./isTVBuild");

const ICON_FILE_NAME = "notification_icon.xml";

const PERMISSIONS = [
  "android.permission.FOREGROUND_SERVICE",
  "android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK",
  "android.permission.POST_NOTIFICATIONS",
  "android.permission.WAKE_LOCK",
];

// Gradle merges these attributes into the library's own declaration, which has no type.
const SERVICE_ATTRIBUTES = {
  "android:name": "com.asterinet.react.bgactions.RNBackgroundActionsTask",
  "android:exported": "false",
  "android:foregroundServiceType": "mediaPlayback",
  // Otherwise the coach would go on after the app is swiped out of Recents.
  "android:stopWithTask": "true",
};

function withForegroundService(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.service = [...(application.service ?? []), { $: SERVICE_ATTRIBUTES }];
    return modConfig;
  });
}

function withNotificationIcon(config) {
  return withDangerousMod(config, [
    "android",
    (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      fs.cpSync(
        path.join(__dirname, ICON_FILE_NAME),
        path.join(platformProjectRoot, "app/src/main/res/drawable", ICON_FILE_NAME),
      );
      return modConfig;
    },
  ]);
}

// expo-audio's `enableBackgroundPlayback` also sets this, but adds an Android service for
// lock-screen controls, which the app does not use.
function withBackgroundAudioMode(config) {
  return withInfoPlist(config, (modConfig) => {
    modConfig.modResults.UIBackgroundModes = ["audio"];
    return modConfig;
  });
}

/** Declares what a workout needs to run in the background. Has no effect on a TV build. */
module.exports = function withBackgroundExecution(config) {
  if (isTVBuild()) {
    return config;
  }
  const configWithPermissions = AndroidConfig.Permissions.withPermissions(config, PERMISSIONS);
  return withBackgroundAudioMode(
    withNotificationIcon(withForegroundService(configWithPermissions)),
  );
};
