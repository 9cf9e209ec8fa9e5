import { observer } from "mobx-react-lite";
import type { ReactNode } from "react";
import { Pressable } from "react-native";

import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { formatQuantity } from "@/lib/format-number";
import { formatRelativeTime } from "@/lib/format-time";
import { useAppStores } from "@/store/app-context";
import type { DealListStore } from "@/store/deal-list-store";

function describeDeals(list: DealListStore, now: number): string {
  if (list.search.session) return formatQuantity(list.groups.length, "result");
  if (list.pendingSourceCount > 0) return "Getting today’s deals";
  if (list.lastFetchedAt === null) return "Not updated yet";
  return `Updated ${formatRelativeTime(list.lastFetchedAt, now)}`;
}

function describeSources({
  search,
  sourceProgress,
  pendingSourceCount,
  failedSourceCount,
}: DealListStore): string {
  const allSources = formatQuantity(sourceProgress.length, "source");
  if (pendingSourceCount === 0) {
    return failedSourceCount > 0
      ? `${formatQuantity(failedSourceCount, "source")} failed`
      : allSources;
  }
  return search.session
    ? `Searching ${formatQuantity(pendingSourceCount, "more source")}`
    : `${sourceProgress.length - pendingSourceCount} of ${allSources}`;
}

interface StatusLineProps {
  list: DealListStore;
  onPress: () => void;
}

export const StatusLine = observer(function StatusLine({
  list,
  onPress,
}: StatusLineProps): ReactNode {
  const { clock } = useAppStores();
  const isFinished = list.pendingSourceCount === 0;
  const tone = isFinished && list.failedSourceCount > 0 ? "danger" : "muted";

  return (
    <Pressable
      role="button"
      accessibilityHint="Shows the status of each source"
      hitSlop={{ top: 2, bottom: 10 }}
      onPress={onPress}
      className="min-h-8 flex-row items-center gap-0.5 px-4 active:opacity-60"
    >
      <AppText variant="caption" tone="muted" className="flex-1">
        {describeDeals(list, clock.now)}
      </AppText>
      <AppText variant="caption" tone={tone}>
        {describeSources(list)}
      </AppText>
      {isFinished && <Icon name="chevron-forward" size={11} tone={tone} />}
    </Pressable>
  );
});
