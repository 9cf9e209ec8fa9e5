import sortBy from "lodash/sortBy";
import { comparer, computed, makeAutoObservable } from "mobx";

import type { AppDatabase } from "@/database/app-database";
import {
  updateSourceOrder,
  updateSourceStatus,
  updateSourceToggle,
} from "@/database/source-repository";
import type { Source, SourceFetchStatus, SourceToggle } from "@/models/source";

/** Keeps lastDurationMs, which orders the next refresh. */
export const NEVER_FETCHED: Partial<SourceFetchStatus> = {
  lastStatus: "pending",
  lastErrorReason: null,
  lastFetchedAt: null,
  lastAttemptedAt: null,
};

export class SourceStore {
  constructor(
    private readonly database: AppDatabase,
    private records: Source[],
  ) {
    makeAutoObservable(
      this,
      // Compared by value, so that a status change does not recompute the deal lists.
      { sortOrdersById: computed({ equals: comparer.structural }), enabledIds: computed.struct },
      { deep: false },
    );
  }

  /** In the user's order. */
  get all(): Source[] {
    return sortBy(this.records, (source) => source.sortOrder);
  }

  get sortOrdersById(): ReadonlyMap<string, number> {
    return new Map(this.records.map(({ id, sortOrder }) => [id, sortOrder]));
  }

  get enabledIds(): Record<SourceToggle, string[]> {
    const getIds = (toggle: SourceToggle): string[] => this.getEnabled(toggle).map(({ id }) => id);
    return { inFeatured: getIds("inFeatured"), inSearch: getIds("inSearch") };
  }

  getEnabled(toggle: SourceToggle): Source[] {
    return this.all.filter((source) => source[toggle]);
  }

  isInUse(sourceId: string): boolean {
    return Object.values(this.enabledIds).some((ids) => ids.includes(sourceId));
  }

  /** Resolves to false, changing nothing, when it would switch off the last source of `toggle`. */
  async setToggle(sourceId: string, toggle: SourceToggle, isEnabled: boolean): Promise<boolean> {
    if (!isEnabled && this.enabledIds[toggle].every((id) => id === sourceId)) return false;

    // Applied before the write, so that two quick taps cannot both pass the check above.
    this.applyChanges(sourceId, { [toggle]: isEnabled });
    const isUnused = !this.isInUse(sourceId);
    try {
      await this.database.runTransaction(async (connection) => {
        await updateSourceToggle(connection, sourceId, toggle, isEnabled);
        if (isUnused) await updateSourceStatus(connection, [sourceId], NEVER_FETCHED);
      });
    } catch (error) {
      this.applyChanges(sourceId, { [toggle]: !isEnabled });
      throw error;
    }
    if (isUnused) this.applyChanges(sourceId, NEVER_FETCHED);
    return true;
  }

  async moveSource(sourceId: string, toIndex: number): Promise<void> {
    const previousIds = this.all.map(({ id }) => id);
    const orderedIds = previousIds.filter((id) => id !== sourceId);
    orderedIds.splice(Math.max(toIndex, 0), 0, sourceId);

    this.applyOrder(orderedIds);
    try {
      await this.database.runTask((connection) => updateSourceOrder(connection, orderedIds));
    } catch (error) {
      this.applyOrder(previousIds);
      throw error;
    }
  }

  /** Changes the record in memory only. */
  applyChanges(sourceId: string, changes: Partial<Source>): void {
    this.records = this.records.map((source) =>
      source.id === sourceId ? { ...source, ...changes } : source,
    );
  }

  private applyOrder(orderedIds: string[]): void {
    orderedIds.forEach((id, sortOrder) => this.applyChanges(id, { sortOrder }));
  }
}
