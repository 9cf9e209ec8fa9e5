import * as fc from "fast-check";

import { buildNumberedTitles, buildSource, DAY_MS } from "@test/builders";
import { advanceSystemTime, createLoadedStores, getGroup, getTitles } from "@test/store-harness";

import { createAppStores } from "./app-stores";

const OLD_ITEM = {
  title: "Old kettle",
  description: "<p>Steel</p>",
  publishedAt: Date.now() - 5 * DAY_MS,
};

async function createStoresWithOldDeal() {
  const app = await createLoadedStores({ alpha: [OLD_ITEM] });
  async function fillPool(prefix = "Deal", count = 1000) {
    app.feedClient.setItems("alpha", buildNumberedTitles(prefix, count));
    await app.refresh.refreshList("inSearch");
  }
  return { ...app, oldGroup: getGroup(app.lists.search, "Old kettle"), fillPool };
}

it("evicts the oldest unsaved deal when the pool is full", async () => {
  const { deals, oldGroup, fillPool } = await createStoresWithOldDeal();
  await fillPool();
  expect(deals.all).toHaveLength(1000);
  expect(deals.findGroup(oldGroup.primary.id)).toBeUndefined();
});

it("keeps a saved deal and its preview when the pool is full", async () => {
  const { deals, savedDeals, oldGroup, fillPool } = await createStoresWithOldDeal();
  await savedDeals.saveGroups([oldGroup]);
  await fillPool();
  expect(await deals.loadPreviews(savedDeals.all)).toMatchObject([{ previewHtml: "<p>Steel</p>" }]);
});

it("keeps a selected deal, so that it is saved with its preview", async () => {
  const { deals, savedDeals, selection, oldGroup, fillPool } = await createStoresWithOldDeal();
  selection.selectGroups("search", [oldGroup]);
  await fillPool();
  await savedDeals.saveGroups(selection.groups);
  expect(await deals.loadPreviews(savedDeals.all)).toMatchObject([{ previewHtml: "<p>Steel</p>" }]);
});

it("keeps a held row, so that it is saved with its preview", async () => {
  const { deals, savedDeals, lists, oldGroup, fillPool } = await createStoresWithOldDeal();
  lists.search.holdOrder();
  await fillPool();
  await savedDeals.saveGroups([oldGroup]);
  expect(await deals.loadPreviews(savedDeals.all)).toMatchObject([{ previewHtml: "<p>Steel</p>" }]);
});

it("refills the pool after the source that filled it is switched off", async () => {
  const { lists, refresh } = await createLoadedStores({
    alpha: buildNumberedTitles("Deal", 1000),
    beta: [OLD_ITEM],
  });
  await refresh.toggleSource("alpha", "inSearch", false);
  await refresh.refillLists();
  expect(getTitles(lists.search)).toEqual(["Old kettle"]);
});

it("saves a deal that was evicted while it was open", async () => {
  const { lists, savedDeals, oldGroup, fillPool } = await createStoresWithOldDeal();
  await fillPool();
  await savedDeals.saveGroups([oldGroup]);
  expect(getTitles(lists.saved)).toEqual(["Old kettle"]);
});

it("keeps a Featured deal that is older than the whole pool", async () => {
  const { lists } = await createLoadedStores(
    { alpha: [OLD_ITEM], pool: buildNumberedTitles("Deal", 1000) },
    [buildSource("alpha"), buildSource("pool", { inFeatured: false })],
  );
  expect(getTitles(lists.featured)).toEqual(["Old kettle"]);
});

it.each([
  [89, "read"],
  [91, "unread"],
])("shows a read deal that returns %i days after eviction as %s", async (days, expectedState) => {
  const { states, dependencies, oldGroup, fillPool } = await createStoresWithOldDeal();
  await states.markRead([oldGroup]);
  await fillPool();
  await createAppStores(dependencies);
  advanceSystemTime(days * DAY_MS);
  const restartedStores = await createAppStores(dependencies);
  expect(restartedStores.states.getDisplayState(oldGroup)).toBe(expectedState);
});

it("never evicts a saved deal, for any sequence of refreshes", async () => {
  const step = fc.record({
    itemCount: fc.integer({ min: 400, max: 800 }),
    savedIndex: fc.nat(399),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 3, maxLength: 4 }), async (steps) => {
      const { lists, savedDeals, fillPool } = await createStoresWithOldDeal();
      for (const [stepIndex, { itemCount, savedIndex }] of steps.entries()) {
        const savedTitles = getTitles(lists.saved);
        await fillPool(`Batch ${stepIndex}`, itemCount);
        expect(getTitles(lists.saved)).toEqual(savedTitles);
        await savedDeals.saveGroups(lists.search.groups.slice(-savedIndex - 1).slice(0, 3));
      }
    }),
    { numRuns: 3 },
  );
});
