import { makeAutoObservable, observable } from "mobx";

import type { AppDatabase } from "@/database/app-database";
import { markDealsRead } from "@/database/deal-state-repository";
import type { DealGroup, DealState, DisplayState } from "@/models/deal";

function compareLatestSavedFirst(left: DealState, right: DealState): number {
  return (right.savedAt ?? 0) - (left.savedAt ?? 0);
}

/** Mirrors the dealStates table. */
export class DealStateStore {
  /** Tracked per key, so that a change re-renders only the rows of that deal. */
  readonly statesById = observable.map<string, DealState>(undefined, { deep: false });
  /** Replaced only when a deal is saved or unsaved. */
  private savedStates: DealState[] = [];

  constructor(
    private readonly database: AppDatabase,
    states: DealState[],
  ) {
    makeAutoObservable(this, { statesById: false }, { deep: false });
    this.applyChanges(states);
  }

  /** Most recently saved first. */
  get savedDealIds(): string[] {
    return this.savedStates.map(({ dealId }) => dealId);
  }

  getDisplayState({ members }: DealGroup): DisplayState {
    const states = members.map(({ id }) => this.statesById.get(id));
    if (states.some((state) => state?.saved)) return "saved";
    return states.some((state) => state?.read) ? "read" : "unread";
  }

  /** Marks every member of `groups` read. `openedAt` is null when they were not opened. */
  async markRead(
    groups: Pick<DealGroup, "members">[],
    openedAt: number | null = null,
  ): Promise<void> {
    const dealIds = groups.flatMap(({ members }) => members.map(({ id }) => id));
    this.applyChanges(
      await this.database.runTask((connection) => markDealsRead(connection, dealIds, openedAt)),
    );
  }

  /** Mirrors a committed write. */
  applyChanges(states: DealState[]): void {
    const toggledStates = states.filter(
      ({ dealId, saved }) => saved !== (this.statesById.get(dealId)?.saved ?? false),
    );
    for (const state of states) this.statesById.set(state.dealId, state);
    if (toggledStates.length === 0) return;

    const toggledIds = new Set(toggledStates.map(({ dealId }) => dealId));
    this.savedStates = [
      ...toggledStates.filter(({ saved }) => saved),
      ...this.savedStates.filter(({ dealId }) => !toggledIds.has(dealId)),
    ].sort(compareLatestSavedFirst);
  }
}
