import noop from "lodash/noop";
import { comparer, reaction } from "mobx";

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
    imagePrefetcher.observeDeals(() =>
      canPrefetch() ? deals.getNewestDeals(sources.enabledIds.inSearch) : [],
    ),
  ];
  return () => disposers.forEach((dispose) => dispose());
}
