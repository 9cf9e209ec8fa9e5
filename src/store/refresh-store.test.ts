import { buildNumberedTitles, buildSource, MINUTE_MS } from "@test/builders";
import {
  advanceSystemTime,
  createLoadedStores,
  createTestStores,
  flushPromises,
  getTitles,
} from "@test/store-harness";

import { createAppStores } from "./app-stores";

async function createBusyStores() {
  const sources = buildNumberedTitles("source", 10).map((id) => buildSource(id));
  sources.push(buildSource("searchable", { searchUrl: "https://a.com/?q={query}" }));
  const app = await createTestStores({}, sources);
  const releaseFunctions = sources.map(({ id }) => app.feedClient.delayResponse(id));
  void app.refresh.refreshStaleSources();
  await flushPromises();
  return { ...app, releaseFirstResponse: () => releaseFunctions[0]?.() };
}

describe("scheduling", () => {
  it("lists a source's deals while another source is pending", async () => {
    const { refresh, feedClient, lists } = await createTestStores({ beta: ["Kettle"] });
    feedClient.delayResponse("alpha");
    void refresh.refreshStaleSources();
    await flushPromises();
    expect(getTitles(lists.featured)).toEqual(["Kettle"]);
    expect(lists.featured.pendingSourceCount).toBe(1);
  });

  it("has at most 6 requests in flight", async () => {
    const { feedClient } = await createBusyStores();
    expect(feedClient.activeRequestCount).toBe(6);
  });

  it("gives a free slot to a typed search before a queued feed", async () => {
    const { feedClient, lists, releaseFirstResponse } = await createBusyStores();
    void lists.featured.search.submitSearch("tv");
    releaseFirstResponse();
    await flushPromises();
    expect(feedClient.requestedKeys[6]).toBe("searchable?tv");
  });

  it("requests Featured sources before pool sources", async () => {
    const sources = [buildSource("pool", { inFeatured: false }), buildSource("featured")];
    const { refresh, feedClient } = await createTestStores({}, sources);
    await refresh.refreshStaleSources();
    expect(feedClient.requestedKeys).toEqual(["featured", "pool"]);
  });

  it("requests the source with the shortest lastDurationMs first", async () => {
    const { refresh, feedClient, sources } = await createTestStores();
    sources.applyChanges("alpha", { lastDurationMs: 8000 });
    sources.applyChanges("beta", { lastDurationMs: 200 });
    await refresh.refreshStaleSources();
    expect(feedClient.requestedKeys).toEqual(["beta", "alpha"]);
  });

  it("joins a request that is already in flight", async () => {
    const { refresh, feedClient } = await createTestStores();
    await Promise.all([refresh.refreshList("inFeatured"), refresh.refreshList("inSearch")]);
    expect(feedClient.requestedKeys).toEqual(["alpha", "beta"]);
  });
});

describe("the 15-minute rule", () => {
  it.each([
    [14, 0],
    [16, 2],
    [-60, 2],
  ])("after %i minutes makes %i requests", async (minutes, expectedCount) => {
    const { refresh, feedClient } = await createLoadedStores({});
    advanceSystemTime(minutes * MINUTE_MS);
    await refresh.refreshStaleSources();
    expect(feedClient.requestedKeys).toHaveLength(expectedCount);
  });

  it("does not apply to pull to refresh", async () => {
    const { refresh, feedClient } = await createLoadedStores({});
    await refresh.refreshList("inFeatured");
    expect(feedClient.requestedKeys).toHaveLength(2);
  });

  it("lists stored deals after a restart without a request", async () => {
    const { dependencies, feedClient } = await createLoadedStores({ alpha: ["Kettle"] });
    const { refresh, lists } = await createAppStores(dependencies);
    await refresh.refreshStaleSources();
    expect(getTitles(lists.featured)).toEqual(["Kettle"]);
    expect(feedClient.requestedKeys).toEqual([]);
  });

  it.each([
    ["rateLimited", 1],
    ["network", 2],
  ] as const)(
    "requests a source that failed with %s %i times in two refreshes",
    async (reason, expectedCount) => {
      const { refresh, feedClient } = await createTestStores({}, [buildSource("alpha")]);
      feedClient.setFailure("alpha", reason);
      await refresh.refreshStaleSources();
      await refresh.refreshStaleSources();
      expect(feedClient.requestedKeys).toHaveLength(expectedCount);
    },
  );
});

it("skips queued pool sources once the device is waiting for Wi-Fi", async () => {
  const sources = buildNumberedTitles("source", 10).map((id) =>
    buildSource(id, { inFeatured: false }),
  );
  const { refresh, settings, network, feedClient } = await createTestStores({}, sources);
  await settings.changeSettings({ wifiOnlyPrefetch: true });
  const refreshPromise = refresh.refreshStaleSources();
  network.setConnectionType("cellular");
  await refreshPromise;
  expect(feedClient.requestedKeys).toHaveLength(6);
});

it("makes no request while offline", async () => {
  const { refresh, network, feedClient } = await createTestStores();
  network.setConnectionType("offline");
  await refresh.refreshList("inFeatured");
  expect(feedClient.requestedKeys).toEqual([]);
});
