import sortBy from "lodash/sortBy";
import { action, makeAutoObservable, observable } from "mobx";

import type { Source, SourceToggle } from "@/models/source";

import type { NetworkStore } from "./network-store";
import type { SourceFetcher } from "./source-fetcher";
import type { SourceStore } from "./source-store";

const REFRESH_INTERVAL_MS = 15 * 60 * 1000;

function isStale({ lastAttemptedAt }: Source): boolean {
  // The absolute value covers a device clock that was set back.
  return lastAttemptedAt === null || Math.abs(Date.now() - lastAttemptedAt) > REFRESH_INTERVAL_MS;
}

/** Decides which sources are fetched, and in which order. */
export class RefreshStore {
  /** Number of refreshes that have started. */
  refreshCount = 0;
  private readonly fetchesBySourceId = observable.map<string, Promise<void>>();

  constructor(
    private readonly fetcher: SourceFetcher,
    private readonly sources: SourceStore,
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
    return this.refreshSources(this.getAutomaticSources().filter(isStale));
  }

  /** Fetches the sources that Clear cache reset, without retrying any that failed. */
  refreshUnfetchedSources(): Promise<void> {
    return this.refreshSources(
      this.getAutomaticSources().filter(({ lastStatus }) => lastStatus === "pending"),
    );
  }

  /** Pull to refresh: ignores REFRESH_INTERVAL_MS and the Wi-Fi-only setting. */
  refreshList(toggle: SourceToggle): Promise<void> {
    return this.refreshSources(this.sources.getEnabled(toggle));
  }

  /** Sets a toggle, then evicts and fetches accordingly. Resolves to false when it is refused. */
  async toggleSource(sourceId: string, toggle: SourceToggle, isEnabled: boolean): Promise<boolean> {
    if (!(await this.sources.setToggle(sourceId, toggle, isEnabled))) return false;
    await this.fetcher.evictDeals();
    void this.refreshStaleSources();
    return true;
  }

  private getAutomaticSources(): Source[] {
    return this.sources.all.filter(
      ({ inFeatured, inSearch }) => inFeatured || (inSearch && !this.network.isWaitingForWifi),
    );
  }

  private async refreshSources(sources: Source[]): Promise<void> {
    if (this.network.isOffline || sources.length === 0) return;
    this.refreshCount++;
    const orderedSources = sortBy(
      sources,
      (source) => !source.inFeatured,
      (source) => source.lastDurationMs ?? 0,
    );
    await Promise.all(
      orderedSources.map(
        (source) => this.fetchesBySourceId.get(source.id) ?? this.startFetch(source),
      ),
    );
  }

  private startFetch(source: Source): Promise<void> {
    const fetch = this.fetcher
      .fetchSource(source)
      .finally(action(() => this.fetchesBySourceId.delete(source.id)));
    this.fetchesBySourceId.set(source.id, fetch);
    return fetch;
  }
}
