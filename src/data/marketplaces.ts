import type { Region } from "@/models/source";

/** Newegg's public product search feed. */
export const PRODUCT_SEARCH_URL =
  "https://www.newegg.com/d/Product/RSS?Submit=ENE&IsNodeId=1&Description={query}";

export const MARKETPLACES: { name: string; searchUrls: Record<Region, string> }[] = [
  {
    name: "Amazon",
    searchUrls: {
      US: "https://www.amazon.com/s?k={query}",
      CA: "https://www.amazon.ca/s?k={query}",
    },
  },
  {
    name: "eBay",
    searchUrls: {
      US: "https://www.ebay.com/sch/i.html?_nkw={query}",
      CA: "https://www.ebay.ca/sch/i.html?_nkw={query}",
    },
  },
  {
    name: "Walmart",
    searchUrls: {
      US: "https://www.walmart.com/search?q={query}",
      CA: "https://www.walmart.ca/en/search?q={query}",
    },
  },
  {
    name: "Best Buy",
    searchUrls: {
      US: "https://www.bestbuy.com/site/searchpage.jsp?st={query}",
      CA: "https://www.bestbuy.ca/en-ca/search?search={query}",
    },
  },
];
