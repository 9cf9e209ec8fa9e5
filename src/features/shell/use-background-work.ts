import { useEffect } from "react";

import { useOnForeground } from "@/lib/use-foreground";
import { useAppStores } from "@/store/app-context";
import { resumeBackgroundWork, startBackgroundWork } from "@/store/background-work";

/** Ties the stores' background work to the lifetime and foreground state of the app. */
export function useBackgroundWork(): void {
  const stores = useAppStores();
  useEffect(() => startBackgroundWork(stores), [stores]);
  useOnForeground(async () => {
    await stores.network.checkConnection();
    resumeBackgroundWork(stores);
  });
}
