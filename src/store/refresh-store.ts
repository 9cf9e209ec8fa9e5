import sortBy from "lodash/sortBy";
import { action, makeAutoObservable, observable } from "mobx";

import { POOL_CAPACITY } from "@/models/deal";
import type { Source, SourceToggle } from "@/models/source";

import type { DealStore } from "./deal-store";
import type { NetworkStore } from "./network-store";
import type { SourceFetcher } from "./source-fetcher";
import type { SourceStore } from "./source-store";

const REFRESH_INTERVAL_MS = 15 * 60 * 1000;

function isStale({ lastAttemptedAt, lastErrorReason }: Source): boolean {
  if (lastAttemptedAt === null || lastErrorReason === "network") return true;
  // The absolute value covers a device clock that was set back.
  return Math.abs(Date.now() - lastAttemptedAt) > REFRESH_INTERVAL_MS;
}

/** Decides which sources are fetched, and in which order. */
export class RefreshStore {
  /** Number of refreshes that have started. */
  refreshCount = 0;
  private readonly fetchesBySourceId = observable.map<string, Promise<void>>();
  /** Sources whose deals were evicted to make room for a source that is now switched off. */
  private readonly displacedSourceIds = new Set<string>();

  constructor(
    private readonly fetcher: SourceFetcher,
    private readonly sources: SourceStore,
    private readonly deals: DealStore,
    private readonly network: NetworkStore,
  ) {
    makeAutoObservable(this, undefined, { deep: false });
  }

  /** Whether the source is queued, downloading or being stored. */
  isFetching(sourceId: string): boolean {
    return this.fetchesBySourceId.has(sourceId);
  }

  /** The automatic refresh of both lists. */
  refreshStaleSources(): Promise<void> {
    return this.refreshSources(() => this.getAutomaticSources(), isStale);
  }

  /** Refills the lists after Clear cache or a switch-off, without retrying failed sources. */
  refillLists(): Promise<void> {
    return this.refreshSources(
      () => this.getAutomaticSources(),
      ({ id, lastStatus }) => lastStatus === "pending" || this.displacedSourceIds.has(id),
    );
  }

  /** Pull to refresh: ignores REFRESH_INTERVAL_MS and the Wi-Fi-only setting. */
  refreshList(toggle: SourceToggle): Promise<void> {
    return this.refreshSources(() => this.sources.getEnabled(toggle));
  }

  /** Sets a toggle, then evicts and fetches accordingly. Resolves to false when it is refused. */
  async toggleSource(sourceId: string, toggle: SourceToggle, isEnabled: boolean): Promise<boolean> {
    const previousIds = this.sources.enabledIds[toggle];
    const wasListFull = this.deals.getNewestDeals(previousIds).length === POOL_CAPACITY;
    if (!(await this.sources.setToggle(sourceId, toggle, isEnabled))) return false;

    if (wasListFull && !isEnabled) previousIds.forEach((id) => this.displacedSourceIds.add(id));
    await this.fetcher.evictDeals();
    void this.refreshStaleSources();
    return true;
  }

  private getAutomaticSources(): Source[] {
    return this.sources.all.filter(
      ({ inFeatured, inSearch }) => inFeatured || (inSearch && !this.network.isWaitingForWifi),
    );
  }

  /** A queued source is skipped when `getCandidates` no longer returns it. */
  private async refreshSources(
    getCandidates: () => Source[],
    isDue: (source: Source) => boolean = () => true,
  ): Promise<void> {
    const sources = getCandidates().filter(isDue);
    if (this.network.isOffline || sources.length === 0) return;
    this.refreshCount++;
    const orderedSources = sortBy(
      sources,
      (source) => !source.inFeatured,
      (source) => source.lastDurationMs ?? 0,
    );
    await Promise.all(
      orderedSources.map(
        (source) => this.fetchesBySourceId.get(source.id) ?? this.startFetch(source, getCandidates),
      ),
    );
  }

  private startFetch(source: Source, getCandidates: () => Source[]): Promise<void> {
    this.displacedSourceIds.delete(source.id);
    const fetchPromise = this.fetcher
      .fetchSource(source, () => getCandidates().some(({ id }) => id === source.id))
      .finally(action(() => this.fetchesBySourceId.delete(source.id)));
    this.fetchesBySourceId.set(source.id, fetchPromise);
    return fetchPromise;
  }
}
