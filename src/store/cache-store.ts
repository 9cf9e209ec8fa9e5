import { makeAutoObservable, runInAction } from "mobx";

import type { AppDatabase } from "@/database/app-database";
import { deleteUnsavedDeals, measureUnsavedBytes } from "@/database/deal-repository";
import { updateSourceStatus } from "@/database/source-repository";
import type { ImageStorage } from "@/models/dependencies";

import type { DealStateStore } from "./deal-state-store";
import type { DealStore } from "./deal-store";
import type { ImagePrefetcher } from "./image-prefetcher";
import type { SavedImageStore } from "./saved-image-store";
import { NEVER_FETCHED, type SourceStore } from "./source-store";

interface CacheContext {
  database: AppDatabase;
  imageStorage: ImageStorage;
  sources: SourceStore;
  deals: DealStore;
  states: DealStateStore;
  savedImages: SavedImageStore;
  imagePrefetcher: ImagePrefetcher;
}

/** The cache is the unsaved deals, with their previews and images. */
export class CacheStore {
  /** Number of times the cache was cleared since launch. */
  clearCount = 0;

  constructor(private readonly context: CacheContext) {
    makeAutoObservable(this, undefined, { deep: false });
  }

  get dealCount(): number {
    return this.context.deals.dealsById.size - this.context.states.savedDealIds.length;
  }

  async measureSizeBytes(): Promise<number> {
    const { database, imageStorage } = this.context;
    return (await database.runTask(measureUnsavedBytes)) + imageStorage.getCacheSizeBytes();
  }

  async clearCache(): Promise<void> {
    const { database, sources, deals, savedImages, imagePrefetcher } = this.context;
    const sourceIds = sources.all.map(({ id }) => id);

    // Without resetting the fetch times, the lists would stay empty for REFRESH_INTERVAL_MS.
    const deletedIds = await database.runTransaction(async (connection) => {
      await updateSourceStatus(connection, sourceIds, NEVER_FETCHED);
      return deleteUnsavedDeals(connection);
    });
    runInAction(() => {
      for (const id of sourceIds) sources.applyChanges(id, NEVER_FETCHED);
      deals.applyChanges([], deletedIds);
      this.clearCount++;
    });

    await savedImages.deleteUnsavedImages();
    await imagePrefetcher.clearCache();
    await database.compactFile();
  }
}
