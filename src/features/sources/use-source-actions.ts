import { reportFailure, showToast } from "@/components/toast-host";
import type { SourceToggle } from "@/models/source";
import { useAppDependencies, useAppStores } from "@/store/app-context";

export const TOGGLE_COLUMNS: { toggle: SourceToggle; label: string }[] = [
  { toggle: "inFeatured", label: "Featured" },
  { toggle: "inSearch", label: "Search" },
];

const UPDATE_FAILURE = "Couldn’t update your sources. Try again.";

interface SourceActions {
  toggleSource(sourceId: string, column: (typeof TOGGLE_COLUMNS)[number], isOn: boolean): void;
  moveSource(sourceId: string, toIndex: number): void;
}

export function useSourceActions(): SourceActions {
  const { sources, refresh } = useAppStores();
  const { systemActions } = useAppDependencies();

  return {
    toggleSource(sourceId, { toggle, label }, isOn) {
      const change = refresh.toggleSource(sourceId, toggle, isOn).then((isAccepted) => {
        if (!isAccepted) showToast(`${label} needs at least one source. Switch another on first.`);
      });
      reportFailure(change, UPDATE_FAILURE);
    },
    moveSource(sourceId, toIndex) {
      systemActions.playHaptic();
      reportFailure(sources.moveSource(sourceId, toIndex), UPDATE_FAILURE);
    },
  };
}
