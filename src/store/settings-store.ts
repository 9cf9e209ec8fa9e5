import { makeAutoObservable } from "mobx";

import { writeSettings } from "@/database/settings-repository";
import type { KeyValueStorage } from "@/models/dependencies";
import type { DealFilters, Settings, ThemeName } from "@/models/settings";

export class SettingsStore implements Settings {
  constructor(
    private readonly storage: KeyValueStorage,
    private values: Settings,
  ) {
    makeAutoObservable(this, undefined, { deep: false });
  }

  get theme(): ThemeName {
    return this.values.theme;
  }

  get wifiOnlyPrefetch(): boolean {
    return this.values.wifiOnlyPrefetch;
  }

  get lastSearchQuery(): string | null {
    return this.values.lastSearchQuery;
  }

  get filters(): DealFilters {
    return this.values.filters;
  }

  /** Applies `changes` immediately; the promise rejects when they could not be stored. */
  changeSettings(changes: Partial<Settings>): Promise<void> {
    this.values = { ...this.values, ...changes };
    return writeSettings(this.storage, this.values);
  }
}
