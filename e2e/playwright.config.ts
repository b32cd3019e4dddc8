import { existsSync } from "node:fs";
import path from "node:path";

import { defineConfig } from "@playwright/test";

import { type DisplayOptions, PHONE_SIZES } from "./support/display-options";

const PORT = process.env.DUNNAGE_PORT ?? "8090";
const BROWSER_NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

/** Returns CHROMIUM_PATH, or else the first Chromium or Chrome on PATH. */
function findChromium() {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const candidates = BROWSER_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
}

export default defineConfig<DisplayOptions>({
  outputDir: "../test-results",
  timeout: 300_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  workers: "100%",
  forbidOnly: Boolean(process.env.CI),
  // The report lists a test that needed a retry as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: PHONE_SIZES.standard,
    hasTouch: true,
    locale: "en-GB",
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "flows", testDir: "flows" },
    { name: "1x", testDir: "screens", use: { colorSchemes: ["light", "dark"] } },
    {
      name: "3.1x",
      testDir: "screens",
      use: { fontScale: 3.1, viewport: PHONE_SIZES.small, phoneSizes: ["small"] },
    },
  ],
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    cwd: "..",
    url: `http://localhost:${PORT}`,
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
  },
});
