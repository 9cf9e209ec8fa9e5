import { AppDatabase } from "@/database/app-database";
import { evictOldestDeals, selectDeals } from "@/database/deal-repository";
import { pruneOrphanedStates, selectDealStates } from "@/database/deal-state-repository";
import { readSettings } from "@/database/settings-repository";
import { syncSources } from "@/database/source-repository";
import type { AppDependencies } from "@/models/dependencies";

import { CacheStore } from "./cache-store";
import { ClockStore } from "./clock-store";
import { createDealLists, type DealLists } from "./create-deal-lists";
import { DealFilterStore } from "./deal-filter-store";
import { DealSelectionStore } from "./deal-selection-store";
import { DealStateStore } from "./deal-state-store";
import { DealStore } from "./deal-store";
import { ImagePrefetcher } from "./image-prefetcher";
import { NetworkStore } from "./network-store";
import { RefreshStore } from "./refresh-store";
import { RequestQueue } from "./request-queue";
import { SavedDealStore } from "./saved-deal-store";
import { SavedImageStore } from "./saved-image-store";
import { ScanStore } from "./scan-store";
import { SettingsStore } from "./settings-store";
import { SourceFetcher } from "./source-fetcher";
import { SourceStore } from "./source-store";

export type StoreDependencies = Pick<
  AppDependencies,
  | "sources"
  | "feedClient"
  | "productLookup"
  | "openConnection"
  | "settingsStorage"
  | "networkMonitor"
  | "imageStorage"
  | "systemColorScheme"
>;

export interface AppStores {
  settings: SettingsStore;
  network: NetworkStore;
  clock: ClockStore;
  sources: SourceStore;
  deals: DealStore;
  states: DealStateStore;
  selection: DealSelectionStore;
  savedImages: SavedImageStore;
  savedDeals: SavedDealStore;
  imagePrefetcher: ImagePrefetcher;
  refresh: RefreshStore;
  filters: DealFilterStore;
  scan: ScanStore;
  cache: CacheStore;
  lists: DealLists;
}

export async function loadSettingsStore({
  settingsStorage,
  systemColorScheme,
}: StoreDependencies): Promise<SettingsStore> {
  return new SettingsStore(settingsStorage, await readSettings(settingsStorage, systemColorScheme));
}

/** Opens storage and builds the stores from it. Makes no network request. */
export async function createAppStores(
  dependencies: StoreDependencies,
  loadedSettings?: SettingsStore,
): Promise<AppStores> {
  const { feedClient, imageStorage, networkMonitor } = dependencies;
  const [database, settings, connectionType] = await Promise.all([
    dependencies.openConnection().then(AppDatabase.open),
    loadedSettings ?? loadSettingsStore(dependencies),
    networkMonitor.getConnectionType(),
  ]);
  const records = await database.runTransaction(async (connection) => {
    const sources = await syncSources(connection, dependencies.sources);
    await evictOldestDeals(connection, []);
    await pruneOrphanedStates(connection, Date.now());
    return {
      sources,
      deals: await selectDeals(connection),
      states: await selectDealStates(connection),
    };
  });

  const services = { database, feedClient, imageStorage, requestQueue: new RequestQueue() };
  const network = new NetworkStore(networkMonitor, settings, connectionType);
  const sources = new SourceStore(database, records.sources);
  const deals = new DealStore(database, records.deals);
  const states = new DealStateStore(database, records.states);
  const selection = new DealSelectionStore();
  const savedImages = new SavedImageStore(database, imageStorage, states);
  const fetcher = new SourceFetcher({ ...services, network, sources, deals, selection });
  const refresh = new RefreshStore(fetcher, sources, deals, network);

  const stores = {
    settings,
    network,
    clock: new ClockStore(),
    sources,
    deals,
    states,
    selection,
    savedImages,
    savedDeals: new SavedDealStore(database, deals, states, savedImages),
    imagePrefetcher: new ImagePrefetcher(imageStorage),
    refresh,
    filters: new DealFilterStore(settings, deals, states, refresh),
    scan: new ScanStore(dependencies.productLookup, network),
  };
  const cache = new CacheStore({ ...services, ...stores });
  return { ...stores, cache, lists: createDealLists({ ...services, ...stores, cache }) };
}
