import { useEffect, useEffectEvent, useSyncExternalStore } from "react";
import { AppState, type AppStateStatus } from "react-native";

function subscribeToAppState(listener: (state: AppStateStatus) => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState === "active");
}

/** Calls `onForeground` each time the app returns to the foreground. */
export function useOnForeground(onForeground: () => void): void {
  const handleChange = useEffectEvent((state: AppStateStatus) => {
    if (state === "active") onForeground();
  });
  useEffect(() => subscribeToAppState((state) => handleChange(state)), []);
}
