import { buildSource, HOUR_MS } from "@test/builders";
import { failWrites } from "@test/node-connection";
import {
  advanceSystemTime,
  createLoadedStores,
  flushPromises,
  getGroup,
  getTitles,
} from "@test/store-harness";

import { createAppStores } from "./app-stores";

const KETTLE = { title: "Kettle", description: '<img src="https://a.com/kettle.jpg">Steel' };

async function createStoresWithSavedKettle() {
  const app = await createLoadedStores({ alpha: [KETTLE, "Lamp", "Rug"] });
  const kettleGroup = getGroup(app.lists.featured, "Kettle");
  await app.savedDeals.saveGroups([kettleGroup]);
  await flushPromises();
  advanceSystemTime(HOUR_MS);
  return {
    ...app,
    kettleGroup,
    getKettleState: () => app.states.statesById.get(kettleGroup.primary.id),
  };
}

describe("saving", () => {
  it("lists the most recently saved deals first", async () => {
    const { savedDeals, lists } = await createStoresWithSavedKettle();
    await savedDeals.saveGroups(lists.featured.groups);
    expect(getTitles(lists.saved)).toEqual(["Lamp", "Rug", "Kettle"]);
  });

  it("counts only the deals that were not saved yet", async () => {
    const { savedDeals, lists } = await createStoresWithSavedKettle();
    expect(await savedDeals.saveGroups(lists.featured.groups)).toBe(2);
  });

  it("changes nothing for a deal that is already saved", async () => {
    const { savedDeals, kettleGroup, getKettleState } = await createStoresWithSavedKettle();
    const expectedState = getKettleState();
    await savedDeals.saveGroups([kettleGroup]);
    expect(getKettleState()).toEqual(expectedState);
  });

  it("gives saved precedence over read", async () => {
    const { states, kettleGroup } = await createStoresWithSavedKettle();
    await states.markRead([kettleGroup]);
    expect(states.getDisplayState(kettleGroup)).toBe("saved");
  });

  it("rejects and leaves the deal unsaved when the write fails", async () => {
    const { savedDeals, lists, dependencies } = await createLoadedStores({ alpha: ["Lamp"] });
    await failWrites(dependencies.connection, "INSERT", "dealStates");
    await expect(savedDeals.saveGroups(lists.featured.groups)).rejects.toThrow("disk full");
    expect(getTitles(lists.saved)).toEqual([]);
  });
});

describe("a saved deal", () => {
  it("survives a restart", async () => {
    const { dependencies } = await createStoresWithSavedKettle();
    expect(getTitles((await createAppStores(dependencies)).lists.saved)).toEqual(["Kettle"]);
  });

  it("survives its source being switched off", async () => {
    const { refresh, lists } = await createStoresWithSavedKettle();
    await refresh.toggleSource("alpha", "inFeatured", false);
    await refresh.toggleSource("alpha", "inSearch", false);
    expect(getTitles(lists.saved)).toEqual(["Kettle"]);
  });

  it("survives its source being retired, with the source's name", async () => {
    const { dependencies } = await createStoresWithSavedKettle();
    const { deals } = await createAppStores({ ...dependencies, sources: [buildSource("beta")] });
    expect(deals.all).toMatchObject([{ title: "Kettle", sourceName: "Alpha" }]);
  });

  it("displays the permanent copy of its image", async () => {
    const { savedImages, kettleGroup } = await createStoresWithSavedKettle();
    expect(savedImages.getImageUri(kettleGroup.primary)).toMatch(/^file:\/\/\/documents\//);
  });
});

describe("unsaving", () => {
  it("keeps the read state", async () => {
    const { savedDeals, states, kettleGroup } = await createStoresWithSavedKettle();
    await states.markRead([kettleGroup]);
    await savedDeals.unsaveGroups([kettleGroup]);
    expect(states.getDisplayState(kettleGroup)).toBe("read");
  });

  it("is undone with the original savedAt and image", async () => {
    const { savedDeals, kettleGroup, getKettleState } = await createStoresWithSavedKettle();
    const expectedState = getKettleState();
    await savedDeals.saveRecords(await savedDeals.unsaveGroups([kettleGroup]));
    expect(getKettleState()).toEqual(expectedState);
  });

  it("is undone with the preview after the deal was deleted", async () => {
    const { savedDeals, deals, cache, kettleGroup } = await createStoresWithSavedKettle();
    const records = await savedDeals.unsaveGroups([kettleGroup]);
    await cache.clearCache();
    await savedDeals.saveRecords(records);
    expect(await deals.loadPreviews(savedDeals.all)).toMatchObject([
      { previewHtml: KETTLE.description },
    ]);
  });

  it("leaves an image copy that deleteUnsavedImages removes", async () => {
    const { savedDeals, savedImages, dependencies, kettleGroup } =
      await createStoresWithSavedKettle();
    await savedDeals.unsaveGroups([kettleGroup]);
    await savedImages.deleteUnsavedImages();
    expect(dependencies.imageStorage.savedUrlsByFileName.size).toBe(0);
  });
});
