import { expect } from "@playwright/test";

import { test } from "./app-driver";

test("shows the stored rows after a reload without a feed request", async ({ app, page }) => {
  await app.loadList("/search");
  const requestedUrls: string[] = [];
  page.on("request", (request) => requestedUrls.push(request.url()));
  await app.loadList();
  await expect(await app.getRow(0)).toBeVisible();
  expect(requestedUrls.filter((url) => url.includes("/feeds/"))).toEqual([]);
});

test("keeps visible rows still when a slow source answers during scrolling", async ({ app }) => {
  const releaseRequests = await app.delayRequests(/\/feeds\/(?!slickdeals$)/);
  await app.openPath();
  const row = await app.getRow(4);
  await app.dragBy(row, 0, -250);
  await app.waitForAnimations();
  const expectedBox = await row.boundingBox();

  releaseRequests();
  await app.waitForRefresh();
  await expect(app.getButton(/^\d+ new deals$/)).toBeVisible();
  expect(await row.boundingBox()).toEqual(expectedBox);
});

test("scrolls to the top when the active tab is tapped", async ({ app }) => {
  await app.loadList();
  const firstRow = await app.getRow(0);
  await app.dragBy(await app.getRow(4), 0, -300);
  await expect(firstRow).not.toBeInViewport();
  await app.tapTab("Featured");
  await expect(firstRow).toBeInViewport({ ratio: 0.95 });
});

test("returns a swiped row to its position with Undo", async ({ app }) => {
  await app.loadList();
  await app.saveRow(0);
  await app.saveRow(1);
  await app.tapTab("Saved");
  const row = await app.getRow(0);
  const expectedBox = await row.boundingBox();
  await app.dragBy(row, -180, 0);
  await app.tapButton("Undo");
  await expect.poll(() => row.boundingBox()).toEqual(expectedBox);
});

test("keeps a saved deal after a short swipe", async ({ app }) => {
  await app.loadList();
  await app.saveRow(0);
  await app.tapTab("Saved");
  await app.dragBy(await app.getRow(0), -50, 0);
  await app.waitForAnimations();
  await expect(app.rows).toHaveCount(1);
});

test("reorders the source chips after a source is dragged", async ({ app, page }) => {
  await app.loadList("/search");
  await app.tapButton("Edit sources");
  await app.waitForAnimations();
  await app.dragBy(page.getByLabel("Reorder Slickdeals", { exact: true }), 0, 120);
  await app.waitForAnimations();
  await app.tapButton("Back");
  await expect(app.getButton(/^(?!All).*, \d+ deals$/).first()).toContainText("RedFlagDeals");
});

test("shows the viewer beside the list through a rotation on a tablet", async ({ app, page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await app.loadList();
  await app.tapRow(0);
  await page.setViewportSize({ width: 820, height: 1180 });
  await expect.poll(() => page.getByTestId("deal-viewer").boundingBox()).toMatchObject({ x: 360 });
  await expect(await app.getRow(0)).toBeInViewport();
});

test("remembers the filters after a reload", async ({ app }) => {
  await app.loadList();
  await app.tapButton("Filters");
  await app.tapTab("Canada");
  await app.getField("Max price").fill("100");
  await app.tapButton(/^Show \d+ deals$/);
  await app.loadList();
  await expect(app.getButton("Filters · 2")).toBeVisible();
  await expect(await app.getRow(0)).toContainText("CA$");
});
