import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from "expo-network";
import debounce from "lodash/debounce";

import type { ConnectionType, NetworkMonitor } from "@/models/dependencies";

/** Android reports no connection briefly during a handover between Wi-Fi and cellular. */
const OFFLINE_DELAY_MS = 1000;

function classifyState({ isConnected, type }: NetworkState): ConnectionType {
  if (isConnected === false) return "offline";
  return type === NetworkStateType.CELLULAR ? "cellular" : "unmetered";
}

export const deviceNetworkMonitor: NetworkMonitor = {
  // An unknown state counts as connected, so that requests report the real error.
  getConnectionType: () => getNetworkStateAsync().then(classifyState, () => "unmetered"),

  subscribe(listener) {
    const reportOffline = debounce(() => listener("offline"), OFFLINE_DELAY_MS);
    const subscription = addNetworkStateListener((state) => {
      const connectionType = classifyState(state);
      if (connectionType === "offline") return reportOffline();
      reportOffline.cancel();
      listener(connectionType);
    });
    return () => {
      reportOffline.cancel();
      subscription.remove();
    };
  },
};
