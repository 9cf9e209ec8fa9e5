import { makeAutoObservable } from "mobx";

import type { ConnectionType } from "@/models/dependencies";

import type { SettingsStore } from "./settings-store";

export class NetworkStore {
  constructor(
    private readonly settings: SettingsStore,
    private connectionType: ConnectionType,
  ) {
    makeAutoObservable(this, undefined, { deep: false });
  }

  get isOffline(): boolean {
    return this.connectionType === "offline";
  }

  /** Whether automatic pool refresh and image prefetch are held back. */
  get isWaitingForWifi(): boolean {
    return this.settings.wifiOnlyPrefetch && this.connectionType === "cellular";
  }

  setConnectionType(connectionType: ConnectionType): void {
    this.connectionType = connectionType;
  }
}
