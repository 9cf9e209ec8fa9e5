import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";

import type { AppDependencies } from "@/models/dependencies";
import { AppDependenciesProvider } from "@/store/app-context";

import "./global.css";

const routeContext = require.context("./app");

interface AppRootProps {
  dependencies: AppDependencies;
}

export function AppRoot({ dependencies }: AppRootProps): ReactNode {
  return (
    <AppDependenciesProvider value={dependencies}>
      <ExpoRoot context={routeContext} />
    </AppDependenciesProvider>
  );
}
