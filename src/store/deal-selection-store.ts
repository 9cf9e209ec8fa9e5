import { makeAutoObservable, observable } from "mobx";

import type { DealGroup } from "@/models/deal";

export type DealListKind = "featured" | "search" | "saved";

/** Multi-select. Its action bar replaces the tab bar, so only one list selects at a time. */
export class DealSelectionStore {
  listKind: DealListKind | null = null;
  private readonly groupsById = observable.map<string, DealGroup>(undefined, { deep: false });

  constructor() {
    makeAutoObservable(this, undefined, { deep: false, autoBind: true });
  }

  get groups(): DealGroup[] {
    return [...this.groupsById.values()];
  }

  get dealIds(): string[] {
    return [...this.groupsById.keys()];
  }

  isSelected(group: DealGroup): boolean {
    return this.groupsById.has(group.primary.id);
  }

  /** Starts selecting in `listKind`, or replaces its selection. */
  selectGroups(listKind: DealListKind, groups: DealGroup[]): void {
    this.listKind = listKind;
    this.groupsById.replace(groups.map((group) => [group.primary.id, group]));
  }

  toggleGroup(group: DealGroup): void {
    if (this.isSelected(group)) this.groupsById.delete(group.primary.id);
    else this.groupsById.set(group.primary.id, group);
  }

  endSelection(): void {
    this.listKind = null;
    this.groupsById.clear();
  }
}
