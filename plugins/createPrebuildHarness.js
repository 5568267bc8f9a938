const { execFile } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { promisify } = require("node:util");

const PROJECT_ROOT = path.resolve(__dirname, "..");
const PREBUILD_INPUT_PATHS = [
  "app.json",
  "package.json",
  "react-native.config.js",
  "plugins",
  "assets/artwork",
];
const PREBUILD_TIMEOUT_MS = 180_000;

const ENVIRONMENTS = {
  tv: { EXPO_TV: "1", EXPO_PUBLIC_REPORT_URL: "" },
  phone: { EXPO_TV: "0", EXPO_PUBLIC_REPORT_URL: "" },
  phoneWithReports: { EXPO_TV: "0", EXPO_PUBLIC_REPORT_URL: "https://reports.invalid/events" },
};

function readPngHeader(filePath) {
  const bytes = fs.readFileSync(filePath);
  return { size: `${bytes.readUInt32BE(16)}x${bytes.readUInt32BE(20)}`, colorType: bytes[25] };
}

/** Creates the test helpers that generate and read the projects of `platform`, "android" or "ios". */
function createPrebuildHarness(platform) {
  let temporaryDirectory;

  function resolvePath(variant, ...segments) {
    return path.join(temporaryDirectory, variant, ...segments);
  }

  function runExpoScript(variant, scriptName, scriptArguments) {
    return promisify(execFile)(
      process.execPath,
      [require.resolve(scriptName), ...scriptArguments],
      {
        cwd: resolvePath(variant),
        env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", ...ENVIRONMENTS[variant] },
      },
    );
  }

  async function runPrebuild(variant) {
    for (const inputPath of PREBUILD_INPUT_PATHS) {
      fs.cpSync(path.join(PROJECT_ROOT, inputPath), resolvePath(variant, inputPath), {
        recursive: true,
      });
    }
    const modulesDirectory = path.join(PROJECT_ROOT, "node_modules");
    fs.symlinkSync(modulesDirectory, resolvePath(variant, "node_modules"), "junction");
    await runExpoScript(variant, "expo/bin/cli", [
      "prebuild",
      "--no-install",
      "--platform",
      platform,
    ]);
  }

  /** Returns the React Native packages that autolinking gives to Gradle or CocoaPods, by name. */
  async function readLinkedPackages(variant) {
    const { stdout } = await runExpoScript(variant, "expo/bin/autolinking", [
      "react-native-config",
      "--json",
      "--platform",
      platform,
    ]);
    return JSON.parse(stdout).dependencies;
  }

  return {
    readLinkedPackages,
    resolvePath,
    readText: (variant, filePath) => fs.readFileSync(resolvePath(variant, filePath), "utf8"),

    /** `variants` are keys of ENVIRONMENTS. */
    async generateProjects(variants) {
      temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "roundcall-prebuild-"));
      for (const variant of variants) {
        await runPrebuild(variant);
      }
    },

    removeProjects() {
      fs.rmSync(temporaryDirectory, { recursive: true, force: true });
    },

    async readLinkedVersion(variant, packageName) {
      const packageDirectory = (await readLinkedPackages(variant))[packageName].root;
      return JSON.parse(fs.readFileSync(path.join(packageDirectory, "package.json"), "utf8"))
        .version;
    },
  };
}

module.exports = { createPrebuildHarness, PREBUILD_TIMEOUT_MS, PROJECT_ROOT, readPngHeader };
