const fs = require("node:fs");
const path = require("node:path");
const {
  createPrebuildHarness,
  PREBUILD_TIMEOUT_MS,
  readPngHeader,
} = require("./createPrebuildHarness");

const XCODE_PROJECT_PATH = "ios/Roundcall.xcodeproj/project.pbxproj";
const ASSET_CATALOG_PATH = "ios/Roundcall/Images.xcassets";
const PNG_COLOR_TYPE_RGB = 2;

const {
  generateProjects,
  readLinkedPackages,
  readLinkedVersion,
  readText,
  removeProjects,
  resolvePath,
} = createPrebuildHarness("ios");

/** Returns a property list with no whitespace between its elements. */
function readPlist(variant, fileName) {
  return readText(variant, `ios/Roundcall/${fileName}`).replace(/>\s+</g, "><");
}

function readPngHeaders(directory) {
  return fs
    .readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith(".png"))
    .map((fileName) => readPngHeader(path.join(directory, fileName)));
}

beforeAll(() => generateProjects(["tv", "phone", "phoneWithReports"]), PREBUILD_TIMEOUT_MS);
afterAll(removeProjects);

describe.each(["tv", "phone"])("Xcode project for %s", (variant) => {
  test("sets the bundle identifier", () => {
    expect(readText(variant, XCODE_PROJECT_PATH)).toContain(
      'PRODUCT_BUNDLE_IDENTIFIER = "app.roundcall.timer";',
    );
  });

  test("builds the Expo modules from source", () => {
    const properties = JSON.parse(readText(variant, "ios/Podfile.properties.json"));

    expect(properties.EXPO_USE_PRECOMPILED_MODULES).toBe("false");
    expect(readText(variant, "ios/Podfile")).toContain(
      "ENV['EXPO_USE_PRECOMPILED_MODULES'] = '0' if podfile_properties['EXPO_USE_PRECOMPILED_MODULES'] == 'false'",
    );
  });

  test("declares Expo's scene delegate", () => {
    expect(readPlist(variant, "Info.plist")).toContain(
      "<key>UISceneDelegateClassName</key><string>EXExpoAppSceneDelegate</string>",
    );
  });

  test("leaves the start of React Native to the scene delegate", () => {
    const source = readText(variant, "ios/Roundcall/AppDelegate.swift");

    expect(source).toContain("class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider");
    expect(source).not.toContain("startReactNative");
  });

  test("links Reanimated 4.5.5 instead of the SDK's 4.5.1", async () => {
    expect(await readLinkedVersion(variant, "react-native-reanimated")).toBe("4.5.5");
  });

  test("requests no permission", () => {
    expect(readPlist(variant, "Info.plist")).not.toContain("UsageDescription");
  });

  test("does not link react-native-background-actions", async () => {
    expect(await readLinkedPackages(variant)).not.toHaveProperty("react-native-background-actions");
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
  test("declares no background mode", () => {
    expect(readPlist("tv", "Info.plist")).not.toContain("UIBackgroundModes");
  });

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
  test("declares audio as its only background mode", () => {
    expect(readPlist("phone", "Info.plist")).toContain(
      "<key>UIBackgroundModes</key><array><string>audio</string></array>",
    );
  });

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
