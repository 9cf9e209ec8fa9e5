import { reaction } from "mobx";
import PQueue from "p-queue";

import type { Deal } from "@/models/deal";
import type { ImageStorage } from "@/models/dependencies";

const MAX_CONCURRENT_PREFETCHES = 3;

/** Downloads the pool's images into the cache, for offline reading. */
export class ImagePrefetcher {
  private readonly queue = new PQueue({ concurrency: MAX_CONCURRENT_PREFETCHES });
  private readonly cachedUrls = new Set<string>();

  constructor(private readonly imageStorage: ImageStorage) {}

  /** Prefetches the images of `getDeals()` in order, whenever it changes. Returns a disposer. */
  observeDeals(getDeals: () => Deal[]): () => void {
    const disposeReaction = reaction(getDeals, (deals) => this.replaceQueue(deals), {
      fireImmediately: true,
    });
    return () => {
      disposeReaction();
      this.queue.clear();
    };
  }

  clearCache(): Promise<void> {
    this.cachedUrls.clear();
    return this.imageStorage.clearCache();
  }

  private replaceQueue(deals: Deal[]): void {
    this.queue.clear();
    for (const url of new Set(deals.flatMap(({ imageUrl }) => imageUrl ?? []))) {
      if (this.cachedUrls.has(url)) continue;
      void this.queue.add(async () => {
        if (await this.imageStorage.prefetchImage(url)) this.cachedUrls.add(url);
      });
    }
  }
}
