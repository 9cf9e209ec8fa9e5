import { router } from "expo-router";
import sortBy from "lodash/sortBy";
import { observer } from "mobx-react-lite";
import type { ReactNode } from "react";

import { ActionButton } from "@/components/action-button";
import { AppText } from "@/components/app-text";
import { PreferenceGroup, PreferenceRow } from "@/components/preference-group";
import { SheetLayout } from "@/components/sheet-layout";
import { formatQuantity } from "@/lib/format-number";
import { ERROR_REASON_LABELS, joinDetails } from "@/lib/format-text";
import { formatClockTime, formatRelativeTime } from "@/lib/format-time";
import { useAppDependencies, useAppStores } from "@/store/app-context";
import type { DealListStore, SourceProgress } from "@/store/deal-list-store";

interface SourceStatusRowProps extends SourceProgress {
  isSearching: boolean;
}

const SourceStatusRow = observer(function SourceStatusRow({
  source,
  isPending,
  errorReason,
  groupCount,
  isSearching,
}: SourceStatusRowProps): ReactNode {
  const { clock, deals } = useAppStores();
  const { locale } = useAppDependencies();
  const { id, name, lastFetchedAt } = source;

  if (isPending) {
    return (
      <PreferenceRow
        icon="spinner"
        title={name}
        description={isSearching ? "Searching…" : "Updating…"}
      />
    );
  }
  if (errorReason) {
    const cacheNote =
      lastFetchedAt && groupCount > 0
        ? `. Showing its deals from ${formatClockTime(lastFetchedAt, clock.now, locale)}`
        : "";
    return (
      <PreferenceRow
        icon="alert-circle"
        iconTone="danger"
        title={name}
        description={ERROR_REASON_LABELS[errorReason] + cacheNote}
        descriptionTone="danger"
      />
    );
  }

  const successProps = { icon: "checkmark-circle", iconTone: "success", title: name } as const;
  if (isSearching)
    return <PreferenceRow {...successProps} description={formatQuantity(groupCount, "result")} />;
  if (!lastFetchedAt)
    return <PreferenceRow icon="time-outline" title={name} description="Not fetched yet" />;

  const newDealCount = deals.countNewDeals(source);
  return (
    <PreferenceRow
      {...successProps}
      description={joinDetails(
        formatQuantity(deals.dealCountsBySourceId[id] ?? 0, "deal"),
        formatRelativeTime(lastFetchedAt, clock.now),
      )}
      trailing={
        newDealCount > 0 && (
          <AppText variant="chip" tone="muted" className="font-normal">
            {newDealCount} new
          </AppText>
        )
      }
    />
  );
});

interface SourceStatusSheetProps {
  list: DealListStore;
  onClose: () => void;
}

export const SourceStatusSheet = observer(function SourceStatusSheet({
  list,
  onClose,
}: SourceStatusSheetProps): ReactNode {
  const { sourceProgress, pendingSourceCount, failedSourceCount } = list;
  const isSearching = list.search.session !== null;
  const successCount = sourceProgress.length - pendingSourceCount - failedSourceCount;

  function editSources(): void {
    onClose();
    router.navigate("/sources");
  }

  return (
    <SheetLayout
      title={`${successCount} of ${formatQuantity(sourceProgress.length, "source")} ${isSearching ? "searched" : "updated"}`}
      titleAction={{ label: "Edit sources", onPress: editSources }}
      footer={
        <ActionButton
          variant="secondary"
          icon="refresh"
          label="Refresh now"
          onPress={() => void list.reloadDeals()}
        />
      }
    >
      <PreferenceGroup>
        {sortBy(sourceProgress, ({ errorReason }) => errorReason === null).map((progress) => (
          <SourceStatusRow key={progress.source.id} isSearching={isSearching} {...progress} />
        ))}
      </PreferenceGroup>
    </SheetLayout>
  );
});
