// Renders the icons and splash images in assets/ from the mark. Usage: npm run generate:icons
import { chromium } from "@playwright/test";

import { BRAND_MARK_PATH } from "@/components/brand-mark-path";

import { getChromiumOptions } from "./chromium-options";
import { runCommand } from "./run-command";

const IMAGE_SIZE = 1024;

// Android masks the adaptive icon and the splash image to a circle, so their marks are inset.
const IMAGES = [
  { name: "icon", color: "#ffffff", background: "#0b0b0c", markWidth: "64%" },
  { name: "adaptive-icon", color: "#ffffff", background: "transparent", markWidth: "42%" },
  { name: "splash-light", color: "#0b0b0c", background: "transparent", markWidth: "70%" },
  { name: "splash-dark", color: "#ffffff", background: "transparent", markWidth: "70%" },
];

runCommand(async () => {
  const browser = await chromium.launch(getChromiumOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { name, color, background, markWidth } of IMAGES) {
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <svg viewBox="0 0 28 28" width="${markWidth}">
          <path d="${BRAND_MARK_PATH}" fill="${color}" fill-rule="evenodd" />
        </svg>
      </body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
});
