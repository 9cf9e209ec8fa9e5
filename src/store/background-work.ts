import noop from "lodash/noop";
import { comparer, reaction } from "mobx";

import type { Deal } from "@/models/deal";

import type { AppStores } from "./app-stores";

const CLOCK_INTERVAL_MS = 30_000;

/** Runs at launch, on return to the foreground and when the connection changes. */
export function resumeBackgroundWork({
  clock,
  refresh,
  savedDeals,
  savedImages,
  network,
}: AppStores): void {
  clock.updateTime();
  if (network.isOffline) return;
  void refresh.refreshStaleSources();
  void savedImages.copyMissingImages(savedDeals.all);
}

/** A search that ran offline has not queried the sources. */
function repeatActiveSearches({ lists }: AppStores): void {
  for (const { search } of [lists.featured, lists.search]) {
    if (search.session) void search.submitSearch();
  }
}

/** Without its own state, a later duplicate would turn unread when the read member is evicted. */
async function markDuplicatesRead({ deals, states }: AppStores): Promise<void> {
  const isRead = ({ id }: Deal): boolean => states.statesById.get(id)?.read ?? false;
  const partlyReadGroups = [...new Set(deals.membersByDealId.values())]
    .filter((members) => members.some(isRead) && !members.every(isRead))
    .map((members) => ({ members }));
  if (partlyReadGroups.length > 0) await states.markRead(partlyReadGroups);
}

/** Starts everything that runs without a user action, and returns a function that stops it. */
export function startBackgroundWork(stores: AppStores): () => void {
  const { clock, network, sources, deals, refresh, savedImages, imagePrefetcher } = stores;
  // Prefetching pauses during a refresh, so that images do not take bandwidth from feeds.
  const canPrefetch = (): boolean =>
    !network.isOffline &&
    !network.isWaitingForWifi &&
    !sources.all.some(({ id }) => refresh.isFetching(id));

  // A copy that cannot be deleted only costs disk space.
  savedImages.deleteUnsavedImages().catch(noop);

  const clockTimer = setInterval(() => clock.updateTime(), CLOCK_INTERVAL_MS);
  const disposers = [
    () => clearInterval(clockTimer),
    network.observeConnection(),
    reaction(
      () => [network.connectionType, network.isWaitingForWifi],
      () => resumeBackgroundWork(stores),
      { fireImmediately: true, equals: comparer.shallow },
    ),
    reaction(
      () => network.isOffline,
      (isOffline) => {
        if (!isOffline) repeatActiveSearches(stores);
      },
    ),
    // A failed write is repeated at the next change.
    reaction(
      () => deals.membersByDealId,
      () => void markDuplicatesRead(stores).catch(noop),
    ),
    imagePrefetcher.observeDeals(() =>
      canPrefetch() ? deals.getNewestDeals(sources.enabledIds.inSearch) : [],
    ),
  ];
  return () => disposers.forEach((dispose) => dispose());
}
