import { defineConfig } from "@playwright/test"

import { CHROMIUM_ARGUMENTS, findChromium } from "./e2e/support/chromium"
import { LARGE_PHONE } from "./e2e/support/viewports"

export default defineConfig({
  globalSetup: "./e2e/support/serve-app.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  // A test that passes only on its retry is reported as flaky.
  retries: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: LARGE_PHONE,
    hasTouch: true,
    locale: "en-IN",
    timezoneId: "Asia/Kolkata",
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  projects: [
    { name: "features", testDir: "e2e", testIgnore: "**/e2e/screenshots/**" },
    { name: "screenshots", testDir: "e2e/screenshots", use: { deviceScaleFactor: 2 } },
  ],
})
