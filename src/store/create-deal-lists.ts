import type { Deal } from "@/models/deal";

import type { CacheStore } from "./cache-store";
import type { DealFilterStore } from "./deal-filter-store";
import { DealListStore } from "./deal-list-store";
import { DealSearchStore } from "./deal-search-store";
import type { DealListKind } from "./deal-selection-store";
import type { RefreshStore } from "./refresh-store";
import type { SavedDealStore } from "./saved-deal-store";
import type { SearchContext } from "./search-session";
import type { SettingsStore } from "./settings-store";
import type { SourceStore } from "./source-store";

export type DealLists = Record<DealListKind, DealListStore>;

interface DealListsContext extends SearchContext {
  settings: SettingsStore;
  sources: SourceStore;
  refresh: RefreshStore;
  filters: DealFilterStore;
  savedDeals: SavedDealStore;
  cache: CacheStore;
}

/** Defines what each tab lists, and what its search bar covers. */
export function createDealLists(context: DealListsContext): DealLists {
  const { sources, deals, filters, savedDeals } = context;
  const getPoolDeals = (): Deal[] => deals.getNewestDeals(sources.enabledIds.inSearch);
  const getSavedDeals = (): Deal[] => savedDeals.all;

  return {
    featured: new DealListStore(context, {
      kind: "featured",
      toggle: "inFeatured",
      getDeals: () => deals.getNewestDeals(sources.enabledIds.inFeatured),
      filters,
      search: new DealSearchStore(context, {
        getDeals: () => deals.all,
        getSources: () => sources.all,
      }),
    }),
    search: new DealListStore(context, {
      kind: "search",
      toggle: "inSearch",
      getDeals: getPoolDeals,
      search: new DealSearchStore(context, {
        getDeals: getPoolDeals,
        getSources: () => sources.getEnabled("inSearch"),
      }),
    }),
    saved: new DealListStore(context, {
      kind: "saved",
      toggle: null,
      getDeals: getSavedDeals,
      search: new DealSearchStore(context, { getDeals: getSavedDeals, getSources: () => [] }),
    }),
  };
}
