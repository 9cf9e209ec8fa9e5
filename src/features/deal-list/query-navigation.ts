import { router } from "expo-router";

import type { AppStores } from "@/store/app-stores";

/** Opens Featured, whose search bar covers every source, and searches for `query`. */
export function searchAllSources({ lists }: AppStores, query: string): void {
  void lists.featured.search.submitSearch(query);
  router.navigate("/");
}

/** Opens Scan and looks `query` up in the marketplace. */
export function checkPrices({ scan }: AppStores, query: string): void {
  void scan.submitText(query);
  router.navigate("/scan");
}
