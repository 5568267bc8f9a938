const IGNORED_MODULE_PATHS = ["<rootDir>/dev/(dist|package.json)", "<rootDir>/dist"];
const AUDIO_TRANSFORM = { "\\.(mp3|wav)$": "<rootDir>/test/assetTransformer.js" };

const UNTRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@shopify",
  "standard-navigation",
];

function createNativeProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/{components,hooks,ui,test/app}/**/*.test.js"],
    modulePathIgnorePatterns: IGNORED_MODULE_PATHS,
    transform: AUDIO_TRANSFORM,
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
    ...AUDIO_TRANSFORM,
  },
};

module.exports = {
  projects: [nodeProject, createNativeProject("android"), createNativeProject("ios")],
  testTimeout: 60_000,
};
