import { makeAutoObservable, reaction } from "mobx";

import { countActiveFilters, filterDeals } from "@/domain/deal/filter-deals";
import type { Deal } from "@/models/deal";
import type { DealFilters } from "@/models/settings";

import type { DealStateStore } from "./deal-state-store";
import type { DealStore } from "./deal-store";
import type { RefreshStore } from "./refresh-store";
import type { SettingsStore } from "./settings-store";

/** The Featured filters. */
export class DealFilterStore {
  /** A snapshot, so that a deal that was just read stays listed until the next refresh. */
  private readDealIds: ReadonlySet<string> = new Set();

  constructor(
    private readonly settings: SettingsStore,
    private readonly deals: DealStore,
    private readonly states: DealStateStore,
    refresh: RefreshStore,
  ) {
    makeAutoObservable(this, undefined, { deep: false });
    reaction(
      () => (this.values.unreadOnly ? refresh.refreshCount : null),
      () => this.captureReadDealIds(),
      { fireImmediately: this.values.unreadOnly },
    );
  }

  get values(): DealFilters {
    return this.settings.filters;
  }

  get activeCount(): number {
    return countActiveFilters(this.values);
  }

  changeFilters(changes: Partial<DealFilters>): Promise<void> {
    return this.settings.changeSettings({ filters: { ...this.values, ...changes } });
  }

  applyFilters(deals: Deal[]): Deal[] {
    const { membersByDealId } = this.deals;
    const { readDealIds } = this;
    return filterDeals(deals, this.values, (deal) =>
      (membersByDealId.get(deal.id) ?? []).some(({ id }) => readDealIds.has(id)),
    );
  }

  private captureReadDealIds(): void {
    const readStates = [...this.states.statesById.values()].filter(({ read }) => read);
    this.readDealIds = new Set(readStates.map(({ dealId }) => dealId));
  }
}
