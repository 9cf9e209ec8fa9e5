import { test } from "../app-driver";

const ALL_FEEDS = /\/feeds\//;

test("featured while loading", async ({ app }) => {
  const releaseSlowFeeds = await app.delayRequests(/\/feeds\/(redflagdeals|hip2save|theinventory)/);
  const releaseAllFeeds = await app.delayRequests(ALL_FEEDS);
  await app.openPath();
  await app.captureState("featured-skeleton", "0 of 12 sources");
  releaseAllFeeds();
  await app.captureState("featured-arriving", /^[5-9] of 12 sources/);
  await app.dragBy(await app.getRow(2), 0, -170);
  releaseSlowFeeds();
  await app.waitForRefresh();
  await app.captureState("featured-new-deals", /new deals$/);
});

test("featured when loaded", async ({ app, page }) => {
  await app.loadList();
  await app.saveRow(1);
  await app.selectRows(2);
  await app.tapButton("Mark read");
  await app.captureState("featured-loaded", "1 source failed");
  await app.selectRows(0, 1);
  await app.captureState("featured-selecting");
  await app.tapButton("Cancel selection");

  await app.tapButton(/source failed/);
  await app.captureState("featured-status-sheet", "Refresh now");
  await page.touchscreen.tap(10, 30);
  await app.tapButton(/^RedFlagDeals,/);
  await app.captureState("featured-one-source");
  await app.tapButton(/^Clark Deals,/);
  await app.captureState("featured-failed-source");
  await app.tapButton("Show all sources");

  await app.getField("Search all sources").fill("headphones");
  await app.captureState("featured-searching", /results$/);
  await app.tapButton("Clear text");

  await app.tapButton("Filters");
  await app.getButton("Reset").tap();
  for (const phrase of ["refurbished", "gift card", "Temu"]) {
    await app.getField("Add a word or a store").fill(phrase);
    await page.keyboard.press("Enter");
  }
  await app.captureState("featured-filters-sheet");
  await app.tapTab("Canada");
  await app.getField("Max price").fill("1");
  await app.getField("Add a word or a store").fill("giveaway");
  await app.tapButton(/^Show \d+ deal/);
  await app.captureState("featured-filtered-to-nothing", "Reset filters");
  await app.tapButton("Reset filters");

  await app.goOffline();
  await app.captureState("featured-offline", /^Offline – /);
});

test("all sources failed", async ({ app, page }) => {
  await page.route(ALL_FEEDS, (route) => route.fulfill({ status: 503 }));
  await app.openPath();
  await app.captureState("featured-all-failed", "Couldn’t load deals");
  await app.goOffline();
  await app.captureState("featured-offline-empty", "No connection");
  await app.tapTab("Search");
  await app.captureState("search-offline-empty");
});

test("search", async ({ app, page }) => {
  const field = app.getField(/^Search .*deals/);
  const releaseFeeds = await app.delayRequests(ALL_FEEDS);
  await app.openPath("/search");
  await app.captureState("search-skeleton", "0 of 26 sources");
  releaseFeeds();
  await app.waitForRefresh();
  await app.captureState("search-pool");
  await field.fill("t");
  await app.captureState("search-one-character");

  const releaseSearches = await app.delayRequests(/\?q=tv/);
  await field.fill("tv");
  await app.captureState("search-remote-pending", /^Searching/);
  releaseSearches();
  await field.blur();
  await app.captureState("search-merged", /^\d+ sources$/);

  await page.route(/slickdeals\?q=kettle/, (route) => route.fulfill({ status: 429 }));
  await field.fill("kettle");
  await app.captureState("search-remote-failed", "1 source failed");
  await field.fill("pour-over electric kettle with gooseneck spout");
  await app.captureState("search-shortened", /^No exact match/);
  await field.fill("theremin");
  await app.captureState("search-no-results", "Check prices");
  await field.fill("");
  await app.captureState("search-last-query", "theremin");
  await field.blur();
  await app.goOffline();
  await app.captureState("search-offline", /^Offline – /);
});

test("waiting for Wi-Fi", async ({ app, page }) => {
  await app.loadList("/?network=cellular");
  await app.tapTab("Settings");
  await page.getByRole("switch").tap();
  await app.tapTab("Search");
  await app.captureState("search-waiting-for-wifi", /^Waiting for Wi-Fi/);
});

test("saved", async ({ app }) => {
  await app.openPath("/saved");
  await app.captureState("saved-empty", "Browse deals");
  await app.tapButton("Browse deals");
  await app.waitForRefresh();
  for (const index of [0, 1, 2]) await app.saveRow(index);
  await app.tapTab("Saved");
  await app.captureState("saved-list");
  await app.selectRows(0, 1);
  await app.captureState("saved-selecting");
  await app.tapButton("Cancel selection");

  const releaseTouch = await app.startDrag(await app.getRow(1), -130, 0);
  await app.captureState("saved-swiping");
  await releaseTouch();
  await app.captureState("saved-undo", "Undo");
  await app.tapButton("Undo");
  await app.getField("Search saved deals").fill("theremin");
  await app.captureState("saved-no-match", /^No saved deals for/);
});
