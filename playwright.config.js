const fs = require("node:fs");
const path = require("node:path");
const { defineConfig } = require("@playwright/test");

// The browser inherits this zone, which unlike the `timezoneId` option a test can then override.
process.env.TZ = "UTC";

const PORT = Number(process.env.PREVIEW_PORT ?? 8765);
// The headless shell has no browser UI, and so opens a page with about a third of the CPU time.
const CHROMIUM_NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(fs.existsSync);
  if (!executablePath) {
    throw new Error(`CHROMIUM_PATH is unset and PATH has none of: ${CHROMIUM_NAMES.join(", ")}`);
  }
  return executablePath;
}

module.exports = defineConfig({
  fullyParallel: true,
  workers: "100%",
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 1280, height: 720 },
    actionTimeout: 15_000,
    locale: "en-US",
    launchOptions: {
      executablePath: findChromium(),
      args: [
        "--autoplay-policy=no-user-gesture-required",
        "--mute-audio",
        "--font-render-hinting=none",
      ],
    },
  },
  webServer: {
    command: `npx expo serve dev/dist --port ${PORT}`,
    port: PORT,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  },
  projects: [
    { name: "e2e", testDir: "e2e" },
    { name: "store-screenshots", testDir: "scripts/screenshots", testMatch: "store.js" },
    { name: "review-screenshots", testDir: "scripts/screenshots", testMatch: "review.js" },
    { name: "bench", testDir: "scripts/bench", testMatch: "*.bench.js", timeout: 1_800_000 },
  ],
});
