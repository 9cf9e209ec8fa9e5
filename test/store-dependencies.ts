import type { SourceDefinition } from "@/models/source";
import type { StoreDependencies } from "@/store/app-stores";

import { buildSource, type ItemFields } from "./builders";
import { FakeFeedClient } from "./fakes/fake-feed-client";
import { FakeImageStorage } from "./fakes/fake-image-storage";
import { FakeNetworkMonitor } from "./fakes/fake-network-monitor";
import { FakeProductLookup } from "./fakes/fake-product-lookup";
import { createNodeConnection } from "./node-connection";

/** Feed items by FakeFeedClient key. */
export type ItemsByKey = Record<string, (string | ItemFields)[]>;

/** One simulated device: creating stores from the same object again is an app restart. */
export function createStoreDependencies(
  itemsByKey: ItemsByKey = {},
  sources: SourceDefinition[] = [buildSource("alpha"), buildSource("beta")],
) {
  const connection = createNodeConnection();
  const settingsByKey = new Map<string, string>();
  const dependencies = {
    sources,
    feedClient: new FakeFeedClient(),
    productLookup: new FakeProductLookup(),
    openConnection: async () => connection,
    settingsStorage: {
      getItem: async (key: string) => settingsByKey.get(key) ?? null,
      setItem: async (key: string, value: string) => void settingsByKey.set(key, value),
    },
    networkMonitor: new FakeNetworkMonitor(),
    imageStorage: new FakeImageStorage(),
    systemColorScheme: "light",
  } satisfies StoreDependencies;
  for (const [key, items] of Object.entries(itemsByKey)) {
    dependencies.feedClient.setItems(key, items);
  }
  return { ...dependencies, connection };
}
