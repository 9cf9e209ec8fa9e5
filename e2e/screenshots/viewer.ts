import { test, type AppDriver } from "../app-driver";

/** Searches, opens the first row that contains `rowText`, and leaves any open viewer first. */
async function openResult(app: AppDriver, query: string, rowText: string | RegExp) {
  if (await app.getButton("Back").isVisible()) await app.tapButton("Back");
  await app.getField("Search all sources").fill(query);
  await app.waitForAnimations();
  await app.rows.filter({ hasText: rowText }).first().tap();
}

test("viewer", async ({ app, page }) => {
  await app.loadList();
  await app.tapRow(0);
  await app.captureState("viewer-preview", "Also posted on");
  await page.getByTestId("deal-viewer").getByRole("button", { name: "Save" }).tap();
  await app.captureState("viewer-saved", "Unsave");
  await app.tapButton("Share");
  await app.captureState("viewer-share", "Done");
  await app.tapButton("Done");
  await app.tapTab("Full view");
  await app.getText(/^Loading /).waitFor({ state: "hidden" });
  await app.captureState("viewer-full-view");
  await app.goOffline();
  await app.captureState("viewer-full-view-offline", "You’re offline");

  await openResult(app, "giveaway", /Slickdeals|DealNews|Hip2Save|Ben's/);
  await app.captureState("viewer-no-image");
  await openResult(app, "clearance", /Slickdeals|DealNews|Hip2Save|Ben's/);
  await app.captureState("viewer-no-price");
});

test("viewer without a preview", async ({ app }) => {
  await app.loadList("/?page=stalled");
  await app.tapButton(/^DealCatcher,/);
  await app.tapRow(0);
  await app.captureState("viewer-full-view-loading", /^Loading /);
  await app.goOffline();
  await app.tapButton("Show details");
  await app.captureState("viewer-preview-not-available", "Preview not available");
});

test("viewer failures", async ({ app }) => {
  await app.loadList("/?page=failing");
  await app.tapRow(0);
  await app.tapTab("Full view");
  await app.captureState("viewer-full-view-failed", "Couldn’t load this page");
  await app.openPath("/deal/0");
  await app.captureState("viewer-deal-missing", "Browse deals");
});
