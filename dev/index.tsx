import "@expo/metro-runtime";

import { httpFeedClient } from "@/api/feed-client";
import { bundledStoreFinder } from "@/api/store-finder";
import { AppRoot } from "@/app-root";
import type { AppDependencies } from "@/models/dependencies";
import { getDeviceLocale, getSystemColorScheme } from "@/native/device-settings";
import { deviceNetworkMonitor } from "@/native/network-monitor";
import { openSqliteConnection } from "@/native/sqlite-connection";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import type { ReactNode } from "react";

import { createSampleSources } from "./sample-feeds/sample-sources";
import { hasScenario, SAMPLE_ORIGIN } from "./scenario";
import { browserImageStorage } from "./stand-ins/browser-image-storage";
import { installBrowserShims } from "./stand-ins/browser-shims";
import { sampleLocationProvider } from "./stand-ins/sample-location-provider";
import { sampleProductLookup } from "./stand-ins/sample-product-lookup";
import { sampleScanner } from "./stand-ins/sample-scanner";
import { SampleWebPage } from "./stand-ins/sample-web-page";
import { browserSystemActions, SystemSheet } from "./stand-ins/system-sheet";

installBrowserShims();

const dependencies: AppDependencies = {
  sources: createSampleSources(SAMPLE_ORIGIN),
  feedClient: httpFeedClient,
  productLookup: sampleProductLookup,
  storeFinder: bundledStoreFinder,
  openConnection: hasScenario("database", "failing")
    ? () => Promise.reject(new Error("Scenario: database=failing"))
    : openSqliteConnection,
  settingsStorage: AsyncStorage,
  networkMonitor: hasScenario("network", "cellular")
    ? { ...deviceNetworkMonitor, getConnectionType: async () => "cellular" }
    : deviceNetworkMonitor,
  imageStorage: browserImageStorage,
  systemActions: browserSystemActions,
  locale: getDeviceLocale(),
  systemColorScheme: getSystemColorScheme(),
  locationProvider: sampleLocationProvider,
  scanner: sampleScanner,
  WebPage: SampleWebPage,
};

registerRootComponent(function DevApp(): ReactNode {
  return (
    <>
      <AppRoot dependencies={dependencies} />
      <SystemSheet />
    </>
  );
});
