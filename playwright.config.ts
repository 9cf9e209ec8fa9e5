import { defineConfig } from "@playwright/test";

import { getChromiumOptions } from "./scripts/chromium-options";

const PORT = 8791;

export const webServer = {
  command: "tsx e2e/start-server.ts",
  port: PORT,
  env: { PORT: `${PORT}` },
  timeout: 600_000,
  reuseExistingServer: !process.env.CI,
};

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  reporter: "list",
  timeout: 240_000,
  expect: { timeout: 60_000 },
  // A development build, so that React's warnings reach the console and fail the test.
  webServer: { ...webServer, command: `${webServer.command} --dev` },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: "en-US",
    actionTimeout: 60_000,
    screenshot: "only-on-failure",
    launchOptions: getChromiumOptions(),
  },
});
