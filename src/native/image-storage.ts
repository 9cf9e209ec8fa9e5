import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";

import type { ImageStorage } from "@/models/dependencies";

const SAVED_IMAGE_DIRECTORY = "saved-images";

// The document directory's path changes when iOS updates the app, so it is resolved on each use.
function getSavedFile(fileName: string): File {
  return new File(Paths.document, SAVED_IMAGE_DIRECTORY, fileName);
}

/** On Android, prefetch decodes an image at full size even when it is already cached. */
async function ensureCached(url: string): Promise<boolean> {
  return (await Image.getCachePathAsync(url)) !== null || Image.prefetch(url, "disk");
}

export const deviceImageStorage: ImageStorage = {
  prefetchImage: (url) => ensureCached(url).catch(() => false),

  getCacheSizeBytes: () => Paths.cache.size ?? 0,

  async clearCache() {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },

  async saveImage(url, fileName) {
    // A failed download on Android leaves a partial file, so it is written under a temporary name.
    const temporaryFile = new File(Paths.cache, `${fileName}.partial`);
    const cachePath = await Image.getCachePathAsync(url);
    if (cachePath) await new File(`file://${cachePath}`).copy(temporaryFile, { overwrite: true });
    else await File.downloadFileAsync(url, temporaryFile, { idempotent: true });

    new Directory(Paths.document, SAVED_IMAGE_DIRECTORY).create({ idempotent: true });
    await temporaryFile.move(getSavedFile(fileName), { overwrite: true });
  },

  getSavedImageUri: (fileName) => getSavedFile(fileName).uri,

  deleteSavedImage(fileName) {
    const file = getSavedFile(fileName);
    if (file.exists) file.delete();
  },
};
