import { defineConfig } from "@playwright/test";
import { chromiumOptions, PHONE } from "./test/helpers/chromium";

// A folder for each run, so that two runs can share a checkout. Workers inherit the variable.
process.env.TEST_RUN ??= String(process.pid);

export default defineConfig({
  testDir: "test/browser",
  outputDir: `test-results/${process.env.TEST_RUN}`,
  globalSetup: "./test/helpers/browser-setup.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE,
    launchOptions: chromiumOptions(),
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
});
