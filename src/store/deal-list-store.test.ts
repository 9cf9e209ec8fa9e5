import { HOUR_MS } from "@test/builders";
import { createLoadedStores, getGroup, getTitles } from "@test/store-harness";

import { createAppStores } from "./app-stores";

const SHARED_LINK = "https://shop.example/kettle";
const CROSS_POSTED = {
  alpha: [{ title: "Alpha kettle", link: `${SHARED_LINK}?utm_source=alpha` }],
  beta: [{ title: "Beta kettle", link: SHARED_LINK }],
};

it("merges the sources newest first", async () => {
  const buildItem = (hours: number) => ({
    title: `${hours} h`,
    publishedAt: Date.now() - hours * HOUR_MS,
  });
  const { lists } = await createLoadedStores({
    alpha: [1, 3].map(buildItem),
    beta: [buildItem(2)],
  });
  expect(getTitles(lists.featured)).toEqual(["1 h", "2 h", "3 h"]);
});

describe("deal groups", () => {
  it("lists the deal of the source that is first in the user's order", async () => {
    const { lists, sources } = await createLoadedStores(CROSS_POSTED);
    expect(getTitles(lists.featured)).toEqual(["Alpha kettle"]);
    await sources.moveSource("beta", 0);
    expect(getTitles(lists.featured)).toEqual(["Beta kettle"]);
  });

  it("lists the selected source's own deal", async () => {
    const { lists } = await createLoadedStores(CROSS_POSTED);
    lists.featured.selectSource("beta");
    expect(getTitles(lists.featured)).toEqual(["Beta kettle"]);
  });

  it("is read when an unread duplicate joins a read deal", async () => {
    const { lists, states, feedClient, refresh } = await createLoadedStores({
      beta: CROSS_POSTED.beta,
    });
    await states.markRead(lists.featured.groups);
    feedClient.setItems("alpha", CROSS_POSTED.alpha);
    await refresh.refreshList("inFeatured");
    expect(states.getDisplayState(getGroup(lists.featured, "Alpha kettle"))).toBe("read");
  });

  it("saves only the primary deal", async () => {
    const { lists, savedDeals } = await createLoadedStores(CROSS_POSTED);
    await savedDeals.saveGroups(lists.featured.groups);
    expect(savedDeals.all).toMatchObject([{ title: "Alpha kettle" }]);
  });

  it("unsaves a member that is not the primary deal", async () => {
    const { lists, savedDeals, sources } = await createLoadedStores(CROSS_POSTED);
    await savedDeals.saveGroups(lists.featured.groups);
    await sources.moveSource("beta", 0);
    await savedDeals.unsaveGroups(lists.featured.groups);
    expect(savedDeals.all).toEqual([]);
  });
});

it("clears the selected source when that source is switched off", async () => {
  const { lists, sources } = await createLoadedStores(CROSS_POSTED);
  lists.featured.selectSource("beta");
  await sources.setToggle("beta", "inFeatured", false);
  expect(lists.featured.selectedSourceId).toBeNull();
});

describe("filters", () => {
  it("keeps a deal that was just read until the next refresh", async () => {
    const { lists, filters, states, refresh } = await createLoadedStores({
      alpha: ["Kettle", "Lamp"],
    });
    await filters.changeFilters({ unreadOnly: true });
    await states.markRead([getGroup(lists.featured, "Kettle")]);
    expect(getTitles(lists.featured)).toEqual(["Kettle", "Lamp"]);
    await refresh.refreshList("inFeatured");
    expect(getTitles(lists.featured)).toEqual(["Lamp"]);
  });

  it("applies stored filters after a restart", async () => {
    const { lists, filters, states, dependencies } = await createLoadedStores({
      alpha: ["Kettle", "Lamp"],
    });
    await filters.changeFilters({ unreadOnly: true });
    await states.markRead([getGroup(lists.featured, "Kettle")]);
    expect(getTitles((await createAppStores(dependencies)).lists.featured)).toEqual(["Lamp"]);
  });

  it("does not filter the Search tab", async () => {
    const { lists, filters } = await createLoadedStores({ alpha: ["Kettle"] });
    await filters.changeFilters({ mutedPhrases: ["kettle"] });
    expect(getTitles(lists.search)).toEqual(["Kettle"]);
  });
});
