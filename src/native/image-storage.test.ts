import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";

import { deviceImageStorage } from "./image-storage";

const IMAGE_URL = "https://a.com/kettle.jpg";

const getSavedFile = (fileName) => new File(deviceImageStorage.getSavedImageUri(fileName));

it("saves a cached image without a download", async () => {
  const cachedFile = new File(Paths.cache, "cached-kettle");
  cachedFile.write("pixels");
  jest.spyOn(Image, "getCachePathAsync").mockResolvedValue(cachedFile.uri.replace("file://", ""));
  await deviceImageStorage.saveImage(IMAGE_URL, "cached.img");
  expect(await getSavedFile("cached.img").text()).toBe("pixels");
});

it("leaves no saved file after a download fails midway", async () => {
  jest.spyOn(Image, "getCachePathAsync").mockResolvedValue(null);
  jest.spyOn(File, "downloadFileAsync").mockImplementation(async (_, destination) => {
    destination.write("pix");
    throw new Error("Connection lost");
  });
  await expect(deviceImageStorage.saveImage(IMAGE_URL, "partial.img")).rejects.toThrow(
    "Connection lost",
  );
  expect(getSavedFile("partial.img").exists).toBe(false);
});
