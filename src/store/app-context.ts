import { createContext, use } from "react";

import type { AppDependencies } from "@/models/dependencies";

import type { AppStores } from "./app-stores";

const AppDependenciesContext = createContext<AppDependencies | null>(null);
const AppStoresContext = createContext<AppStores | null>(null);

export const AppDependenciesProvider = AppDependenciesContext.Provider;
export const AppStoresProvider = AppStoresContext.Provider;

export function useAppDependencies(): AppDependencies {
  const dependencies = use(AppDependenciesContext);
  if (!dependencies) throw new Error("useAppDependencies requires an AppDependenciesProvider");
  return dependencies;
}

export function useAppStores(): AppStores {
  const stores = use(AppStoresContext);
  if (!stores) throw new Error("useAppStores requires an AppStoresProvider");
  return stores;
}
