import { computed, makeObservable, runInAction } from "mobx";

import type { AppDatabase } from "@/database/app-database";
import { insertMissingDeals } from "@/database/deal-repository";
import { markDealsSaved, markDealsUnsaved } from "@/database/deal-state-repository";
import type { Deal, DealGroup } from "@/models/deal";

import type { DealStateStore } from "./deal-state-store";
import type { DealStore } from "./deal-store";
import type { SavedImageStore } from "./saved-image-store";

interface SavedRecord {
  deal: Deal;
  savedAt: number;
}

export class SavedDealStore {
  constructor(
    private readonly database: AppDatabase,
    private readonly deals: DealStore,
    private readonly states: DealStateStore,
    private readonly savedImages: SavedImageStore,
  ) {
    makeObservable(this, { all: computed });
  }

  /** Most recently saved first. */
  get all(): Deal[] {
    const { dealsById } = this.deals;
    return this.states.savedDealIds.flatMap((id) => dealsById.get(id) ?? []);
  }

  /** Saves the primary deal of each group that is not saved yet, and resolves to their number. */
  saveGroups(groups: DealGroup[]): Promise<number> {
    const now = Date.now();
    const unsavedGroups = groups.filter((group) => this.states.getDisplayState(group) !== "saved");
    // Distinct times keep the order of `groups` in the Saved list.
    return this.saveRecords(
      unsavedGroups.map(({ primary }, index) => ({ deal: primary, savedAt: now - index })),
    );
  }

  /** Also stores the deals that are not in the database: remote results and evicted deals. */
  async saveRecords(records: SavedRecord[]): Promise<number> {
    const deals = records.map(({ deal }) => deal);
    const savedAtByDealId = Object.fromEntries(
      records.map(({ deal, savedAt }) => [deal.id, savedAt]),
    );
    const { insertedDeals, changedStates } = await this.database.runTransaction(
      async (connection) => ({
        insertedDeals: await insertMissingDeals(connection, deals),
        changedStates: await markDealsSaved(connection, savedAtByDealId),
      }),
    );
    runInAction(() => {
      this.deals.applyChanges(insertedDeals, []);
      this.states.applyChanges(changedStates);
    });
    void this.savedImages.copyMissingImages(deals);
    return changedStates.length;
  }

  /** Unsaves every member of `groups`. Passing the result to saveRecords undoes it. */
  async unsaveGroups(groups: DealGroup[]): Promise<SavedRecord[]> {
    // Previews are loaded because a refresh can evict the deals before the undo.
    const deals = await this.deals.loadPreviews(groups.flatMap(({ members }) => members));
    const records = deals.flatMap((deal) => {
      const savedAt = this.states.statesById.get(deal.id)?.savedAt;
      return savedAt ? { deal, savedAt } : [];
    });
    const dealIds = records.map(({ deal }) => deal.id);
    this.states.applyChanges(
      await this.database.runTask((connection) => markDealsUnsaved(connection, dealIds)),
    );
    return records;
  }
}
