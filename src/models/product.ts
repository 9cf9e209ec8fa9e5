import type { Currency } from "./deal";

export interface ProductResult {
  code: string | null;
  title: string;
  imageUrl: string | null;
  priceCents: number | null;
  currency: Currency;
  detailUrl: string;
}

/** Both methods resolve to [] for no match, and reject with FetchError on failure. */
export interface ProductLookup {
  byCode(code: string): Promise<ProductResult[]>;
  byText(text: string): Promise<ProductResult[]>;
}
