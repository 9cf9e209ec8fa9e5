import groupBy from "lodash/groupBy";
import { makeAutoObservable, reaction } from "mobx";

import { compareNewestFirst } from "@/domain/deal/group-duplicates";
import { holdGroupOrder, selectGroups, type HeldGroups } from "@/domain/deal/select-groups";
import type { Deal, DealGroup } from "@/models/deal";
import type { FetchErrorReason } from "@/models/fetch-error";
import type { Source, SourceToggle } from "@/models/source";

import type { CacheStore } from "./cache-store";
import type { DealFilterStore } from "./deal-filter-store";
import type { DealSearchStore } from "./deal-search-store";
import type { DealListKind } from "./deal-selection-store";
import type { DealStore } from "./deal-store";
import type { NetworkStore } from "./network-store";
import type { RefreshStore } from "./refresh-store";
import type { SourceStore } from "./source-store";

interface DealListConfig {
  kind: DealListKind;
  /** Selects the list's sources. Null for a list that is not fetched. */
  toggle: SourceToggle | null;
  /** Returns the deals to list while not searching, in order. */
  getDeals(): Deal[];
  filters?: DealFilterStore;
  search: DealSearchStore;
}

/** The status and row count of one source in the current refresh or search. */
export interface SourceProgress {
  source: Source;
  isPending: boolean;
  errorReason: FetchErrorReason | null;
  groupCount: number;
}

interface DealListContext {
  sources: SourceStore;
  deals: DealStore;
  refresh: RefreshStore;
  network: NetworkStore;
  cache: CacheStore;
}

/** The rows and source chips of one tab, while browsing or searching. */
export class DealListStore {
  readonly kind: DealListKind;
  readonly toggle: SourceToggle | null;
  readonly search: DealSearchStore;
  /** The source whose chip is selected. */
  selectedSourceId: string | null = null;
  /** The group last opened from this list. It stays available after eviction or a new search. */
  openedGroup: DealGroup | null = null;
  private heldGroups: DealGroup[] | null = null;

  constructor(
    private readonly context: DealListContext,
    private readonly config: DealListConfig,
  ) {
    this.kind = config.kind;
    this.toggle = config.toggle;
    this.search = config.search;
    makeAutoObservable(this, undefined, { deep: false });
    reaction(
      () => this.scopeKey,
      () => this.selectSource(null),
    );
    reaction(
      () => this.criteriaKey,
      () => this.releaseOrder(),
    );
  }

  /** Changes when the user asks for different rows, as opposed to new rows arriving. */
  get criteriaKey(): string {
    const { scopeKey, selectedSourceId, config, context } = this;
    return JSON.stringify([
      scopeKey,
      selectedSourceId,
      config.filters?.values,
      context.cache.clearCount,
    ]);
  }

  /** Changes when the query or the list's sources change. */
  private get scopeKey(): string {
    const sourceIds = this.toggle && this.context.sources.enabledIds[this.toggle];
    return JSON.stringify([this.search.session?.query, sourceIds]);
  }

  get sources(): Source[] {
    return this.toggle ? this.context.sources.getEnabled(this.toggle) : [];
  }

  /** The groups of all sources. */
  get allGroups(): DealGroup[] {
    return this.groupDeals(this.deals);
  }

  /** The groups of the selected source, or of all. */
  get groups(): DealGroup[] {
    const { selectedSourceId } = this;
    if (selectedSourceId === null) return this.allGroups;
    return this.groupDeals(this.dealsBySourceId[selectedSourceId] ?? []);
  }

  /** What is displayed: `groups`, less the arrivals since holdOrder. */
  get rows(): HeldGroups {
    const { heldGroups, groups } = this;
    const isCurrent = heldGroups === null || heldGroups === groups;
    return isCurrent ? { groups, pendingGroupCount: 0 } : holdGroupOrder(heldGroups, groups);
  }

  get isEmpty(): boolean {
    return this.groups.length === 0;
  }

  get isWaitingForWifi(): boolean {
    const isIdlePool =
      this.toggle === "inSearch" && !this.search.session && this.pendingSourceCount === 0;
    return isIdlePool && this.context.network.isWaitingForWifi;
  }

  /** While searching, only the sources that have results, are pending or have failed. */
  get sourceProgress(): SourceProgress[] {
    const { session, scope } = this.search;
    if (!session) {
      return this.sources.map((source) => ({
        source,
        isPending: this.context.refresh.isFetching(source.id),
        errorReason: source.lastErrorReason,
        groupCount: this.groupCountsBySourceId.get(source.id) ?? 0,
      }));
    }
    return scope
      .getSources()
      .map((source) => ({
        source,
        isPending: session.pendingSourceIds.has(source.id),
        errorReason: session.errorReasonsBySourceId.get(source.id) ?? null,
        groupCount: this.groupCountsBySourceId.get(source.id) ?? 0,
      }))
      .filter(({ isPending, errorReason, groupCount }) => isPending || errorReason || groupCount);
  }

  get pendingSourceCount(): number {
    return this.sourceProgress.filter(({ isPending }) => isPending).length;
  }

  get failedSourceCount(): number {
    return this.sourceProgress.filter(({ isPending, errorReason }) => errorReason && !isPending)
      .length;
  }

  /** Time of the latest successful fetch of any of the list's sources. */
  get lastFetchedAt(): number | null {
    const times = this.sources.flatMap(({ lastFetchedAt }) => lastFetchedAt ?? []);
    return times.length > 0 ? Math.max(...times) : null;
  }

  private get deals(): Deal[] {
    if (this.search.session) return this.search.session.results;
    const deals = this.config.getDeals();
    return this.config.filters?.applyFilters(deals) ?? deals;
  }

  private get dealsBySourceId(): Record<string, Deal[]> {
    return groupBy(this.deals, (deal) => deal.sourceId);
  }

  private get groupCountsBySourceId(): Map<string, number> {
    const entries = Object.entries(this.dealsBySourceId);
    return new Map(entries.map(([sourceId, deals]) => [sourceId, this.groupDeals(deals).length]));
  }

  selectSource(sourceId: string | null): void {
    this.selectedSourceId = sourceId;
  }

  setOpenedGroup(group: DealGroup): void {
    this.openedGroup = group;
  }

  /** Freezes the current rows. A list that is not fetched changes only by the user's own actions. */
  holdOrder(): void {
    if (!this.toggle) return;
    this.heldGroups = this.groups;
    const dealIds = this.heldGroups.map(({ primary }) => primary.id);
    this.context.deals.heldDealIdsByList.set(this.kind, dealIds);
  }

  releaseOrder(): void {
    this.heldGroups = null;
    this.context.deals.heldDealIdsByList.delete(this.kind);
  }

  /** Pull to refresh: repeats the search, or fetches the list's sources. */
  async reloadDeals(): Promise<void> {
    if (this.search.session) await this.search.submitSearch();
    else if (this.toggle) await this.context.refresh.refreshList(this.toggle);
  }

  private groupDeals(deals: Deal[]): DealGroup[] {
    const { membersByDealId } = this.search.session ?? this.context.deals;
    const groups = selectGroups(deals, membersByDealId, this.context.sources.sortOrdersById);
    if (this.search.session || !this.toggle) return groups;
    // A row displays the age of its primary deal, which may not be the group's newest.
    return groups.sort((left, right) => compareNewestFirst(left.primary, right.primary));
  }
}
