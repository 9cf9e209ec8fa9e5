import type { SourceDefinition } from "@/models/source";
import type { StoreDependencies } from "@/store/app-stores";

import { buildSource } from "./builders";
import { FakeFeedClient } from "./fakes/fake-feed-client";
import { FakeImageStorage } from "./fakes/fake-image-storage";
import { FakeNetworkMonitor } from "./fakes/fake-network-monitor";
import { createNodeConnection } from "./node-connection";

/** One simulated device: creating stores from the same object again is an app restart. */
export function createStoreDependencies(
  sources: SourceDefinition[] = [buildSource("alpha"), buildSource("beta")],
) {
  const connection = createNodeConnection();
  const settingsByKey = new Map<string, string>();
  const dependencies = {
    sources,
    feedClient: new FakeFeedClient(),
    openConnection: async () => connection,
    settingsStorage: {
      getItem: async (key: string) => settingsByKey.get(key) ?? null,
      setItem: async (key: string, value: string) => void settingsByKey.set(key, value),
    },
    networkMonitor: new FakeNetworkMonitor(),
    imageStorage: new FakeImageStorage(),
    systemColorScheme: "light",
  } satisfies StoreDependencies;
  return { ...dependencies, connection };
}
