import { defineConfig } from "@playwright/test";
import { exitWithError } from "./dev/exit";
import { findChromium } from "./dev/find-chromium";

function requireChromium(): string {
  try {
    return findChromium();
  } catch (error) {
    return exitWithError(error);
  }
}

export default defineConfig({
  testDir: "test",
  testMatch: "**/*.spec.ts",
  globalSetup: "./test/flows/support/global-setup.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A retried flow is still reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  reporter: "list",
  timeout: 90_000,
  // Longer than the app's 10 s request timeout, which some flows wait out.
  expect: { timeout: 20_000 },
  use: {
    browserName: "chromium",
    launchOptions: { executablePath: requireChromium() },
    viewport: { width: 360, height: 740 },
    hasTouch: true,
    isMobile: true,
    locale: "en-US",
    timezoneId: "America/Sao_Paulo",
    // Installing the worker takes a second a flow, and hides requests from `page.route`.
    serviceWorkers: "block",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
