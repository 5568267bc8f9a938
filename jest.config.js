const IGNORED_MODULE_PATHS = ["<rootDir>/dev/(dist|package.json)", "<rootDir>/dist"];
const ASSET_TRANSFORM = { "\\.(mp3|ttf|wav)$": "<rootDir>/test/assetTransformer.js" };

const UNTRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@shopify",
  "standard-navigation",
  "yoga-layout",
];

/** Runs the React Compiler on the app's own files, as Metro does. The preset transforms the rest. */
function createBabelTransform(platform) {
  const caller = { name: "metro", bundler: "jest", platform, supportsReactCompiler: true };
  return { "^(?!.*(node_modules|\\.test\\.js$)).*\\.js$": ["babel-jest", { caller }] };
}

function createNativeProject(platform, extraTestMatch = []) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/{components,hooks,ui,test/app}/**/*.test.js", ...extraTestMatch],
    modulePathIgnorePatterns: IGNORED_MODULE_PATHS,
    transform: { ...createBabelTransform(platform), ...ASSET_TRANSFORM },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`],
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/test/setup.js"],
  };
}

const nodeProject = {
  displayName: "node",
  testEnvironment: "node",
  testMatch: ["<rootDir>/{constants,domain,i18n,plugins,scripts,services,utils}/**/*.test.js"],
  modulePathIgnorePatterns: IGNORED_MODULE_PATHS,
  transform: {
    "\\.js$": "babel-jest",
    ...ASSET_TRANSFORM,
  },
};

module.exports = {
  projects: [
    nodeProject,
    createNativeProject("android", ["<rootDir>/test/{android,layout}/**/*.test.js"]),
    createNativeProject("ios"),
  ],
  testTimeout: 60_000,
  maxWorkers: "100%",
};
