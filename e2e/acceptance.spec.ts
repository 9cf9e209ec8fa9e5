import { expect, type Locator } from "@playwright/test";
import { formatRgb } from "culori";

import { BUILT_IN_SOURCES } from "@/data/sources";
import { readPalette } from "@test/theme-palettes";

import { test } from "./app-driver";

function getTokenColor(theme: string, token: string) {
  return formatRgb(readPalette(theme)[token]);
}

async function expectStripColor(row: Locator, theme: string, state: string) {
  await expect(row.getByTestId(/^strip-/)).toHaveCSS(
    "background-color",
    getTokenColor(theme, `deal-${state}`),
  );
}

test("check 1: shows the first source's rows, and each source's status, before all finish", async ({
  app,
}) => {
  const releaseRequests = await app.delayRequests(/\/feeds\/(?!slickdeals$)/);
  await app.openPath();
  await expect(await app.getRow(0)).toContainText("Slickdeals");
  await expect(app.getButton(/^Slickdeals, \d+ deals$/)).toBeVisible();
  await expect(app.getButton("The Inventory, loading")).toBeAttached();
  await expect(app.getButton(/^(?!All).*, (loading|\d+ deals|failed: .*)$/)).toHaveCount(12);

  releaseRequests();
  await app.waitForRefresh();
  await expect(app.getButton("Clark Deals, failed: Server error")).toBeAttached();
});

test("check 2: finds tv in several sources without duplicates", async ({ app }) => {
  await app.loadList();
  await app.getField("Search all sources").fill("tv");
  await expect(app.getButton(/^\d+ results \d+ sources$/)).toBeVisible();

  expect(await app.getButton(/^(?!All).*, \d+ deals?$/).count()).toBeGreaterThanOrEqual(2);
  const rowTexts = await app.rows.allInnerTexts();
  expect(rowTexts).toEqual([...new Set(rowTexts)].filter((text) => text.includes("TV")));
});

test("check 3: refuses to switch off the last Search source, and lists only that source", async ({
  app,
  page,
}) => {
  await app.loadList("/search");
  await app.tapButton("Edit sources");
  for (const { name } of BUILT_IN_SOURCES.filter(({ inSearch }) => inSearch).reverse()) {
    await page.getByRole("switch", { name: `${name} in Search`, exact: true }).tap();
  }
  await expect(app.getText(/^Search needs at least one source/)).toBeVisible();
  await expect(page.getByRole("switch", { name: /in Search$/, checked: true })).toHaveCount(1);

  await app.tapButton("Back");
  await expect(app.getButton("All sources, 15 deals")).toBeVisible();
  await expect(app.rows.filter({ hasNotText: "Slickdeals" })).toHaveCount(0);
});

test("check 4: shows the stored preview offline, and an offline message in Full view", async ({
  app,
}) => {
  await app.loadList("/search");
  await app.goOffline();
  await expect(app.getText(/^Offline – showing cached deals from/)).toBeVisible();
  await app.rows.filter({ hasText: "Slickdeals" }).first().tap();
  await expect(app.getText("This is a sample deal.")).toBeVisible();
  await app.tapTab("Full view");
  await expect(app.getText("You’re offline")).toBeVisible();
});

test("check 5: changes the strip to the read colour, then to the saved colour", async ({ app }) => {
  await app.loadList();
  const row = await app.getRow(0);
  await expectStripColor(row, "light", "unread");
  await row.tap();
  await app.tapButton("Back");
  await expectStripColor(row, "light", "read");
  await app.saveRow(0);
  await expectStripColor(row, "light", "saved");
});

test("check 6: saves three selected deals, and adds nothing when repeated", async ({ app }) => {
  await app.loadList();
  for (const expectedToast of ["Saved 3 deals", "Already saved"]) {
    await app.selectRows(0, 1, 2);
    await app.tapButton("Save selected");
    await expect(app.getText(expectedToast)).toBeVisible();
  }
  await app.tapTab("Saved");
  await expect(app.rows).toHaveCount(3);
});

test("check 7: shows the empty state after the only saved deal is swiped away", async ({ app }) => {
  await app.loadList();
  await app.saveRow(0);
  await app.tapTab("Saved");
  await app.dragBy(await app.getRow(0), -180, 0);
  await expect(app.getText("No saved deals yet – tap Save on any deal.")).toBeVisible();
});

test("check 8: shows a product's title and price for a scanned barcode", async ({ app }) => {
  await app.openPath("/scan");
  await app.tapButton("Scan sample: Barcode");
  await expect(app.getText("Example Kettle")).toBeVisible();
  await expect(app.getText("CA$49.99")).toBeVisible();
});

test("check 9: looks up a typed name while camera access is denied", async ({ app, page }) => {
  await app.openPath("/scan?camera=denied");
  await expect(app.getText("Camera access needed")).toBeVisible();
  await app.getField("Type a product name or code").fill("kettle");
  await page.keyboard.press("Enter");
  await expect(app.getText("Example Kettle")).toBeVisible();
});

test("check 10: lists the merchant's stores nearest first", async ({ app, page }) => {
  await app.loadList();
  await app.getField("Search all sources").fill("best buy");
  await app.tapButton(/^Hip2Save, \d+ deal/);
  await app.rows.filter({ hasText: "Best Buy · Hip2Save" }).first().tap();
  await app.tapButton("Find nearby stores");

  await expect(page.getByTestId("store-row").nth(1)).toContainText("Best Buy");
  const distances = (await page.getByTestId("store-distance").allInnerTexts()).map(parseFloat);
  expect(distances).toEqual([...distances].sort((left, right) => left - right));
});

test("check 11: recolours every tab at once for Dark, and states keep their colours", async ({
  app,
  page,
}) => {
  await app.loadList();
  await app.saveRow(0);
  await app.tapTab("Settings");
  await page.getByRole("radio", { name: "Dark" }).tap();

  for (const tab of ["Settings", "Scan", "Saved", "Search", "Featured"]) {
    await app.tapTab(tab);
    const heading = page.getByRole("heading", { name: tab === "Featured" ? "Salewire" : tab });
    await expect(heading).toHaveCSS("color", getTokenColor("dark", "foreground"));
  }
  await expectStripColor(await app.getRow(0), "dark", "saved");
  await expectStripColor(await app.getRow(1), "dark", "unread");
});
