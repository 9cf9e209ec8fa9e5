import type { ImageStorage } from "@/models/dependencies";
import { Image } from "expo-image";

/** The cache is the browser's HTTP cache; saved images are data URLs in localStorage. */
export const browserImageStorage: ImageStorage = {
  prefetchImage: (url) => Image.prefetch(url),
  getCacheSizeBytes: () =>
    (performance.getEntriesByType("resource") as PerformanceResourceTiming[])
      .filter(({ initiatorType }) => initiatorType === "img")
      .reduce((byteCount, { encodedBodySize }) => byteCount + encodedBodySize, 0),
  clearCache: async () => performance.clearResourceTimings(),
  async saveImage(url, fileName) {
    const svg = await (await fetch(url)).text();
    localStorage.setItem(fileName, `data:image/svg+xml,${encodeURIComponent(svg)}`);
  },
  getSavedImageUri: (fileName) => localStorage.getItem(fileName) ?? "",
  deleteSavedImage: (fileName) => localStorage.removeItem(fileName),
};
