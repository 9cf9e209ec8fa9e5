import PQueue from "p-queue";

import type { AppDatabase } from "@/database/app-database";
import { clearUnsavedImageFileNames, updateImageFileName } from "@/database/deal-state-repository";
import type { Deal } from "@/models/deal";
import type { ImageStorage } from "@/models/dependencies";

import type { DealStateStore } from "./deal-state-store";

const MAX_CONCURRENT_COPIES = 2;

/** Keeps a permanent copy of each saved deal's image. */
export class SavedImageStore {
  private readonly queue = new PQueue({ concurrency: MAX_CONCURRENT_COPIES });
  private readonly queuedDealIds = new Set<string>();

  constructor(
    private readonly database: AppDatabase,
    private readonly imageStorage: ImageStorage,
    private readonly states: DealStateStore,
  ) {}

  /** Returns the URI of the permanent copy when there is one, and otherwise deal.imageUrl. */
  getImageUri(deal: Deal): string | null {
    const fileName = this.getFileName(deal.id);
    return fileName ? this.imageStorage.getSavedImageUri(fileName) : deal.imageUrl;
  }

  /** Never rejects: a failed copy stays missing, and is retried at launch and on reconnecting. */
  async copyMissingImages(deals: Deal[]): Promise<void> {
    const copies = deals.flatMap(({ id, imageUrl }) => {
      if (!imageUrl || this.getFileName(id) || this.queuedDealIds.has(id)) return [];
      this.queuedDealIds.add(id);
      return this.queue
        .add(() => this.copyImage(id, imageUrl))
        .finally(() => this.queuedDealIds.delete(id));
    });
    await Promise.allSettled(copies);
  }

  /** Unsaving keeps the copy for Undo; this deletes the copies of deals that stayed unsaved. */
  async deleteUnsavedImages(): Promise<void> {
    const states = await this.database.runTask(clearUnsavedImageFileNames);
    const fileNames = states.flatMap(({ dealId }) => this.getFileName(dealId) ?? []);
    this.states.applyChanges(states);
    for (const fileName of fileNames) this.imageStorage.deleteSavedImage(fileName);
  }

  private getFileName(dealId: string): string | null {
    return this.states.statesById.get(dealId)?.imageFileName ?? null;
  }

  private async copyImage(dealId: string, imageUrl: string): Promise<void> {
    // Image decoders read the format from the content, so the extension is arbitrary.
    const fileName = `${dealId}.img`;
    await this.imageStorage.saveImage(imageUrl, fileName);
    this.states.applyChanges(
      await this.database.runTask((connection) =>
        updateImageFileName(connection, dealId, fileName),
      ),
    );
  }
}
