import type { ConnectionType, NetworkMonitor } from "@/models/dependencies";

export class FakeNetworkMonitor implements NetworkMonitor {
  private connectionType: ConnectionType = "unmetered";
  private readonly listeners = new Set<(connectionType: ConnectionType) => void>();

  setConnectionType(connectionType: ConnectionType): void {
    this.connectionType = connectionType;
    this.listeners.forEach((listener) => listener(connectionType));
  }

  async getConnectionType(): Promise<ConnectionType> {
    return this.connectionType;
  }

  subscribe(listener: (connectionType: ConnectionType) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
