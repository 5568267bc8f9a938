const fs = require("node:fs");
const path = require("node:path");
const { AndroidConfig, XML } = require("expo/config-plugins");
const {
  createPrebuildHarness,
  PREBUILD_TIMEOUT_MS,
  PROJECT_ROOT,
  readPngHeader,
} = require("./createPrebuildHarness");

const MAIN_ACTIVITY_PATH = "android/app/src/main/java/app/roundcall/timer/MainActivity.kt";
const RESOURCES_PATH = "android/app/src/main/res";

const {
  generateProjects,
  readLinkedPackages,
  readLinkedVersion,
  readText,
  removeProjects,
  resolvePath,
} = createPrebuildHarness("android");

function getAndroidName(element) {
  return element.$["android:name"];
}

async function readManifest(variant) {
  const document = await XML.readXMLAsync({
    path: resolvePath(variant, "android/app/src/main/AndroidManifest.xml"),
  });
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(document);
  const features = document.manifest["uses-feature"] ?? [];
  return {
    application: AndroidConfig.Manifest.getMainApplicationOrThrow(document),
    activity,
    launcherCategories: activity["intent-filter"][0].category.map(getAndroidName),
    permissions: document.manifest["uses-permission"],
    featureRequirements: Object.fromEntries(
      features.map((feature) => [getAndroidName(feature), feature.$["android:required"]]),
    ),
  };
}

/** Returns the permissions that Gradle merges in from the manifests of the npm packages. */
async function readLibraryPermissionNames() {
  const { packages } = require("../package-lock.json");
  const manifestPaths = Object.keys(packages)
    .filter((packagePath) => packagePath.startsWith("node_modules/"))
    .map((packagePath) =>
      path.join(PROJECT_ROOT, packagePath, "android/src/main/AndroidManifest.xml"),
    )
    .filter((manifestPath) => fs.existsSync(manifestPath));
  const documents = await Promise.all(
    manifestPaths.map((manifestPath) => XML.readXMLAsync({ path: manifestPath })),
  );
  return documents.flatMap(({ manifest }) => manifest["uses-permission"] ?? []).map(getAndroidName);
}

/** Returns the permissions that remain after Gradle merges the npm packages' manifests. */
async function readMergedPermissionNames(variant) {
  const { permissions } = await readManifest(variant);
  const declaredNames = [
    ...permissions.map(getAndroidName),
    ...(await readLibraryPermissionNames()),
  ];
  const removedNames = permissions
    .filter((permission) => permission.$["tools:node"] === "remove")
    .map(getAndroidName);
  return new Set(declaredNames.filter((name) => !removedNames.includes(name)));
}

beforeAll(() => generateProjects(["tv", "phone"]), PREBUILD_TIMEOUT_MS);
afterAll(removeProjects);

describe.each(["tv", "phone"])("Android project for %s", (variant) => {
  test("sets the application id", () => {
    expect(readText(variant, "android/app/build.gradle")).toContain(
      "applicationId 'app.roundcall.timer'",
    );
  });

  test.each(["android.permission.RECORD_AUDIO", "com.google.android.gms.permission.AD_ID"])(
    "blocks %s from Maven dependencies",
    async (name) => {
      const { permissions } = await readManifest(variant);

      expect(permissions).toContainEqual({ $: { "android:name": name, "tools:node": "remove" } });
    },
  );

  test("disables backup", async () => {
    const { application } = await readManifest(variant);

    expect(application.$["android:allowBackup"]).toBe("false");
  });

  test("keeps the activity when a Bluetooth remote changes the input configuration", async () => {
    const { activity } = await readManifest(variant);

    expect(activity.$["android:configChanges"].split("|")).toEqual(
      expect.arrayContaining(["keyboard", "keyboardHidden", "navigation"]),
    );
  });

  test("links Reanimated 4.5.5 instead of the SDK's 4.5.1", async () => {
    expect(await readLinkedVersion(variant, "react-native-reanimated")).toBe("4.5.5");
  });

  test("assigns the release signing configuration after the template's debug one", () => {
    const assignments = readText(variant, "android/app/build.gradle").match(/signingConfigs\.\w+/g);

    expect(assignments.at(-1)).toBe("signingConfigs.release");
  });

  test("has a dark splash screen and window background", () => {
    const colors = readText(variant, `${RESOURCES_PATH}/values/colors.xml`);

    expect(colors).toContain('<color name="splashscreen_background">#06232a</color>');
    expect(colors).toContain('<color name="activityBackground">#06232a</color>');
  });

  test("has an adaptive icon with a monochrome layer", () => {
    expect(readText(variant, `${RESOURCES_PATH}/mipmap-anydpi-v26/ic_launcher.xml`)).toContain(
      '<monochrome android:drawable="@mipmap/ic_launcher_monochrome"/>',
    );
  });
});

describe("Android project for tv", () => {
  test("requests only network and audio-settings permissions, with npm packages", async () => {
    expect(await readMergedPermissionNames("tv")).toEqual(
      new Set([
        "android.permission.ACCESS_NETWORK_STATE",
        "android.permission.INTERNET",
        "android.permission.MODIFY_AUDIO_SETTINGS",
      ]),
    );
  });

  test("blocks the foreground-service permission from Maven dependencies", async () => {
    const { permissions } = await readManifest("tv");

    expect(permissions).toContainEqual({
      $: { "android:name": "android.permission.FOREGROUND_SERVICE", "tools:node": "remove" },
    });
  });

  test("declares no service", async () => {
    const { application } = await readManifest("tv");

    expect(application.service).toBeUndefined();
  });

  test("does not link react-native-background-actions", async () => {
    expect(await readLinkedPackages("tv")).not.toHaveProperty("react-native-background-actions");
  });

  test("appears in the leanback launcher", async () => {
    const { launcherCategories } = await readManifest("tv");

    expect(launcherCategories).toContain("android.intent.category.LEANBACK_LAUNCHER");
  });

  test("requires leanback and no touchscreen", async () => {
    const { featureRequirements } = await readManifest("tv");

    expect(featureRequirements).toEqual({
      "android.hardware.faketouch": "false",
      "android.hardware.touchscreen": "false",
      "android.software.leanback": "true",
    });
  });

  test("locks the orientation to landscape", async () => {
    const { activity } = await readManifest("tv");

    expect(activity.$["android:screenOrientation"]).toBe("landscape");
  });

  test("has a 320x180 banner", async () => {
    const { application } = await readManifest("tv");
    const bannerPath = resolvePath("tv", RESOURCES_PATH, "drawable-xhdpi/tv_banner.png");

    expect(application.$["android:banner"]).toBe("@drawable/tv_banner");
    expect(readPngHeader(bannerPath).size).toBe("320x180");
  });

  test("has a 320x320 launcher icon", async () => {
    const { application } = await readManifest("tv");
    const iconPath = resolvePath("tv", RESOURCES_PATH, "drawable/tv_icon.png");

    expect(application.$["android:icon"]).toBe("@drawable/tv_icon");
    expect(readPngHeader(iconPath).size).toBe("320x320");
  });

  test("declares no round icon to replace the launcher icon", async () => {
    const { application } = await readManifest("tv");

    expect(application.$["android:roundIcon"]).toBeUndefined();
  });

  test("consumes Play/Pause after dispatching it to React Native", () => {
    const source = readText("tv", MAIN_ACTIVITY_PATH);

    expect(source).toContain("import android.view.KeyEvent\n");
    expect(source).toMatch(
      /super\.dispatchKeyEvent\(event\)[^}]*KEYCODE_MEDIA_PLAY_PAUSE[^}]*-> true\s+else -> isHandled/,
    );
  });

  test("has a versionCode 1,000,000 above the phone's", () => {
    const [tvVersionCode, phoneVersionCode] = ["tv", "phone"].map((variant) =>
      Number(readText(variant, "android/app/build.gradle").match(/versionCode (\d+)/)[1]),
    );

    expect(tvVersionCode - phoneVersionCode).toBe(1_000_000);
  });
});

describe("Android project for phone", () => {
  test("adds the permissions of background execution and vibration to the TV's", async () => {
    expect(await readMergedPermissionNames("phone")).toEqual(
      new Set([
        "android.permission.ACCESS_NETWORK_STATE",
        "android.permission.FOREGROUND_SERVICE",
        "android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK",
        "android.permission.INTERNET",
        "android.permission.MODIFY_AUDIO_SETTINGS",
        "android.permission.POST_NOTIFICATIONS",
        "android.permission.VIBRATE",
        "android.permission.WAKE_LOCK",
      ]),
    );
  });

  test("declares one media-playback service, which stops with the task", async () => {
    const { application } = await readManifest("phone");

    expect(application.service.map((service) => service.$)).toEqual([
      {
        "android:name": "com.asterinet.react.bgactions.RNBackgroundActionsTask",
        "android:exported": "false",
        "android:foregroundServiceType": "mediaPlayback",
        "android:stopWithTask": "true",
      },
    ]);
  });

  test("links react-native-background-actions", async () => {
    expect(await readLinkedPackages("phone")).toHaveProperty("react-native-background-actions");
  });

  test("has the notification's icon", () => {
    expect(readText("phone", `${RESOURCES_PATH}/drawable/notification_icon.xml`)).toContain(
      "<vector",
    );
  });

  test("appears in the phone launcher only", async () => {
    const { launcherCategories } = await readManifest("phone");

    expect(launcherCategories).toEqual(["android.intent.category.LAUNCHER"]);
  });

  test("uses the adaptive icon", async () => {
    const { application } = await readManifest("phone");

    expect(application.$["android:icon"]).toBe("@mipmap/ic_launcher");
  });

  test("allows both orientations", async () => {
    const { activity } = await readManifest("phone");

    expect(activity.$["android:screenOrientation"]).toBe("unspecified");
  });

  test("draws edge to edge", () => {
    expect(readText("phone", "android/gradle.properties")).toMatch(/^edgeToEdgeEnabled=true$/m);
  });

  test("leaves media keys to the system", () => {
    expect(readText("phone", MAIN_ACTIVITY_PATH)).not.toContain("dispatchKeyEvent");
  });
});
