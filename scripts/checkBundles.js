const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");

const PROJECT_ROOT = path.resolve(__dirname, "..");
const EXPO_CLI_PATH = require.resolve("expo/bin/cli");
const BYTES_PER_MB = 1_000_000;
const MAX_ANDROID_BYTECODE_BYTES = 6.5 * BYTES_PER_MB;
const MAX_AUDIO_BYTES = 10 * BYTES_PER_MB;
// Source maps list each module by its path from the project root, with a leading slash.
const ENTRY_MODULE_PATH = "/index.js";
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test|e2e)\//;
// The worklets plugin emits `{ code: "function name(…" }` for a worklet that it has not compiled,
// and only warns when compilation fails.
const SOURCE_WORKLET_PATTERN = /\{code:["'`]\(?(?:async )?function/g;
const BYTECODE_WORKLET_PATTERN = /\{bytecode:new Uint8Array\(/g;
// The hermes-compiler package ships its Linux binary for x64 only.
const HAS_HERMES_COMPILER = process.platform !== "linux" || process.arch === "x64";

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, "utf8"));
}

/** Exports both platforms to `outputDirectory` and returns their bundle paths. */
function exportBundles(outputDirectory, extraArguments) {
  const exportArguments = ["--platform", "android", "--platform", "ios", "--source-maps"];
  execFileSync(
    process.execPath,
    [
      EXPO_CLI_PATH,
      "export",
      "--output-dir",
      outputDirectory,
      ...exportArguments,
      ...extraArguments,
    ],
    {
      cwd: PROJECT_ROOT,
      env: { ...process.env, EXPO_OFFLINE: "1" },
      stdio: "pipe",
    },
  );
  const { fileMetadata } = readJson(path.join(outputDirectory, "metadata.json"));
  return {
    android: path.join(outputDirectory, fileMetadata.android.bundle),
    ios: path.join(outputDirectory, fileMetadata.ios.bundle),
  };
}

function findDevelopmentModulePaths(bundlePath) {
  const { sources } = readJson(`${bundlePath}.map`);
  const modulePaths = sources.map((source) => source.replaceAll("\\", "/"));
  // If Metro changed its path format, DEVELOPMENT_MODULE_PATTERN would match nothing and pass.
  if (!modulePaths.includes(ENTRY_MODULE_PATH)) {
    throw new Error(`${bundlePath}.map does not list ${ENTRY_MODULE_PATH}`);
  }
  return modulePaths.filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath));
}

function countWorklets(bundlePath) {
  const source = fs.readFileSync(bundlePath, "utf8");
  return {
    sourceWorkletCount: [...source.matchAll(SOURCE_WORKLET_PATTERN)].length,
    bytecodeWorkletCount: [...source.matchAll(BYTECODE_WORKLET_PATTERN)].length,
  };
}

function measureDirectoryBytes(directory) {
  return fs
    .readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .reduce((sum, entry) => sum + fs.statSync(path.join(entry.parentPath, entry.name)).size, 0);
}

/**
 * Exports the production bundles to a temporary directory and returns
 * `{ isBytecode, audioBytes, android, ios }`, with `{ sizeBytes, developmentModulePaths,
 * sourceWorkletCount, bytecodeWorkletCount }` for each platform. `sizeBytes` measures minified
 * JavaScript where `isBytecode` is false.
 */
function measureBundles() {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "roundcall-bundles-"));
  try {
    // A bytecode source map omits JSON modules, so modules are listed from a JavaScript export.
    const javaScriptPaths = exportBundles(path.join(outputDirectory, "js"), ["--no-bytecode"]);
    const measuredPaths = HAS_HERMES_COMPILER
      ? exportBundles(path.join(outputDirectory, "bytecode"), [])
      : javaScriptPaths;
    const inspectBundle = (platform) => ({
      sizeBytes: fs.statSync(measuredPaths[platform]).size,
      developmentModulePaths: findDevelopmentModulePaths(javaScriptPaths[platform]),
      ...countWorklets(javaScriptPaths[platform]),
    });
    return {
      isBytecode: HAS_HERMES_COMPILER,
      audioBytes: measureDirectoryBytes(path.join(PROJECT_ROOT, "assets/audio")),
      android: inspectBundle("android"),
      ios: inspectBundle("ios"),
    };
  } finally {
    fs.rmSync(outputDirectory, { recursive: true, force: true });
  }
}

function formatMegabytes(sizeBytes) {
  return `${(sizeBytes / BYTES_PER_MB).toFixed(2)} MB`;
}

function printSizes({ isBytecode, audioBytes, android, ios }) {
  const format = isBytecode ? "Hermes bytecode" : "JavaScript";
  const androidBudget = isBytecode
    ? `budget ${formatMegabytes(MAX_ANDROID_BYTECODE_BYTES)}`
    : "bytecode budget not checked: no Hermes compiler for this platform";
  console.log(`Android ${format}: ${formatMegabytes(android.sizeBytes)} (${androidBudget})`);
  console.log(`iOS ${format}: ${formatMegabytes(ios.sizeBytes)}`);
  console.log(`Audio: ${formatMegabytes(audioBytes)} (budget ${formatMegabytes(MAX_AUDIO_BYTES)})`);
}

function printWorkletCounts(platformName, { sourceWorkletCount, bytecodeWorkletCount }) {
  console.log(
    `${platformName} worklets: ${bytecodeWorkletCount} as bytecode, ${sourceWorkletCount} as source`,
  );
}

function findWorkletViolations(platformName, { sourceWorkletCount, bytecodeWorkletCount }) {
  if (sourceWorkletCount > 0) {
    return [`${platformName} bundle has ${sourceWorkletCount} worklets as source, expected 0`];
  }
  // If the plugin did not run or changed its output format, neither pattern would match.
  return bytecodeWorkletCount === 0 ? [`${platformName} bundle has no worklet as bytecode`] : [];
}

function findViolations({ isBytecode, audioBytes, android, ios }) {
  const violations = [
    ...android.developmentModulePaths.map((modulePath) => `Android bundle contains ${modulePath}`),
    ...ios.developmentModulePaths.map((modulePath) => `iOS bundle contains ${modulePath}`),
  ];
  if (isBytecode) {
    violations.push(
      ...findWorkletViolations("Android", android),
      ...findWorkletViolations("iOS", ios),
    );
  }
  if (isBytecode && android.sizeBytes > MAX_ANDROID_BYTECODE_BYTES) {
    violations.push(
      `Android bytecode is ${android.sizeBytes} bytes, maximum ${MAX_ANDROID_BYTECODE_BYTES}`,
    );
  }
  if (audioBytes > MAX_AUDIO_BYTES) {
    violations.push(`assets/audio is ${audioBytes} bytes, maximum ${MAX_AUDIO_BYTES}`);
  }
  return violations;
}

function checkBundles() {
  const measurements = measureBundles();
  printSizes(measurements);
  printWorkletCounts("Android", measurements.android);
  printWorkletCounts("iOS", measurements.ios);
  const violations = findViolations(measurements);
  if (violations.length > 0) {
    console.error(violations.join("\n"));
    process.exitCode = 1;
    return;
  }
  console.log("No module from dev/, test/ or e2e/ is in either bundle.");
}

if (require.main === module) {
  checkBundles();
}

module.exports = { MAX_ANDROID_BYTECODE_BYTES, MAX_AUDIO_BYTES, measureBundles };
