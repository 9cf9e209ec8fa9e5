import { FetchError } from "@/models/fetch-error";
import type { ProductLookup, ProductResult } from "@/models/product";

import { hasScenario, simulateLatency } from "../scenario";

const EXAMPLE_PRODUCT: ProductResult = {
  code: "0012345678905",
  title: "Example Kettle",
  imageUrl: null,
  priceCents: 4999,
  currency: "CAD",
  detailUrl: "https://example.com/p/1",
};

async function findProducts(): Promise<ProductResult[]> {
  await simulateLatency("lookup");
  if (hasScenario("lookup", "failing")) throw new FetchError("timeout", "Scenario: lookup=failing");
  return hasScenario("lookup", "empty") ? [] : [EXAMPLE_PRODUCT];
}

export const sampleProductLookup: ProductLookup = { byCode: findProducts, byText: findProducts };
