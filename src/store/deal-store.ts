import countBy from "lodash/countBy";
import { computed, makeAutoObservable } from "mobx";

import type { AppDatabase } from "@/database/app-database";
import { selectPreviews } from "@/database/deal-repository";
import {
  compareNewestFirst,
  groupDuplicates,
  type MembersByDealId,
} from "@/domain/deal/group-duplicates";
import { POOL_CAPACITY, type Deal, type DealGroup } from "@/models/deal";
import type { Source } from "@/models/source";

/** Mirrors the list columns of the deals table. */
export class DealStore {
  dealsById: ReadonlyMap<string, Deal>;
  /** The rows that each list is holding on screen. Eviction skips them, so they can be saved whole. */
  readonly heldDealIdsByList = new Map<string, string[]>();

  constructor(
    private readonly database: AppDatabase,
    deals: Deal[],
  ) {
    this.dealsById = new Map(deals.map((deal) => [deal.id, deal]));
    const cached = computed({ keepAlive: true });
    makeAutoObservable(this, { all: cached, membersByDealId: cached }, { deep: false });
  }

  /** Newest first. */
  get all(): Deal[] {
    return [...this.dealsById.values()].sort(compareNewestFirst);
  }

  get membersByDealId(): MembersByDealId {
    return groupDuplicates(this.all);
  }

  get dealCountsBySourceId(): Record<string, number> {
    return countBy(this.all, (deal) => deal.sourceId);
  }

  getNewestDeals(sourceIds: string[]): Deal[] {
    const includedIds = new Set(sourceIds);
    return this.all.filter((deal) => includedIds.has(deal.sourceId)).slice(0, POOL_CAPACITY);
  }

  /** Returns the number of deals that the latest fetch of `source` added. */
  countNewDeals({ id, lastFetchedAt }: Source): number {
    return this.all.filter((deal) => deal.sourceId === id && deal.fetchedAt === lastFetchedAt)
      .length;
  }

  findGroup(dealId: string): DealGroup | undefined {
    const primary = this.dealsById.get(dealId);
    const members = this.membersByDealId.get(dealId);
    return primary && members && { primary, members };
  }

  /** Returns `deals` with their stored previewHtml. */
  async loadPreviews(deals: Deal[]): Promise<Deal[]> {
    const dealIds = deals.map(({ id }) => id);
    const previews = await this.database.runTask((connection) =>
      selectPreviews(connection, dealIds),
    );
    return deals.map((deal) => ({
      ...deal,
      previewHtml: previews.get(deal.id) ?? deal.previewHtml,
    }));
  }

  /** Mirrors a committed write. */
  applyChanges(writtenDeals: Deal[], deletedIds: string[]): void {
    if (writtenDeals.length === 0 && deletedIds.length === 0) return;
    const dealsById = new Map(this.dealsById);
    for (const deal of writtenDeals) dealsById.set(deal.id, deal);
    for (const id of deletedIds) dealsById.delete(id);
    this.dealsById = dealsById;
  }
}
