import { observer } from "mobx-react-lite";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { AppText } from "@/components/app-text";
import { ChipButton } from "@/components/chip-button";
import { Icon } from "@/components/icon";
import { LoadingSpinner } from "@/components/loading-spinner";
import { formatDecimal, formatQuantity } from "@/lib/format-number";
import { ERROR_REASON_LABELS } from "@/lib/format-text";
import type { DealListStore, SourceProgress } from "@/store/deal-list-store";

function ChipCount({ count, isSelected }: { count: number; isSelected: boolean }): ReactNode {
  return (
    <AppText
      variant="chip"
      tone={isSelected ? "onAccent" : "muted"}
      className={isSelected ? "opacity-75" : ""}
    >
      {formatDecimal(count)}
    </AppText>
  );
}

interface SourceStatusChipProps extends SourceProgress {
  list: DealListStore;
}

const SourceStatusChip = observer(function SourceStatusChip({
  list,
  source,
  isPending,
  errorReason,
  groupCount,
}: SourceStatusChipProps): ReactNode {
  const isSelected = list.selectedSourceId === source.id;
  const chipProps = {
    label: source.name,
    isSelected,
    onPress: () => list.selectSource(isSelected ? null : source.id),
  };

  if (isPending) {
    return (
      <ChipButton
        {...chipProps}
        accessibilityLabel={`${source.name}, loading`}
        leading={<LoadingSpinner isOnAccent={isSelected} />}
      />
    );
  }
  if (errorReason) {
    return (
      <ChipButton
        {...chipProps}
        isError
        accessibilityLabel={`${source.name}, failed: ${ERROR_REASON_LABELS[errorReason]}`}
        leading={<Icon name="alert-circle" size={16} tone={isSelected ? "onAccent" : "danger"} />}
      />
    );
  }
  return (
    <ChipButton
      {...chipProps}
      accessibilityLabel={`${source.name}, ${formatQuantity(groupCount, "deal")}`}
      trailing={<ChipCount count={groupCount} isSelected={isSelected} />}
    />
  );
});

export const SourceChips = observer(function SourceChips({
  list,
}: {
  list: DealListStore;
}): ReactNode {
  const totalCount = list.allGroups.length;
  const isAllSelected = list.selectedSourceId === null;
  return (
    <View>
      <ScrollView
        // A new query has other chips, so the row starts from the left again.
        key={list.search.session?.query}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"

        contentContainerClassName="gap-1.5 px-3 pb-1 pt-2"
      >
        <ChipButton
          label="All"
          accessibilityLabel={`All sources, ${formatQuantity(totalCount, "deal")}`}
          isSelected={isAllSelected}
          trailing={totalCount > 0 && <ChipCount count={totalCount} isSelected={isAllSelected} />}
          onPress={() => list.selectSource(null)}
        />
        {list.sourceProgress.map((progress) => (
          <SourceStatusChip key={progress.source.id} list={list} {...progress} />
        ))}
      </ScrollView>
    </View>
  );
});
