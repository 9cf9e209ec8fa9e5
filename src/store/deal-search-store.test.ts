import { buildSource, DAY_MS } from "@test/builders";
import type { ItemsByKey } from "@test/store-dependencies";
import { createLoadedStores, flushPromises, getTitles } from "@test/store-harness";

const SOURCES = [
  buildSource("alpha"),
  buildSource("remote", { searchUrl: "https://remote.example/?q={query}" }),
  buildSource("pool", { inFeatured: false }),
];

async function createSearchStores(itemsByKey: ItemsByKey) {
  const app = await createLoadedStores(itemsByKey, SOURCES);
  return { ...app, list: app.lists.featured, search: app.lists.featured.search };
}

async function searchTitles(itemsByKey: ItemsByKey, query: string) {
  const { list, search } = await createSearchStores(itemsByKey);
  await search.submitSearch(query);
  return getTitles(list);
}

describe("matching", () => {
  const TITLES = [
    '55" Smart TV',
    "USB-C hub",
    "Boots 50% off",
    "AT&T plan",
    "Great tent",
    "M&M’s jar",
    "Café Wi-Fi",
    "Kohl’s sale",
  ];

  it.each([
    ['55" tv', '55" Smart TV'],
    ["tv,smart", '55" Smart TV'],
    ["usb-c", "USB-C hub"],
    ["50%", "Boots 50% off"],
    ["at&t", "AT&T plan"],
    ["m&m", "M&M’s jar"],
    ["  CAFE   wifi ", "Café Wi-Fi"],
    ["cafe\u0301", "Café Wi-Fi"],
    ["kohl's", "Kohl’s sale"],
  ])("finds for %j only %j", async (query, expectedTitle) => {
    expect(await searchTitles({ alpha: TITLES }, query)).toEqual([expectedTitle]);
  });

  it.each(["tv hub", "%%", "__", "' OR 1=1 --"])("finds nothing for %j", async (query) => {
    expect(await searchTitles({ alpha: TITLES }, query)).toEqual([]);
  });

  it("ranks whole word, prefix and substring in that order", async () => {
    const titles = await searchTitles({ alpha: ["HDTV", "TVs", "TV"] }, "tv");
    expect(titles).toEqual(["TV", "TVs", "HDTV"]);
  });

  it("ranks title, merchant and summary in that order", async () => {
    const items = [
      { title: "Darts", description: "Comes with a target" },
      { title: "Lamp", description: "Target has it" },
      "Archery target",
    ];
    expect(await searchTitles({ alpha: items }, "target")).toEqual([
      "Archery target",
      "Lamp",
      "Darts",
    ]);
  });

  it("ranks a group by its best match", async () => {
    const link = "https://shop.example/1";
    const titles = await searchTitles(
      {
        alpha: [
          { title: "Cable", description: "For a TV" },
          { title: "Panel", description: "A TV", link },
        ],
        pool: [{ title: "OLED TV", link }],
      },
      "tv",
    );
    expect(titles).toEqual(["Panel", "Cable"]);
  });

  it("ranks equal matches by recency", async () => {
    expect(await searchTitles({ alpha: ["New TV", "Old TV"] }, "tv")).toEqual(["New TV", "Old TV"]);
  });

  it("searches the first three words when a long query finds nothing", async () => {
    const { list, search } = await createSearchStores({ alpha: ["Acme steel kettle"] });
    await search.submitSearch("Acme Steel Kettle 1.7 L Black");
    expect(getTitles(list)).toEqual(["Acme steel kettle"]);
    expect(search.session).toMatchObject({ query: "Acme Steel Kettle", isShortened: true });
  });

  it("adds matches that a refresh stores after the query ran", async () => {
    const { list, search, feedClient, refresh } = await createSearchStores({});
    await search.submitSearch("tv");
    feedClient.setItems("alpha", ["Late TV"]);
    await refresh.refreshList("inFeatured");
    await flushPromises();
    expect(getTitles(list)).toEqual(["Late TV"]);
  });
});

describe("typing", () => {
  afterEach(() => jest.useRealTimers());

  it("searches 300 ms after the last keystroke", async () => {
    const { search, feedClient } = await createSearchStores({});
    jest.useFakeTimers();
    search.setText("ke");
    jest.advanceTimersByTime(200);
    search.setText("kettle");
    jest.advanceTimersByTime(299);
    expect(feedClient.requestedKeys).toEqual([]);
    jest.advanceTimersByTime(1);
    expect(feedClient.requestedKeys).toEqual(["remote?kettle"]);
  });

  it("does not search for one character", async () => {
    expect(await searchTitles({ alpha: ["Kettle", "Lamp"] }, "k")).toEqual(["Kettle", "Lamp"]);
  });

  it("stores lastSearchQuery", async () => {
    const { search, settings } = await createSearchStores({});
    await search.submitSearch("kettle");
    expect(settings.lastSearchQuery).toBe("kettle");
  });
});

describe("scope", () => {
  it("covers pool-only sources from Featured", async () => {
    expect(await searchTitles({ pool: ["Pool TV"] }, "tv")).toEqual(["Pool TV"]);
  });

  it("covers only the search list from the Search tab", async () => {
    const { lists, sources } = await createSearchStores({
      alpha: ["Alpha TV"],
      remote: ["Cached TV"],
      "remote?tv": ["Remote TV"],
    });
    await sources.setToggle("remote", "inSearch", false);
    await lists.search.search.submitSearch("tv");
    expect(getTitles(lists.search)).toEqual(["Alpha TV"]);
  });

  it("covers only saved deals from Saved, without a request", async () => {
    const { lists, savedDeals, feedClient } = await createSearchStores({
      alpha: ["Saved TV", "Other TV"],
    });
    await savedDeals.saveGroups(lists.featured.groups.slice(0, 1));
    await lists.saved.search.submitSearch("tv");
    expect(getTitles(lists.saved)).toEqual(["Saved TV"]);
    expect(feedClient.requestedKeys).toEqual([]);
  });
});

describe("remote results", () => {
  it("shows cached matches while a source is pending", async () => {
    const { list, search, feedClient } = await createSearchStores({ alpha: ["Cached TV"] });
    feedClient.delayResponse("remote?tv");
    void search.submitSearch("tv");
    await flushPromises();
    expect(getTitles(list)).toEqual(["Cached TV"]);
    expect(list.pendingSourceCount).toBe(1);
  });

  it("merges remote results with cached matches without duplicates", async () => {
    const titles = await searchTitles(
      { alpha: ["Cached TV"], "remote?tv": ["Cached TV", "Remote TV"] },
      "tv",
    );
    expect(titles).toEqual(["Cached TV", "Remote TV"]);
  });

  it.each([
    ["does not match", { title: "Lamp" }],
    ["is over 30 days old", { title: "Old TV", publishedAt: Date.now() - 31 * DAY_MS }],
  ])("drops a remote result that %s", async (_, item) => {
    expect(await searchTitles({ "remote?tv": [item] }, "tv")).toEqual([]);
  });

  it("never displays a late answer to an older query", async () => {
    const { list, search, feedClient } = await createSearchStores({
      "remote?tv": ["Late TV stand"],
      "remote?tv stand": ["Oak TV stand"],
    });
    const releaseOldResponse = feedClient.delayResponse("remote?tv");
    const oldSearch = search.submitSearch("tv");
    await search.submitSearch("tv stand");
    releaseOldResponse();
    await oldSearch;
    expect(getTitles(list)).toEqual(["Oak TV stand"]);
  });

  it("reports a failure on the chip without changing lastStatus", async () => {
    const { list, search, feedClient } = await createSearchStores({});
    feedClient.setFailure("remote?tv", "timeout");
    await search.submitSearch("tv");
    expect(list.sourceProgress).toMatchObject([
      { errorReason: "timeout", source: { lastStatus: "ok" } },
    ]);
  });

  it("drops the results of a source that is then switched off", async () => {
    const { lists, sources } = await createSearchStores({ "remote?tv": ["Remote TV"] });
    await lists.search.search.submitSearch("tv");
    await sources.setToggle("remote", "inSearch", false);
    expect(getTitles(lists.search)).toEqual([]);
  });

  it("does not store a remote result that is only read", async () => {
    const { list, search, states, deals } = await createSearchStores({
      "remote?tv": ["Remote TV"],
    });
    await search.submitSearch("tv");
    await states.markRead(list.groups);
    expect(deals.all).toEqual([]);
  });

  it("stores a saved remote result with its preview", async () => {
    const item = { title: "Remote TV", description: "<p>OLED</p>" };
    const { list, search, savedDeals, deals } = await createSearchStores({ "remote?tv": [item] });
    await search.submitSearch("tv");
    await savedDeals.saveGroups(list.groups);
    expect(await deals.loadPreviews(savedDeals.all)).toMatchObject([
      { previewHtml: "<p>OLED</p>" },
    ]);
  });
});
