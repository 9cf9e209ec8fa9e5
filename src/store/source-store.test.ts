import { buildSource } from "@test/builders";
import { failWrites } from "@test/node-connection";
import {
  createLoadedStores,
  createTestStores,
  flushPromises,
  getTitles,
} from "@test/store-harness";

import { createAppStores } from "./app-stores";

it.each(["inFeatured", "inSearch"] as const)(
  "refuses to switch off the last %s source",
  async (toggle) => {
    const { sources } = await createTestStores();
    const results = await Promise.all(
      ["alpha", "beta"].map((id) => sources.setToggle(id, toggle, false)),
    );
    expect(results).toEqual([true, false]);
    expect(sources.enabledIds[toggle]).toEqual(["beta"]);
  },
);

it("restores a toggle when the write fails", async () => {
  const { sources, dependencies } = await createTestStores();
  await failWrites(dependencies.connection, "UPDATE", "sources");
  await expect(sources.setToggle("alpha", "inSearch", false)).rejects.toThrow("disk full");
  expect(sources.enabledIds.inSearch).toEqual(["alpha", "beta"]);
});

it("persists a toggle", async () => {
  const { sources, dependencies } = await createTestStores();
  await sources.setToggle("alpha", "inSearch", false);
  expect((await createAppStores(dependencies)).sources.enabledIds.inSearch).toEqual(["beta"]);
});

it("persists the order", async () => {
  const { sources, dependencies } = await createTestStores();
  await sources.moveSource("beta", 0);
  expect((await createAppStores(dependencies)).sources.all).toMatchObject([
    { id: "beta" },
    { id: "alpha" },
  ]);
});

it("evicts the deals and clears the fetch times of a source that is off in both columns", async () => {
  const { refresh, sources, deals } = await createLoadedStores({ alpha: ["Kettle"] });
  await refresh.toggleSource("alpha", "inFeatured", false);
  await refresh.toggleSource("alpha", "inSearch", false);
  expect(deals.all).toEqual([]);
  expect(sources.all[0]).toMatchObject({ lastFetchedAt: null, lastAttemptedAt: null });
});

it("fetches a source when it is switched on", async () => {
  const catalog = [
    buildSource("alpha"),
    buildSource("beta", { inFeatured: false, inSearch: false }),
  ];
  const { refresh, lists } = await createLoadedStores({ beta: ["Kettle"] }, catalog);
  await refresh.toggleSource("beta", "inFeatured", true);
  await flushPromises();
  expect(getTitles(lists.featured)).toEqual(["Kettle"]);
});

it("takes a corrected URL from a later catalogue", async () => {
  const { dependencies } = await createTestStores();
  const catalog = [buildSource("alpha", { feedUrl: "https://new.example/" })];
  const { sources } = await createAppStores({ ...dependencies, sources: catalog });
  expect(sources.all).toMatchObject([{ feedUrl: "https://new.example/" }]);
});

it("appends a source that a later catalogue adds", async () => {
  const { dependencies } = await createTestStores();
  const catalog = [buildSource("gamma"), ...dependencies.sources];
  const { sources } = await createAppStores({ ...dependencies, sources: catalog });
  expect(sources.all.map(({ id }) => id)).toEqual(["alpha", "beta", "gamma"]);
});
