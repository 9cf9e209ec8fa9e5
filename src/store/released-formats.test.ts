import { readFileSync } from "node:fs";

import { createStoreDependencies } from "@test/store-dependencies";
import { getGroup, getTitles } from "@test/store-harness";

import { createAppStores } from "./app-stores";

const SETTINGS_V1 = {
  theme: "ocean",
  wifiOnlyPrefetch: true,
  lastSearchQuery: "kettle",
  filters: { region: "US", unreadOnly: true, maxPriceCents: 5000, mutedPhrases: ["gift card"] },
};

describe("storage written by release 1.0", () => {
  async function openStores() {
    const dependencies = createStoreDependencies();
    await dependencies.connection.execAsync(readFileSync("test/fixtures/database-v1.sql", "utf8"));
    await dependencies.settingsStorage.setItem("settings", JSON.stringify(SETTINGS_V1));
    return createAppStores(dependencies);
  }

  it("has its saved deal with the preview", async () => {
    const { deals, savedDeals } = await openStores();
    expect(await deals.loadPreviews(savedDeals.all)).toMatchObject([
      {
        shortTitle: "Kettle",
        priceCents: 3000,
        merchant: "Target",
        previewHtml: expect.stringContaining("Brushed steel"),
      },
    ]);
  });

  it("has the saved deal's image", async () => {
    const { savedImages, savedDeals } = await openStores();
    expect(savedImages.getImageUri(savedDeals.all[0])).toMatch(/^file:.*\.img$/);
  });

  it("has its read state", async () => {
    const { states, lists } = await openStores();
    expect(states.getDisplayState(getGroup(lists.search, "Lamp"))).toBe("read");
  });

  it("has its search index", async () => {
    const { lists } = await openStores();
    await lists.search.search.submitSearch("lamp");
    expect(getTitles(lists.search)).toEqual(["Lamp"]);
  });

  it("has its source order and toggles", async () => {
    const { sources } = await openStores();
    expect(sources.enabledIds).toEqual({ inFeatured: ["alpha"], inSearch: ["beta", "alpha"] });
  });

  it("has its settings", async () => {
    const { theme, wifiOnlyPrefetch, lastSearchQuery, filters } = (await openStores()).settings;
    expect({ theme, wifiOnlyPrefetch, lastSearchQuery, filters }).toEqual(SETTINGS_V1);
  });
});
