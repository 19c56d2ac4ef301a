import { defineConfig } from "@playwright/test";

import { EXPO_PORT } from "./dev/emulatorConfig";
import { getChromiumLaunchOptions } from "./test/chromium";

const baseURL = `http://localhost:${EXPO_PORT}`;
const smallPhone = { viewport: { width: 320, height: 568 }, deviceScaleFactor: 2 };

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  reporter: "list",
  tsconfig: "./tsconfig.json",
  globalSetup: "./test/e2e/support/buildPreviewBundle.ts",
  use: {
    baseURL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: "en-AU",
    timezoneId: "Australia/Sydney",
    contextOptions: { reducedMotion: "reduce" },
    screenshot: "only-on-failure",
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: "e2e", testDir: "test/e2e" },
    { name: "phone", testDir: "test/screenshots", use: { deviceScaleFactor: 2 } },
    { name: "small-phone", testDir: "test/screenshots", use: smallPhone },
    {
      name: "large-text",
      testDir: "test/screenshots",
      use: smallPhone,
      metadata: { fontScale: 1.3 },
    },
    { name: "speed", testDir: "test/benchmarks/ui", timeout: 600_000 },
  ],
  webServer: {
    command: `npx expo start dev/mobile --localhost --no-dev --port ${EXPO_PORT}`,
    url: `${baseURL}/status`,
    // Stops Expo from downloading the React Native debugger.
    env: { EXPO_UNSTABLE_HEADLESS: "1" },
    reuseExistingServer: true,
    timeout: 120_000,
  },
});
