import type { ConnectionType } from "@/models/dependencies";
import { buildSource } from "@test/builders";
import { createTestStores, flushPromises, getGroup, getTitles } from "@test/store-harness";

import { startBackgroundWork } from "./background-work";

const buildItem = (title: string) => ({
  title,
  description: `<img src="https://a.com/${title}.jpg">`,
});

let stopBackgroundWork: () => void;
afterEach(() => stopBackgroundWork());

async function launchApp(connectionType: ConnectionType, wifiOnlyPrefetch = false) {
  const app = await createTestStores(
    { featured: ["kettle", "lamp"].map(buildItem), pool: ["rug"] },
    [
      buildSource("featured", { searchUrl: "https://a.com/?q={query}" }),
      buildSource("pool", { inFeatured: false }),
    ],
  );
  const { networkMonitor, imageStorage } = app.dependencies;
  await app.settings.changeSettings({ wifiOnlyPrefetch });
  app.network.setConnectionType(connectionType);
  stopBackgroundWork = startBackgroundWork(app.stores);
  await flushPromises();

  async function changeConnection(nextType: ConnectionType) {
    networkMonitor.setConnectionType(nextType);
    await flushPromises();
  }
  return { ...app, imageStorage, changeConnection };
}

it("refreshes both lists at launch", async () => {
  const { feedClient } = await launchApp("cellular");
  expect(feedClient.requestedKeys).toEqual(["featured", "pool"]);
});

it("refreshes on reconnecting", async () => {
  const { lists, changeConnection } = await launchApp("offline");
  await changeConnection("unmetered");
  expect(getTitles(lists.featured)).toEqual(["kettle", "lamp"]);
});

it("retries a source that could not connect when the connection type changes", async () => {
  const { refresh, sources, feedClient, changeConnection } = await launchApp("unmetered");
  feedClient.setFailure("featured", "network");
  await refresh.refreshList("inFeatured");
  feedClient.setItems("featured", []);
  await changeConnection("cellular");
  expect(sources.all[0]?.lastStatus).toBe("ok");
});

it("sends a search that was typed offline on reconnecting", async () => {
  const { lists, feedClient, changeConnection } = await launchApp("offline");
  await lists.featured.search.submitSearch("tv");
  await changeConnection("unmetered");
  expect(feedClient.requestedKeys).toContain("featured?tv");
});

it("keeps a later duplicate read after the read member is removed", async () => {
  const { lists, states, refresh, cache, feedClient } = await launchApp("unmetered");
  await states.markRead([getGroup(lists.search, "kettle")]);
  feedClient.setItems("featured", []);
  feedClient.setItems("pool", ["kettle"]);
  await refresh.refreshList("inSearch");
  await cache.clearCache();
  await refresh.refillLists();
  expect(states.getDisplayState(getGroup(lists.search, "kettle"))).toBe("read");
});

it("prefetches the pool's images newest first", async () => {
  const { imageStorage } = await launchApp("unmetered");
  expect([...imageStorage.cachedUrls]).toEqual([
    "https://a.com/kettle.jpg",
    "https://a.com/lamp.jpg",
  ]);
});

it("retries a failed image copy on reconnecting", async () => {
  const { lists, savedDeals, imageStorage, changeConnection } = await launchApp("unmetered");
  await changeConnection("offline");
  jest.spyOn(imageStorage, "saveImage").mockRejectedValueOnce(new Error("offline"));
  await savedDeals.saveGroups(lists.featured.groups.slice(0, 1));
  await flushPromises();
  await changeConnection("unmetered");
  expect([...imageStorage.savedUrlsByFileName.values()]).toEqual(["https://a.com/kettle.jpg"]);
});

describe("Wi-Fi-only prefetch on cellular", () => {
  it("refreshes only Featured", async () => {
    const { feedClient } = await launchApp("cellular", true);
    expect(feedClient.requestedKeys).toEqual(["featured"]);
  });

  it("prefetches no image", async () => {
    const { imageStorage } = await launchApp("cellular", true);
    expect(imageStorage.cachedUrls.size).toBe(0);
  });

  it("still allows pull to refresh on the pool", async () => {
    const { lists } = await launchApp("cellular", true);
    await lists.search.reloadDeals();
    expect(getTitles(lists.search)).toContain("rug");
  });

  it("refreshes the pool when Wi-Fi connects", async () => {
    const { feedClient, changeConnection } = await launchApp("cellular", true);
    await changeConnection("unmetered");
    expect(feedClient.requestedKeys).toEqual(["featured", "pool"]);
  });
});
