import { autorun } from "mobx";
import { useEffect, useState } from "react";
import { Uniwind } from "uniwind";

import type { AppDependencies } from "@/models/dependencies";
import { COLOR_SCHEMES_BY_THEME } from "@/models/settings";
import { useAppDependencies } from "@/store/app-context";
import { createAppStores, loadSettingsStore, type AppStores } from "@/store/app-stores";

type Startup =
  | { status: "loading" }
  | { status: "failed"; retry: () => void }
  | { status: "ready"; stores: AppStores };

/** The theme follows the settings before the database opens, so a failure screen has it too. */
async function openThemedStores(dependencies: AppDependencies): Promise<AppStores> {
  const settings = await loadSettingsStore(dependencies);
  autorun(() => {
    const { theme } = settings;
    Uniwind.setTheme(theme);
    // Uniwind resets the native colour scheme for any theme other than light and dark.
    dependencies.systemActions.setColorScheme(COLOR_SCHEMES_BY_THEME[theme]);
  });
  return createAppStores(dependencies, settings);
}

export function useAppStartup(): Startup {
  const dependencies = useAppDependencies();
  const [startup, setStartup] = useState<Startup>({ status: "loading" });
  const isLoading = startup.status === "loading";

  useEffect(() => {
    if (!isLoading) return;
    openThemedStores(dependencies).then(
      (stores) => setStartup({ status: "ready", stores }),
      (error: unknown) => {
        console.warn("createAppStores failed", error);
        setStartup({ status: "failed", retry: () => setStartup({ status: "loading" }) });
      },
    );
  }, [dependencies, isLoading]);

  return startup;
}
