import { shortenGtin } from "@/domain/barcode/gtin";
import { parseFeed } from "@/domain/feed/parse-feed";
import type { ParsedEntry } from "@/domain/feed/read-entry";
import { findAmounts } from "@/domain/price/find-amounts";
import { expandUrlTemplate } from "@/domain/url/http-url";
import type { ProductLookup, ProductResult } from "@/models/product";

import { fetchText } from "./fetch-text";

const MAX_RESULT_COUNT = 20;
/** "$1,449.99 - Product name" */
const PRICE_PREFIX = /^\$[\d,.]+ - /;

function createProduct({ title, imageUrl, url }: ParsedEntry, code: string | null): ProductResult {
  const prefix = PRICE_PREFIX.exec(title)?.[0] ?? "";
  return {
    code,
    title: title.slice(prefix.length),
    imageUrl,
    // A marketplace price of zero means that the price is not shown, not that the item is free.
    priceCents: findAmounts(prefix)[0]?.cents || null,
    currency: "USD",
    detailUrl: url,
  };
}

/** Looks products up in the marketplace feed at `searchUrl`, which has a `{query}` placeholder. */
export function createProductLookup(searchUrl: string, timeoutMs?: number): ProductLookup {
  async function searchProducts(query: string, code: string | null): Promise<ProductResult[]> {
    const url = expandUrlTemplate(searchUrl, query);
    const entries = [...parseFeed(await fetchText(url, { timeoutMs }), url)].flat();
    return entries.slice(0, MAX_RESULT_COUNT).map((entry) => createProduct(entry, code));
  }

  return {
    byCode: (code) => searchProducts(shortenGtin(code), code),
    byText: (text) => searchProducts(text, null),
  };
}
