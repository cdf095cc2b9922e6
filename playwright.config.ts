import { defineConfig } from "@playwright/test";

import { buildLaunchOptions } from "./e2e/support/chromium";
import { LOCALE, TIME_ZONE } from "./e2e/support/dates";
import { PHONE_VIEWPORT } from "./e2e/support/screenshots";
import { listMissingServers } from "./e2e/support/stack";

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  webServer: listMissingServers(),
  use: {
    launchOptions: buildLaunchOptions(),
    viewport: PHONE_VIEWPORT,
    colorScheme: "dark",
    locale: LOCALE,
    timezoneId: TIME_ZONE,
    permissions: ["clipboard-read", "clipboard-write", "microphone"],
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "e2e", testDir: "e2e", testIgnore: "**/e2e/screenshots/**" },
    {
      name: "screenshots",
      testDir: "e2e/screenshots",
      timeout: 180_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
