import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";

import { AppStoresProvider } from "@/store/app-context";

import { StorageErrorScreen } from "./failure-screens";
import { MainStack } from "./main-stack";
import { UiProviders } from "./ui-providers";
import { useAppFonts } from "./use-app-fonts";
import { useAppStartup } from "./use-app-startup";

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the stored data are loaded. */
export function AppShell(): ReactNode {
  const isFontLoadingFinished = useAppFonts();
  const startup = useAppStartup();
  const isLoading = !isFontLoadingFinished || startup.status === "loading";

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <UiProviders>
      {startup.status === "failed" ? (
        <StorageErrorScreen onRetry={startup.retry} />
      ) : (
        <AppStoresProvider value={startup.stores}>
          <MainStack />
        </AppStoresProvider>
      )}
    </UiProviders>
  );
}
