import { useEffect } from "react";
import { AppState } from "react-native";

import { useAppStores } from "@/store/app-context";
import { resumeBackgroundWork, startBackgroundWork } from "@/store/background-work";

/** Ties the stores' background work to the lifetime and foreground state of the app. */
export function useBackgroundWork(): void {
  const stores = useAppStores();
  useEffect(() => startBackgroundWork(stores), [stores]);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", async (state) => {
      if (state !== "active") return;
      await stores.network.checkConnection();
      resumeBackgroundWork(stores);
    });
    return () => subscription.remove();
  }, [stores]);
}
