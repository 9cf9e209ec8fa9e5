import uniqBy from "lodash/uniqBy";
import { makeAutoObservable, observable, reaction, runInAction } from "mobx";

import type { AppDatabase } from "@/database/app-database";
import { selectSearchEntries } from "@/database/deal-repository";
import {
  compareNewestFirst,
  groupDuplicates,
  type MembersByDealId,
} from "@/domain/deal/group-duplicates";
import { parseDeals } from "@/domain/deal/parse-deals";
import { parseSearchTerms } from "@/domain/search/search-query";
import { createSearchText, rankMatch } from "@/domain/search/search-text";
import type { Deal } from "@/models/deal";
import type { FeedClient } from "@/models/dependencies";
import { getErrorReason, type FetchErrorReason } from "@/models/fetch-error";
import type { Source } from "@/models/source";

import type { DealStore } from "./deal-store";
import type { NetworkStore } from "./network-store";
import type { RequestQueue } from "./request-queue";

const MAX_REMOTE_RESULT_AGE_MS = 30 * 24 * 60 * 60 * 1000;

export interface SearchContext {
  database: AppDatabase;
  feedClient: FeedClient;
  requestQueue: RequestQueue;
  network: NetworkStore;
  deals: DealStore;
}

/** What one search bar covers. */
export interface SearchScope {
  getDeals(): Deal[];
  /** Those that have a searchUrl are also queried. */
  getSources(): Source[];
}

interface RankedDeal {
  deal: Deal;
  rank: number;
}

/** The results of one query. A newer query gets a new session, so a late answer cannot reach it. */
export class SearchSession {
  readonly terms: string[];
  readonly pendingSourceIds = observable.set<string>();
  readonly errorReasonsBySourceId = observable.map<string, FetchErrorReason>();
  hasCacheError = false;
  private ranksByDealId: ReadonlyMap<string, number | null> = new Map();
  private remoteMatches: RankedDeal[] = [];
  private readonly controller = new AbortController();

  constructor(
    private readonly context: SearchContext,
    private readonly scope: SearchScope,
    readonly query: string,
    /** Whether `query` is the start of a longer query that found nothing. */
    readonly isShortened: boolean,
  ) {
    this.terms = parseSearchTerms(query);
    makeAutoObservable(this, undefined, { deep: false });
  }

  /** Best match first, then newest first. */
  get results(): Deal[] {
    const { ranksByDealId } = this;
    const cachedMatches: RankedDeal[] = [];
    for (const deal of this.scope.getDeals()) {
      const rank = ranksByDealId.get(deal.id) ?? null;
      if (rank !== null) cachedMatches.push({ deal, rank });
    }
    const sourceIds = new Set(this.scope.getSources().map(({ id }) => id));
    const remoteMatches = this.remoteMatches.filter(({ deal }) => sourceIds.has(deal.sourceId));
    return uniqBy([...cachedMatches, ...remoteMatches], ({ deal }) => deal.id)
      .sort((left, right) => left.rank - right.rank || compareNewestFirst(left.deal, right.deal))
      .map(({ deal }) => deal);
  }

  /** The stored groups, extended with the remote results. */
  get membersByDealId(): MembersByDealId {
    const { membersByDealId } = this.context.deals;
    if (this.remoteMatches.length === 0) return membersByDealId;
    const members = this.results.flatMap((deal) => membersByDealId.get(deal.id) ?? deal);
    return groupDuplicates([...new Set(members)]);
  }

  /** Resolves once the cached matches are known, and keeps them current until cancelSearch. */
  searchCache(): Promise<void> {
    const getDealsById = (): unknown => this.context.deals.dealsById;
    reaction(getDealsById, () => void this.queryIndex(), { signal: this.controller.signal });
    return this.queryIndex();
  }

  /** Resolves when every source has answered or failed. */
  async searchSources(): Promise<void> {
    if (this.context.network.isOffline || this.terms.length === 0) return;
    const sources = this.scope.getSources().filter(({ searchUrl }) => searchUrl);
    await Promise.all(sources.map((source) => this.searchSource(source)));
  }

  cancelSearch(): void {
    this.controller.abort();
  }

  isCancelled(): boolean {
    return this.controller.signal.aborted;
  }

  private async queryIndex(): Promise<void> {
    const { terms } = this;
    if (terms.length === 0) return;
    try {
      const entries = await this.context.database.runTask((connection) =>
        selectSearchEntries(connection, terms),
      );
      const ranks = entries.map(
        ({ id, searchText }) => [id, rankMatch(searchText, terms)] as const,
      );
      runInAction(() => (this.ranksByDealId = new Map(ranks)));
    } catch {
      runInAction(() => (this.hasCacheError = true));
    }
  }

  private async searchSource(source: Source): Promise<void> {
    const { feedClient, requestQueue } = this.context;
    const options = { query: this.query, signal: this.controller.signal };
    this.pendingSourceIds.add(source.id);
    try {
      const body = await requestQueue.addRequest("typedSearch", async () =>
        this.isCancelled() ? null : feedClient.fetchFeed(source, options),
      );
      if (body !== null) this.finishSource(source, await parseDeals(body, source, Date.now()));
    } catch (error) {
      this.finishSource(source, [], getErrorReason(error));
    }
  }

  private finishSource(source: Source, deals: Deal[], errorReason?: FetchErrorReason): void {
    if (this.isCancelled()) return;
    this.pendingSourceIds.delete(source.id);
    if (errorReason) this.errorReasonsBySourceId.set(source.id, errorReason);

    const matches = deals.flatMap((deal) => {
      const rank = rankMatch(createSearchText(deal), this.terms);
      const isRecent = deal.fetchedAt - deal.publishedAt <= MAX_REMOTE_RESULT_AGE_MS;
      return rank !== null && isRecent ? { deal, rank } : [];
    });
    this.remoteMatches = [...this.remoteMatches, ...matches];
  }
}
