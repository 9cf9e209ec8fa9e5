import { reportFailure, showToast } from "@/components/toast-host";
import { formatQuantity } from "@/lib/format-number";
import type { DealGroup } from "@/models/deal";
import { useAppDependencies, useAppStores } from "@/store/app-context";

const SAVE_FAILURE = "Couldn’t save. Free up some storage and try again.";
const UPDATE_FAILURE = "Couldn’t make that change. Free up some storage and try again.";

interface DealActions {
  toggleSaved(group: DealGroup): void;
  /** Resolves to whether the deals were removed from Saved. */
  unsaveGroups(groups: DealGroup[]): Promise<boolean>;
  saveSelection(): void;
  unsaveSelection(): void;
  markSelectionRead(): void;
}

function describeSave(savedCount: number, selectedCount: number): string {
  if (savedCount === 0) return "Already saved";
  const message = `Saved ${formatQuantity(savedCount, "deal")}`;
  return savedCount === selectedCount
    ? message
    : `${message} (${selectedCount - savedCount} already saved)`;
}

/** State changes with their feedback. A failed change keeps the selection. */
export function useDealActions(): DealActions {
  const { savedDeals, states, selection } = useAppStores();
  const { systemActions } = useAppDependencies();

  async function unsaveGroups(groups: DealGroup[]): Promise<boolean> {
    try {
      const records = await savedDeals.unsaveGroups(groups);
      const subject = groups.length === 1 ? "" : ` ${formatQuantity(groups.length, "deal")}`;
      showToast(`Removed${subject} from Saved`, {
        label: "Undo",
        onPress: () => reportFailure(savedDeals.saveRecords(records), SAVE_FAILURE),
      });
      return true;
    } catch {
      showToast(UPDATE_FAILURE);
      return false;
    }
  }

  async function saveSelection(): Promise<void> {
    const { groups } = selection;
    const savedCount = await savedDeals.saveGroups(groups);
    systemActions.playHaptic();
    showToast(describeSave(savedCount, groups.length));
    selection.endSelection();
  }

  async function unsaveSelection(): Promise<void> {
    if (await unsaveGroups(selection.groups)) selection.endSelection();
  }

  return {
    unsaveGroups,
    toggleSaved(group) {
      if (states.getDisplayState(group) === "saved") void unsaveGroups([group]);
      else
        reportFailure(savedDeals.saveGroups([group]).then(systemActions.playHaptic), SAVE_FAILURE);
    },
    saveSelection: () => reportFailure(saveSelection(), SAVE_FAILURE),
    unsaveSelection: () => void unsaveSelection(),
    markSelectionRead: () =>
      reportFailure(states.markRead(selection.groups).then(selection.endSelection), UPDATE_FAILURE),
  };
}
