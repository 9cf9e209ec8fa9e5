import { makeAutoObservable } from "mobx";

import type { ConnectionType, NetworkMonitor } from "@/models/dependencies";

import type { SettingsStore } from "./settings-store";

export class NetworkStore {
  constructor(
    private readonly monitor: NetworkMonitor,
    private readonly settings: SettingsStore,
    public connectionType: ConnectionType,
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

  /** Follows the monitor until the returned function is called. */
  observeConnection(): () => void {
    return this.monitor.subscribe((connectionType) => this.setConnectionType(connectionType));
  }

  /** Reads the current state, in case a change was not reported while the app was suspended. */
  async checkConnection(): Promise<void> {
    this.setConnectionType(await this.monitor.getConnectionType());
  }

  setConnectionType(connectionType: ConnectionType): void {
    this.connectionType = connectionType;
  }
}
