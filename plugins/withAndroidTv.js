const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withMainActivity,
} = require("expo/config-plugins");
const { isTVBuild } = require("./isTVBuild");

// The TV and phone bundles share one application id, and Google Play accepts a versionCode once.
const TV_VERSION_CODE_OFFSET = 1_000_000;

const PHONE_PERMISSIONS = ["android.permission.FOREGROUND_SERVICE", "android.permission.VIBRATE"];

// Android passes an unhandled media key to the active MediaSession, and each expo-audio player
// has one. ReactRootView emits the key to JavaScript during the super call and does not consume it.
const MEDIA_KEY_OVERRIDE = `  override fun dispatchKeyEvent(event: KeyEvent): Boolean {
    val isHandled = super.dispatchKeyEvent(event)
    return when (event.keyCode) {
      KeyEvent.KEYCODE_MEDIA_PLAY_PAUSE,
      KeyEvent.KEYCODE_MEDIA_PLAY,
      KeyEvent.KEYCODE_MEDIA_PAUSE,
      KeyEvent.KEYCODE_MEDIA_STOP,
      KeyEvent.KEYCODE_MEDIA_NEXT,
      KeyEvent.KEYCODE_MEDIA_PREVIOUS,
      KeyEvent.KEYCODE_MEDIA_REWIND,
      KeyEvent.KEYCODE_MEDIA_FAST_FORWARD,
      KeyEvent.KEYCODE_HEADSETHOOK -> true
      else -> isHandled
    }
  }`;

function withConsumedMediaKeys(config) {
  return withMainActivity(config, (modConfig) => {
    const source = AndroidConfig.CodeMod.addImports(
      modConfig.modResults.contents,
      ["android.view.KeyEvent"],
      false,
    );
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: source,
      newSrc: MEDIA_KEY_OVERRIDE,
      tag: "roundcall-media-keys",
      anchor: /^class MainActivity\b.*\{$/,
      offset: 1,
      comment: "  //",
    }).contents;
    return modConfig;
  });
}

// config-tv deletes android:screenOrientation. Mods run in the reverse of their order in app.json,
// so this plugin is listed before config-tv.
function withLandscapeOrientation(config) {
  return withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    activity.$["android:screenOrientation"] = "landscape";
    return modConfig;
  });
}

// config-tv replaces only android:icon. A launcher with round icons prefers android:roundIcon,
// which is the phone's icon, at 96 px where Android TV asks for 160.
function withoutRoundIcon(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    delete application.$["android:roundIcon"];
    return modConfig;
  });
}

/** Adds the Android TV settings that config-tv lacks. Has no effect on a phone build. */
module.exports = function withAndroidTv(config) {
  if (!isTVBuild()) {
    return config;
  }
  config.android.versionCode += TV_VERSION_CODE_OFFSET;
  config.android.blockedPermissions.push(...PHONE_PERMISSIONS);
  return withoutRoundIcon(withLandscapeOrientation(withConsumedMediaKeys(config)));
};
