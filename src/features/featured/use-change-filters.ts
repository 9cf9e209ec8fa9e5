import { reportFailure } from "@/components/toast-host";
import type { DealFilters } from "@/models/settings";
import { useAppStores } from "@/store/app-context";

export function useChangeFilters(): (changes: Partial<DealFilters>) => void {
  const { filters } = useAppStores();
  return (changes) =>
    reportFailure(filters.changeFilters(changes), "Couldn’t remember your filters for next time.");
}
