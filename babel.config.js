const { createRequire } = require("node:module");
const path = require("node:path");

const HERMES_COMPILER_PATHS = {
  darwin: "hermesc/osx-bin/hermesc",
  linux: "hermesc/linux64-bin/hermesc",
  win32: "hermesc/win64-bin/hermesc.exe",
};

/** Resolves from react-native, whose compiler matches the bytecode version of its Hermes runtime. */
function getHermesCompilerPath() {
  const reactNativeRequire = createRequire(require.resolve("react-native/package.json"));
  const packageDirectory = path.dirname(reactNativeRequire.resolve("hermes-compiler/package.json"));
  return path.join(packageDirectory, HERMES_COMPILER_PATHS[process.platform]);
}

// Hermes 250829098.0.14 retains about 512 KB for each worklet that it evaluates from source, so
// release builds ship worklets as bytecode. The preset adds the worklets plugin without options
// unless both `worklets` and `reanimated` are false.
module.exports = {
  presets: [["babel-preset-expo", { worklets: false, reanimated: false }]],
  plugins: [
    ["react-native-worklets/plugin", { hermesBytecode: true, getHBCBinary: getHermesCompilerPath }],
  ],
};
