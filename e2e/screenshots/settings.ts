import { test } from "../app-driver";

test("sources", async ({ app, page }) => {
  const releaseRequests = await app.delayRequests(/\/feeds\/9to5toys/);
  await page.route(/\/feeds\/smartcanucks/, (route) => route.fulfill({ status: 429 }));
  await app.openPath("/sources");
  await app.captureState("sources-statuses", /^Rate limited/);
  releaseRequests();

  const releaseTouch = await app.startDrag(page.getByLabel("Reorder RedFlagDeals"), 0, 90);
  await app.captureState("sources-dragging");
  await releaseTouch();

  const enabledSwitches = page.getByRole("switch", { name: /in Featured$/, checked: true });
  for (let count = await enabledSwitches.count(); count > 0; count--)
    await enabledSwitches.last().tap();
  await app.captureState("sources-last-toggle-refused", /needs at least one source/);
  await app.getText("YUL Deals").scrollIntoViewIfNeeded();
  await app.captureState("sources-never-fetched");
});

test("settings", async ({ app }) => {
  await app.loadList("/search");
  await app.tapTab("Settings");
  await app.captureState("settings", /\d [KM]B$/);
  await app.tapButton(/^About Salewire/);
  await app.captureState("settings-about", "Privacy");
  await app.tapButton("Back");
  await app.tapButton(/^Clear cache/);
  await app.captureState("settings-confirm-clear", "Clear the cache?");
  await app.tapButton("Clear");
  await app.captureState("settings-cleared", "Cache cleared");
});

test("failure screens", async ({ app }) => {
  await app.openPath("/?database=failing");
  await app.captureState("app-storage-failed", "Try again");
  await app.openPath("/scan?camera=crashing");
  await app.captureState("app-unexpected-error", "Something went wrong");
  await app.openPath("/no-such-page");
  await app.captureState("app-unknown-route", "Page not found");
});
