import * as fc from "fast-check";

import { buildNumberedTitles, buildSource, DAY_MS, HOUR_MS } from "@test/builders";
import { failWrites } from "@test/node-connection";
import {
  advanceSystemTime,
  createLoadedStores,
  createTestStores,
  flushPromises,
  getGroup,
  getTitles,
} from "@test/store-harness";

import { createAppStores } from "./app-stores";

describe("failures", () => {
  it("sets lastStatus to error for the failing source only", async () => {
    const { refresh, feedClient, sources } = await createTestStores();
    feedClient.setFailure("alpha", "timeout");
    await refresh.refreshStaleSources();
    expect(sources.all).toMatchObject([
      { lastStatus: "error", lastErrorReason: "timeout" },
      { lastStatus: "ok", lastErrorReason: null },
    ]);
  });

  it("reports an HTML page as notFeed", async () => {
    const { refresh, feedClient, sources } = await createTestStores();
    feedClient.setBody("alpha", "<html><body>Checking your browser</body></html>");
    await refresh.refreshStaleSources();
    expect(sources.all[0]?.lastErrorReason).toBe("notFeed");
  });

  it.each([
    "timeout",
    "network",
    "refused",
    "rateLimited",
    "serverError",
    "notFeed",
    "tooLarge",
  ] as const)("keeps a source's deals after %s", async (reason) => {
    const { refresh, feedClient, lists } = await createLoadedStores({ alpha: ["Kettle"] });
    feedClient.setFailure("alpha", reason);
    await refresh.refreshList("inFeatured");
    expect(getTitles(lists.featured)).toEqual(["Kettle"]);
  });

  it("keeps a source's deals after an empty feed", async () => {
    const { refresh, feedClient, lists } = await createLoadedStores({ alpha: ["Kettle"] });
    feedClient.setItems("alpha", []);
    await refresh.refreshList("inFeatured");
    expect(getTitles(lists.featured)).toEqual(["Kettle"]);
  });

  it("rolls back only the source whose write fails", async () => {
    const { refresh, dependencies } = await createTestStores({
      alpha: buildNumberedTitles("Deal", 70),
      beta: ["Kettle"],
    });
    await failWrites(dependencies.connection, "INSERT", "deals", "new.title = 'Deal 69'");
    await refresh.refreshStaleSources();

    const { lists, sources } = await createAppStores(dependencies);
    expect(getTitles(lists.featured)).toEqual(["Kettle"]);
    expect(sources.all[0]).toMatchObject({ lastErrorReason: "storage", lastFetchedAt: null });
  });

  it("records nothing for a request that fails because the device went offline", async () => {
    const { refresh, feedClient, network, sources } = await createTestStores();
    feedClient.setFailure("alpha", "network");
    const refreshPromise = refresh.refreshStaleSources();
    network.setConnectionType("offline");
    await refreshPromise;
    expect(sources.all[0]).toMatchObject({ lastStatus: "pending", lastAttemptedAt: null });
  });
});

describe("edited posts", () => {
  const ORIGINAL = { title: "Kettle $30", link: "https://slickdeals.net/f/42-kettle-30" };
  const EDITED = { title: "Kettle $25", link: "https://slickdeals.net/f/42-kettle-25" };

  it("updates the deal at its position in the list", async () => {
    const { refresh, feedClient, lists } = await createLoadedStores({ alpha: ["Lamp", ORIGINAL] });
    feedClient.setItems("alpha", [EDITED, "Lamp"]);
    await refresh.refreshList("inFeatured");
    expect(getTitles(lists.featured)).toEqual(["Lamp", "Kettle $25"]);
  });

  it("keeps the read state", async () => {
    const { refresh, feedClient, lists, states } = await createLoadedStores({ alpha: [ORIGINAL] });
    await states.markRead(lists.featured.groups);
    feedClient.setItems("alpha", [EDITED]);
    await refresh.refreshList("inFeatured");
    expect(states.getDisplayState(getGroup(lists.featured, "Kettle $25"))).toBe("read");
  });

  it("does not rewrite a saved deal", async () => {
    const { refresh, feedClient, lists, savedDeals } = await createLoadedStores({
      alpha: [ORIGINAL],
    });
    await savedDeals.saveGroups(lists.featured.groups);
    feedClient.setItems("alpha", [EDITED]);
    await refresh.refreshList("inFeatured");
    expect(getTitles(lists.saved)).toEqual(["Kettle $30"]);
  });
});

it("keeps a future-dated deal at the time of its first fetch", async () => {
  const item = { title: "Kettle", publishedAt: Date.now() + 30 * DAY_MS };
  const { refresh, lists } = await createLoadedStores({ alpha: [item] });
  const { fetchedAt } = getGroup(lists.featured, "Kettle").primary;
  advanceSystemTime(HOUR_MS);
  await refresh.refreshStaleSources();
  expect(getGroup(lists.featured, "Kettle").primary.publishedAt).toBe(fetchedAt);
});

it("stores 1,000 deals with at most 100 statements", async () => {
  const { refresh, deals, dependencies } = await createTestStores({
    alpha: buildNumberedTitles("Deal", 1000),
  });
  const methods = ["execAsync", "runAsync", "getAllAsync", "withTransactionAsync"] as const;
  const spies = methods.map((method) => jest.spyOn(dependencies.connection, method));
  await refresh.refreshStaleSources();
  expect(deals.all).toHaveLength(1000);
  expect(spies.reduce((count, spy) => count + spy.mock.calls.length, 0)).toBeLessThanOrEqual(100);
});

it("gives the same list for any order of arrival", async () => {
  const sourceIds = ["alpha", "beta", "gamma", "delta"];
  const publishedAt = Date.now() - HOUR_MS;
  const buildItems = (id: string) =>
    ["Steel kettle $30 at Target", `Lamp by ${id}`].map((title, index) => ({
      title,
      link: `https://${id}.example/${index}`,
      publishedAt,
    }));

  async function listAfterArrivals(arrivalOrder: string[]) {
    const itemsByKey = Object.fromEntries(sourceIds.map((id) => [id, buildItems(id)]));
    const app = await createTestStores(
      itemsByKey,
      sourceIds.map((id) => buildSource(id)),
    );
    const releaseFunctions = arrivalOrder.map((id) => app.feedClient.delayResponse(id));
    void app.refresh.refreshStaleSources();
    for (const releaseResponse of releaseFunctions) {
      releaseResponse();
      await flushPromises();
    }
    return app.lists.featured.groups.map(({ primary, members }) => [primary.id, members.length]);
  }

  const expectedRows = await listAfterArrivals(sourceIds);
  expect(expectedRows).toHaveLength(5);
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(sourceIds, { minLength: 4 }), async (arrivalOrder) => {
      expect(await listAfterArrivals(arrivalOrder)).toEqual(expectedRows);
    }),
    { numRuns: 20 },
  );
});
