import { buildNumberedTitles } from "@test/builders";
import { createLoadedStores, flushPromises, getGroup, getTitles } from "@test/store-harness";

import { createAppStores } from "./app-stores";

const SAVED_ITEM = {
  title: "Saved kettle",
  description: '<img src="https://a.com/kettle.jpg">Steel',
};

async function createUsedStores() {
  const app = await createLoadedStores({ alpha: [SAVED_ITEM, "Read lamp"] });
  await app.savedDeals.saveGroups([getGroup(app.lists.featured, "Saved kettle")]);
  await app.states.markRead([getGroup(app.lists.featured, "Read lamp")]);
  await app.settings.changeSettings({ theme: "ocean" });
  await flushPromises();
  return app;
}

it("removes unsaved deals", async () => {
  const { cache, lists } = await createUsedStores();
  await cache.clearCache();
  expect(getTitles(lists.featured)).toEqual(["Saved kettle"]);
});

it("reduces the measured size to zero", async () => {
  const { cache, dependencies } = await createUsedStores();
  await dependencies.imageStorage.prefetchImage("https://a.com/lamp.jpg");
  expect(await cache.measureSizeBytes()).toBeGreaterThan(
    dependencies.imageStorage.getCacheSizeBytes(),
  );
  await cache.clearCache();
  expect(await cache.measureSizeBytes()).toBe(0);
});

it("returns the freed pages to the file system", async () => {
  const { cache, dependencies } = await createLoadedStores({
    alpha: buildNumberedTitles("Deal", 500),
  });
  await cache.clearCache();
  expect(await dependencies.connection.getAllAsync("PRAGMA freelist_count", [])).toEqual([
    { freelist_count: 0 },
  ]);
});

it("resets the fetch times", async () => {
  const { cache, refresh, lists } = await createUsedStores();
  await cache.clearCache();
  await refresh.refillLists();
  expect(getTitles(lists.featured)).toEqual(["Saved kettle", "Read lamp"]);
});

describe.each([
  ["while idle", false],
  ["in the middle of a refresh", true],
])("clearing %s", (_, isRefreshing) => {
  async function clearAndRestart() {
    const { cache, refresh, dependencies } = await createUsedStores();
    await Promise.all([isRefreshing && refresh.refreshList("inFeatured"), cache.clearCache()]);
    return { ...(await createAppStores(dependencies)), dependencies };
  }

  it("keeps saved deals with their previews", async () => {
    const { deals, savedDeals } = await clearAndRestart();
    expect(await deals.loadPreviews(savedDeals.all)).toMatchObject([
      { previewHtml: SAVED_ITEM.description },
    ]);
  });

  it("keeps saved images", async () => {
    const { dependencies } = await clearAndRestart();
    expect([...dependencies.imageStorage.savedUrlsByFileName.values()]).toEqual([
      "https://a.com/kettle.jpg",
    ]);
  });

  it("keeps read state", async () => {
    const { refresh, states, lists } = await clearAndRestart();
    await refresh.refreshStaleSources();
    expect(states.getDisplayState(getGroup(lists.featured, "Read lamp"))).toBe("read");
  });

  it("keeps settings", async () => {
    const { settings } = await clearAndRestart();
    expect(settings.theme).toBe("ocean");
  });
});
