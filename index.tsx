import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import type { ReactNode } from "react";

import { httpFeedClient } from "@/api/feed-client";
import { AppRoot } from "@/app-root";
import { BUILT_IN_SOURCES } from "@/data/sources";
import type { AppDependencies } from "@/models/dependencies";
import { getDeviceLocale, getSystemColorScheme } from "@/native/device-settings";
import { deviceImageStorage } from "@/native/image-storage";
import { deviceNetworkMonitor } from "@/native/network-monitor";
import { openSqliteConnection } from "@/native/sqlite-connection";
import { deviceSystemActions } from "@/native/system-actions";
import { EmbeddedWebPage } from "@/native/web-page";

const dependencies: AppDependencies = {
  sources: BUILT_IN_SOURCES,
  feedClient: httpFeedClient,
  openConnection: openSqliteConnection,
  settingsStorage: AsyncStorage,
  networkMonitor: deviceNetworkMonitor,
  imageStorage: deviceImageStorage,
  systemActions: deviceSystemActions,
  locale: getDeviceLocale(),
  systemColorScheme: getSystemColorScheme(),
  WebPage: EmbeddedWebPage,
};

registerRootComponent(function SalewireApp(): ReactNode {
  return <AppRoot dependencies={dependencies} />;
});
