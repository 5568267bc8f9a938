const js = require("@eslint/js");
const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const reactNative = require("eslint-plugin-react-native");
const globals = require("globals");

const TEST_FILES = ["**/*.test.js", "test/**"];
const TOOLING_FILES = ["dev/**", "e2e/**", "plugins/**", "scripts/**", "*.config.js"];

// A layer may import only the layers after it.
const LAYERS = [
  "navigation",
  "screens",
  "components",
  "ui",
  "hooks",
  "context",
  "services",
  "domain",
];
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./${upperLayer}`),
}));

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "android/", "ios/", "test-results/"]),
  js.configs.recommended,
  expoConfig,
  {
    plugins: { "react-native": reactNative },
    rules: {
      "react-native/no-color-literals": "error",
      curly: ["error", "multi-line"],
      "no-restricted-imports": [
        "error",
        { name: "react-i18next", message: "Import useTranslate from context/TranslationContext." },
      ],
      "react-hooks/exhaustive-deps": "error",
      "import/order": [
        "error",
        { alphabetize: { order: "asc", caseInsensitive: true }, "newlines-between": "never" },
      ],
    },
  },
  {
    ignores: [...TEST_FILES, ...TOOLING_FILES],
    rules: {
      "no-restricted-globals": ["error", "document", "window", "localStorage", "navigator"],
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, { target: "./", from: ["./dev", "./test", "./e2e"] }] },
      ],
    },
  },
  {
    files: ["domain/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": ["error", { patterns: ["react*", "expo*", "@expo/*", "@react*/*"] }],
    },
  },
  { files: ["context/TranslationContext.js"], rules: { "no-restricted-imports": "off" } },
  { files: TOOLING_FILES, languageOptions: { globals: { ...globals.node, ...globals.browser } } },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
