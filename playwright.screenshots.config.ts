import { defineConfig } from "@playwright/test";

import baseConfig, { webServer } from "./playwright.config";
import { THEME_NAMES } from "./src/models/settings";

const DEVICES = [
  ...THEME_NAMES.map((theme) => ({ theme, width: 390, height: 844 })),
  { theme: "light", width: 320, height: 568 },
  { theme: "light", width: 820, height: 1180 },
  { theme: "light", width: 1180, height: 820 },
];

export default defineConfig({
  ...baseConfig,
  testMatch: "screenshots/*.ts",
  webServer,
  projects: DEVICES.map(({ theme, width, height }) => ({
    name: `${width}x${height}-${theme}`,
    use: {
      viewport: { width, height },
      deviceScaleFactor: 2,
      storageState: {
        cookies: [],
        origins: [
          {
            origin: `${baseConfig.use?.baseURL}`,
            localStorage: [{ name: "settings", value: JSON.stringify({ theme }) }],
          },
        ],
      },
    },
  })),
});
