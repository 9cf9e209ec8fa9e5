import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import type { ReactNode } from "react";

import { httpFeedClient } from "@/api/feed-client";
import { createProductLookup } from "@/api/product-lookup";
import { bundledStoreFinder } from "@/api/store-finder";
import { AppRoot } from "@/app-root";
import { PRODUCT_SEARCH_URL } from "@/data/marketplaces";
import { BUILT_IN_SOURCES } from "@/data/sources";
import type { AppDependencies } from "@/models/dependencies";
import { getDeviceLocale, getSystemColorScheme } from "@/native/device-settings";
import { deviceImageStorage } from "@/native/image-storage";
import { deviceLocationProvider } from "@/native/location-provider";
import { deviceNetworkMonitor } from "@/native/network-monitor";
import { openSqliteConnection } from "@/native/sqlite-connection";
import { isNativeMapAvailable, NativeStoreMap } from "@/native/store-map";
import { deviceSystemActions } from "@/native/system-actions";
import { EmbeddedWebPage } from "@/native/web-page";

const dependencies: AppDependencies = {
  sources: BUILT_IN_SOURCES,
  feedClient: httpFeedClient,
  productLookup: createProductLookup(PRODUCT_SEARCH_URL),
  storeFinder: bundledStoreFinder,
  openConnection: openSqliteConnection,
  settingsStorage: AsyncStorage,
  networkMonitor: deviceNetworkMonitor,
  imageStorage: deviceImageStorage,
  systemActions: deviceSystemActions,
  locale: getDeviceLocale(),
  systemColorScheme: getSystemColorScheme(),
  locationProvider: deviceLocationProvider,
  // vision-camera caches the device list on import, and at launch Android's list can still be empty.
  get scanner() {
    return require("@/native/camera-scanner").cameraScanner;
  },
  WebPage: EmbeddedWebPage,
  StoreMap: isNativeMapAvailable() ? NativeStoreMap : undefined,
};

registerRootComponent(function SalewireApp(): ReactNode {
  return <AppRoot dependencies={dependencies} />;
});
