import type { SourceDefinition } from "@/models/source";

type CatalogEntry = Pick<SourceDefinition, "id" | "name" | "region" | "feedUrl"> &
  Partial<Pick<SourceDefinition, "publisher" | "searchUrl" | "supportsPreview">>;

const FEATURED_AND_SEARCH: CatalogEntry[] = [
  {
    id: "slickdeals",
    name: "Slickdeals",
    region: "US",
    feedUrl:
      "https://slickdeals.net/newsearch.php?mode=frontpage&searcharea=deals&searchin=first&rss=1",
    searchUrl:
      "https://slickdeals.net/newsearch.php?searcharea=deals&searchin=first&q={query}&rss=1",
  },
  {
    id: "redflagdeals",
    name: "RedFlagDeals",
    region: "CA",
    feedUrl: "https://forums.redflagdeals.com/feed/forum/9",
  },
  {
    id: "dealnews",
    name: "DealNews",
    region: "US",
    feedUrl: "https://www.dealnews.com/?rss=1&sort=time",
  },
  {
    id: "9to5toys",
    name: "9to5Toys",
    region: "US",
    feedUrl: "https://9to5toys.com/feed/",
    searchUrl: "https://9to5toys.com/?s={query}&orderby=date&order=DESC&feed=rss2",
  },
  {
    id: "smartcanucks",
    name: "SmartCanucks",
    region: "CA",
    feedUrl: "https://smartcanucks.ca/feed/",
    searchUrl: "https://smartcanucks.ca/?s={query}&feed=rss2",
  },
  {
    id: "bensbargains",
    name: "Ben's Bargains",
    region: "US",
    feedUrl: "https://www.bensbargains.com/rss/",
  },
  {
    id: "hip2save",
    name: "Hip2Save",
    region: "US",
    feedUrl: "https://hip2save.com/feed/",
    searchUrl: "https://hip2save.com/?s={query}&feed=rss2",
  },
  {
    id: "dealcatcher",
    name: "DealCatcher",
    region: "US",
    feedUrl: "https://www.dealcatcher.com/rss",
    supportsPreview: false,
  },
  {
    id: "savealoonie",
    name: "SaveaLoonie",
    region: "CA",
    feedUrl: "https://www.savealoonie.com/feed/",
  },
  {
    id: "slickdeals-popular",
    name: "Slickdeals Popular",
    region: "US",
    feedUrl:
      "https://slickdeals.net/newsearch.php?mode=popdeals&searcharea=deals&searchin=first&rss=1",
    publisher: "slickdeals",
  },
  { id: "clarkdeals", name: "Clark Deals", region: "US", feedUrl: "https://clarkdeals.com/feed/" },
  {
    id: "theinventory",
    name: "The Inventory",
    region: "US",
    feedUrl: "https://theinventory.com/rss",
  },
];

const SEARCH_ONLY: CatalogEntry[] = [
  {
    id: "slickdeals-forum",
    name: "Slickdeals Forum",
    region: "US",
    feedUrl:
      "https://slickdeals.net/newsearch.php?searcharea=deals&searchin=first&forumchoice%5B%5D=9&rss=1",
    publisher: "slickdeals",
  },
  {
    id: "dealnews-electronics",
    name: "DealNews Electronics",
    region: "US",
    feedUrl: "https://www.dealnews.com/c142/Electronics/?rss=1",
    publisher: "dealnews",
  },
  {
    id: "dealnews-computers",
    name: "DealNews Computers",
    region: "US",
    feedUrl: "https://www.dealnews.com/c39/Computers/?rss=1",
    publisher: "dealnews",
  },
  {
    id: "dealnews-home",
    name: "DealNews Home",
    region: "US",
    feedUrl: "https://www.dealnews.com/c196/Home-Garden/?rss=1",
    publisher: "dealnews",
  },
  {
    id: "techbargains",
    name: "TechBargains",
    region: "US",
    feedUrl: "https://www.techbargains.com/rss.xml",
    supportsPreview: false,
  },
  {
    id: "camelcamelcamel-us",
    name: "camelcamelcamel",
    region: "US",
    feedUrl: "https://camelcamelcamel.com/top_drops/feed",
    publisher: "camelcamelcamel",
    supportsPreview: false,
  },
  {
    id: "camelcamelcamel-ca",
    name: "camelcamelcamel Canada",
    region: "CA",
    feedUrl: "https://ca.camelcamelcamel.com/top_drops/feed",
    publisher: "camelcamelcamel",
    supportsPreview: false,
  },
  {
    id: "hotcanadadeals",
    name: "Hot Canada Deals",
    region: "CA",
    feedUrl: "https://hotcanadadeals.ca/feed/",
  },
  {
    id: "savingsguru",
    name: "SavingsGuru",
    region: "CA",
    feedUrl: "https://www.savingsguru.ca/feed/",
  },
  {
    id: "cocowest",
    name: "Costco West Fan Blog",
    region: "CA",
    feedUrl: "https://cocowest.ca/feed/",
  },
  {
    id: "moneysavingmom",
    name: "Money Saving Mom",
    region: "US",
    feedUrl: "https://www.moneysavingmom.com/feed/",
  },
  {
    id: "freebieguy",
    name: "The Freebie Guy",
    region: "US",
    feedUrl: "https://thefreebieguy.com/feed/",
  },
  { id: "dansdeals", name: "DansDeals", region: "US", feedUrl: "https://www.dansdeals.com/feed/" },
  { id: "meh", name: "Meh", region: "US", feedUrl: "https://meh.com/deals.rss" },
];

const OFF_BY_DEFAULT: CatalogEntry[] = [
  {
    id: "dealnews-newegg",
    name: "Newegg via DealNews",
    region: "US",
    feedUrl: "https://www.dealnews.com/s504/Newegg/?rss=1",
    publisher: "dealnews",
  },
  {
    id: "dealnews-woot",
    name: "Woot via DealNews",
    region: "US",
    feedUrl: "https://www.dealnews.com/s1692/Woot-An-Amazon-Company/?rss=1",
    publisher: "dealnews",
  },
  {
    id: "dealnews-clothing",
    name: "DealNews Clothing",
    region: "US",
    feedUrl: "https://www.dealnews.com/c202/Clothing-Accessories/?rss=1",
    publisher: "dealnews",
  },
  {
    id: "theflightdeal",
    name: "The Flight Deal",
    region: "US",
    feedUrl: "https://www.theflightdeal.com/feed/",
  },
  {
    id: "travelpirates",
    name: "TravelPirates",
    region: "US",
    feedUrl: "https://www.travelpirates.com/feed",
  },
  { id: "travelzoo", name: "Travelzoo", region: "US", feedUrl: "https://www.travelzoo.com/feed/" },
  { id: "yyzdeals", name: "YYZ Deals", region: "CA", feedUrl: "https://www.yyzdeals.com/atom/1" },
  { id: "yvrdeals", name: "YVR Deals", region: "CA", feedUrl: "https://www.yvrdeals.com/atom/1" },
  { id: "yuldeals", name: "YUL Deals", region: "CA", feedUrl: "https://www.yuldeals.com/atom/1" },
];

/** The catalogue, in default order. Ids are stored, so an id never changes. */
export const BUILT_IN_SOURCES: SourceDefinition[] = [
  ...FEATURED_AND_SEARCH.map((entry) => ({ ...entry, inFeatured: true, inSearch: true })),
  ...SEARCH_ONLY.map((entry) => ({ ...entry, inFeatured: false, inSearch: true })),
  ...OFF_BY_DEFAULT.map((entry) => ({ ...entry, inFeatured: false, inSearch: false })),
].map((entry) => ({ publisher: entry.id, supportsPreview: true, ...entry }));
