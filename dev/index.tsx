import "@expo/metro-runtime";

import { httpFeedClient } from "@/api/feed-client";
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
import { SampleWebPage } from "./stand-ins/sample-web-page";
import { browserSystemActions, SystemSheet } from "./stand-ins/system-sheet";

installBrowserShims();

const dependencies: AppDependencies = {
  sources: createSampleSources(SAMPLE_ORIGIN),
  feedClient: httpFeedClient,
  openConnection: hasScenario("database", "failing")
    ? () => Promise.reject(new Error("Scenario: database=failing"))
    : openSqliteConnection,
  settingsStorage: AsyncStorage,
  networkMonitor: deviceNetworkMonitor,
  imageStorage: browserImageStorage,
  systemActions: browserSystemActions,
  locale: getDeviceLocale(),
  systemColorScheme: getSystemColorScheme(),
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
