import unionBy from "lodash/unionBy";
import { useEffect, useEffectEvent, useState } from "react";

import type { Deal, DealGroup } from "@/models/deal";
import { useAppStores } from "@/store/app-context";

/**
 * Marks `openedGroup` read, and returns it with the viewed member as primary, plus a function
 * that views another member. The primary carries its previewHtml once that is loaded, so it can
 * be saved whole after a refresh has evicted it.
 */
export function useViewedGroup(openedGroup: DealGroup): [DealGroup, (deal: Deal) => void] {
  const { deals, states } = useAppStores();
  const [viewedDeal, setViewedDeal] = useState(openedGroup.primary);
  const [loadedDeal, setLoadedDeal] = useState<Deal>();

  // After either failure the deal is still readable: it stays unread, or shows its summary.
  const markOpened = useEffectEvent(() => {
    states
      .markRead([openedGroup], Date.now())
      .catch((error: unknown) => console.warn("markRead failed", error));
  });
  useEffect(() => markOpened(), []);
  useEffect(() => {
    deals.loadPreviews([viewedDeal]).then(
      ([deal]) => setLoadedDeal(deal),
      (error: unknown) => console.warn(`loadPreviews failed: dealId=${viewedDeal.id}`, error),
    );
  }, [deals, viewedDeal]);

  const primary = loadedDeal?.id === viewedDeal.id ? loadedDeal : viewedDeal;
  const storedMembers = deals.membersByDealId.get(primary.id) ?? [];
  const members = unionBy(storedMembers, openedGroup.members, (deal) => deal.id);
  return [{ primary, members }, setViewedDeal];
}
