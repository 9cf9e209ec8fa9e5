import type { ImageStorage } from "@/models/dependencies";

const BYTES_PER_IMAGE = 50_000;

export class FakeImageStorage implements ImageStorage {
  readonly cachedUrls = new Set<string>();
  readonly savedUrlsByFileName = new Map<string, string>();

  async prefetchImage(url: string): Promise<boolean> {
    this.cachedUrls.add(url);
    return true;
  }

  getCacheSizeBytes(): number {
    return this.cachedUrls.size * BYTES_PER_IMAGE;
  }

  async clearCache(): Promise<void> {
    this.cachedUrls.clear();
  }

  async saveImage(url: string, fileName: string): Promise<void> {
    this.savedUrlsByFileName.set(fileName, url);
  }

  getSavedImageUri(fileName: string): string {
    return `file:///documents/${fileName}`;
  }

  deleteSavedImage(fileName: string): void {
    this.savedUrlsByFileName.delete(fileName);
  }
}
