import sortBy from "lodash/sortBy";

import STORES from "@/data/stores.json";
import { matchLocalities, type LocalityTable } from "@/domain/geo/match-localities";
import { measureDistanceM } from "@/domain/geo/measure-distance";
import { resolveMerchant } from "@/domain/merchant/extract-merchant";
import { getMerchantKey } from "@/domain/merchant/merchant-names";
import { normalizeText } from "@/domain/text/normalize-text";
import { MAX_STORE_DISTANCE_M, type StoreFinder } from "@/models/geo";

const MAX_STORE_COUNT = 8;
const CHAINS = [...new Set(STORES.map(({ chain }) => chain))];

/** `query` is a merchant in any spelling, a title that names a chain, or the start of a name. */
function matchChains(query: string): string[] {
  const merchant = resolveMerchant(query);
  if (merchant) return [merchant];
  const queryWords = ` ${normalizeText(query)} `;
  return CHAINS.filter(
    (chain) =>
      queryWords.includes(` ${normalizeText(chain)} `) ||
      getMerchantKey(chain).startsWith(getMerchantKey(query)),
  );
}

export const bundledStoreFinder: StoreFinder = {
  nearby(query, lat, lng) {
    const chains = matchChains(query);
    const results = STORES.filter(({ chain }) => chains.includes(chain)).map((store) => ({
      name: store.name,
      address: `${store.address}, ${store.city}`,
      lat: store.lat,
      lng: store.lng,
      distanceM: measureDistanceM({ lat, lng }, store),
    }));
    return sortBy(results, ({ distanceM }) => distanceM)
      .filter(({ distanceM }) => distanceM <= MAX_STORE_DISTANCE_M)
      .slice(0, MAX_STORE_COUNT);
  },

  // The table is about 1 MB, so it is evaluated on first use rather than at launch.
  findLocalities: (text) =>
    matchLocalities(text, require("@/data/localities.json") as LocalityTable),
};
