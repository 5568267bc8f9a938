const { execFile } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { promisify } = require("node:util");
const { AndroidConfig, XML } = require("expo/config-plugins");

const PROJECT_ROOT = path.resolve(__dirname, "..");
const PREBUILD_INPUT_PATHS = ["app.json", "package.json", "plugins", "assets/artwork"];
const PREBUILD_TIMEOUT_MS = 180_000;
const MAIN_ACTIVITY_PATH = "android/app/src/main/java/app/roundcall/timer/MainActivity.kt";
const RESOURCES_PATH = "android/app/src/main/res";
const XCODE_PROJECT_PATH = "ios/Roundcall.xcodeproj/project.pbxproj";
const ASSET_CATALOG_PATH = "ios/Roundcall/Images.xcassets";
const PNG_COLOR_TYPE_RGB = 2;

const ENVIRONMENTS = {
  tv: { EXPO_TV: "1", EXPO_PUBLIC_REPORT_URL: "" },
  phone: { EXPO_TV: "0", EXPO_PUBLIC_REPORT_URL: "" },
  phoneWithReports: { EXPO_TV: "0", EXPO_PUBLIC_REPORT_URL: "https://reports.invalid/events" },
};

let temporaryDirectory;

function resolvePath(variant, ...segments) {
  return path.join(temporaryDirectory, variant, ...segments);
}

async function runPrebuild(variant) {
  for (const inputPath of PREBUILD_INPUT_PATHS) {
    fs.cpSync(path.join(PROJECT_ROOT, inputPath), resolvePath(variant, inputPath), {
      recursive: true,
    });
  }
  const modulesDirectory = path.join(PROJECT_ROOT, "node_modules");
  fs.symlinkSync(modulesDirectory, resolvePath(variant, "node_modules"), "junction");
  await promisify(execFile)(
    process.execPath,
    [require.resolve("expo/bin/cli"), "prebuild", "--no-install"],
    {
      cwd: resolvePath(variant),
      env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", ...ENVIRONMENTS[variant] },
    },
  );
}

function readText(variant, filePath) {
  return fs.readFileSync(resolvePath(variant, filePath), "utf8");
}

/** Returns a property list with no whitespace between its elements. */
function readPlist(variant, fileName) {
  return readText(variant, `ios/Roundcall/${fileName}`).replace(/>\s+</g, "><");
}

function readPngHeader(filePath) {
  const bytes = fs.readFileSync(filePath);
  return { size: `${bytes.readUInt32BE(16)}x${bytes.readUInt32BE(20)}`, colorType: bytes[25] };
}

function readPngHeaders(directory) {
  return fs
    .readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith(".png"))
    .map((fileName) => readPngHeader(path.join(directory, fileName)));
}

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

beforeAll(async () => {
  temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "roundcall-prebuild-"));
  for (const variant of Object.keys(ENVIRONMENTS)) {
    await runPrebuild(variant);
  }
}, PREBUILD_TIMEOUT_MS);

afterAll(() => {
  fs.rmSync(temporaryDirectory, { recursive: true, force: true });
});

describe.each(["tv", "phone"])("Android project for %s", (variant) => {
  test("sets the application id", () => {
    expect(readText(variant, "android/app/build.gradle")).toContain(
      "applicationId 'app.roundcall.timer'",
    );
  });

  test("requests only network and audio-settings permissions, with npm packages", async () => {
    const { permissions } = await readManifest(variant);
    const declaredNames = [
      ...permissions.map(getAndroidName),
      ...(await readLibraryPermissionNames()),
    ];
    const removedNames = permissions
      .filter((permission) => permission.$["tools:node"] === "remove")
      .map(getAndroidName);

    expect(new Set(declaredNames.filter((name) => !removedNames.includes(name)))).toEqual(
      new Set([
        "android.permission.ACCESS_NETWORK_STATE",
        "android.permission.INTERNET",
        "android.permission.MODIFY_AUDIO_SETTINGS",
      ]),
    );
  });

  test.each([
    "android.permission.FOREGROUND_SERVICE",
    "android.permission.RECORD_AUDIO",
    "com.google.android.gms.permission.AD_ID",
  ])("blocks %s from Maven dependencies", async (name) => {
    const { permissions } = await readManifest(variant);

    expect(permissions).toContainEqual({ $: { "android:name": name, "tools:node": "remove" } });
  });

  test("declares no service", async () => {
    const { application } = await readManifest(variant);

    expect(application.service).toBeUndefined();
  });

  test("disables backup", async () => {
    const { application } = await readManifest(variant);

    expect(application.$["android:allowBackup"]).toBe("false");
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
  test("appears in the phone launcher only", async () => {
    const { launcherCategories } = await readManifest("phone");

    expect(launcherCategories).toEqual(["android.intent.category.LAUNCHER"]);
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

describe.each(["tv", "phone"])("Xcode project for %s", (variant) => {
  test("sets the bundle identifier", () => {
    expect(readText(variant, XCODE_PROJECT_PATH)).toContain(
      'PRODUCT_BUNDLE_IDENTIFIER = "app.roundcall.timer";',
    );
  });

  test("requests no permission and no background mode", () => {
    expect(readPlist(variant, "Info.plist")).not.toMatch(/UsageDescription|UIBackgroundModes/);
  });

  test("declares that it uses no non-exempt encryption", () => {
    expect(readPlist(variant, "Info.plist")).toContain(
      "<key>ITSAppUsesNonExemptEncryption</key><false/>",
    );
  });

  test("uses the dark interface style", () => {
    expect(readPlist(variant, "Info.plist")).toContain(
      "<key>UIUserInterfaceStyle</key><string>Dark</string>",
    );
  });

  test("gives its reason for using NSUserDefaults", () => {
    expect(readPlist(variant, "PrivacyInfo.xcprivacy")).toContain(
      "<string>NSPrivacyAccessedAPICategoryUserDefaults</string>" +
        "<key>NSPrivacyAccessedAPITypeReasons</key><array><string>CA92.1</string></array>",
    );
  });

  test("declares no tracking and no collected data", () => {
    const privacyManifest = readPlist(variant, "PrivacyInfo.xcprivacy");

    expect(privacyManifest).toContain("<key>NSPrivacyTracking</key><false/>");
    expect(privacyManifest).toContain("<key>NSPrivacyCollectedDataTypes</key><array/>");
  });
});

describe("Xcode project for tv", () => {
  test("targets tvOS", () => {
    expect(readText("tv", XCODE_PROJECT_PATH)).toContain("SDKROOT = appletvos;");
    expect(readText("tv", "ios/Podfile")).toContain("platform :tvos");
  });

  test("has a tvOS launch storyboard", () => {
    expect(readText("tv", "ios/Roundcall/SplashScreen.storyboard")).toContain(
      'targetRuntime="AppleTV"',
    );
  });

  test("has brand assets in every size", () => {
    const headers = readPngHeaders(resolvePath("tv", ASSET_CATALOG_PATH, "TVAppIcon.brandassets"));

    expect(new Set(headers.map((header) => header.size))).toEqual(
      new Set(["400x240", "800x480", "1280x768", "1920x720", "3840x1440", "2320x720", "4640x1440"]),
    );
  });

  test("has no alpha channel in its brand assets", () => {
    const headers = readPngHeaders(resolvePath("tv", ASSET_CATALOG_PATH, "TVAppIcon.brandassets"));

    expect(new Set(headers.map((header) => header.colorType))).toEqual(
      new Set([PNG_COLOR_TYPE_RGB]),
    );
  });
});

describe("Xcode project for phone", () => {
  test("targets iPhone and iPad", () => {
    expect(readText("phone", XCODE_PROJECT_PATH)).toContain('TARGETED_DEVICE_FAMILY = "1,2";');
    expect(readText("phone", "ios/Podfile")).toContain("platform :ios");
  });

  test("allows both orientations", () => {
    expect(readPlist("phone", "Info.plist")).toContain(
      "<key>UISupportedInterfaceOrientations</key><array>" +
        "<string>UIInterfaceOrientationPortrait</string>" +
        "<string>UIInterfaceOrientationPortraitUpsideDown</string>" +
        "<string>UIInterfaceOrientationLandscapeLeft</string>" +
        "<string>UIInterfaceOrientationLandscapeRight</string></array>",
    );
  });

  test("has a 1024x1024 icon with no alpha channel", () => {
    const headers = readPngHeaders(resolvePath("phone", ASSET_CATALOG_PATH, "AppIcon.appiconset"));

    expect(headers).toEqual([{ size: "1024x1024", colorType: PNG_COLOR_TYPE_RGB }]);
  });

  test("declares performance data when EXPO_PUBLIC_REPORT_URL is set", () => {
    expect(readPlist("phoneWithReports", "PrivacyInfo.xcprivacy")).toContain(
      "<string>NSPrivacyCollectedDataTypePerformanceData</string>",
    );
  });
});
