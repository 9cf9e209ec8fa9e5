import { cn } from "heroui-native/utils";
import { observer } from "mobx-react-lite";
import type { ReactNode } from "react";
import { View } from "react-native";
import Sortable from "react-native-sortables";

import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { OutlineTag } from "@/components/outline-tag";
import { RowSeparator } from "@/components/preference-group";
import { ToggleSwitch } from "@/components/toggle-switch";
import { formatQuantity } from "@/lib/format-number";
import { ERROR_REASON_LABELS, joinDetails } from "@/lib/format-text";
import { formatRelativeTime } from "@/lib/format-time";
import type { Source } from "@/models/source";
import { useAppStores } from "@/store/app-context";

import { TOGGLE_COLUMNS, useSourceActions } from "./use-source-actions";

const SourceStatus = observer(function SourceStatus({ source }: { source: Source }): ReactNode {
  const { refresh, deals, clock } = useAppStores();
  const { id, lastStatus, lastErrorReason, lastAttemptedAt } = source;

  if (refresh.isFetching(id))
    return (
      <AppText variant="caption" tone="muted">
        Updating…
      </AppText>
    );
  if (lastStatus === "pending")
    return (
      <AppText variant="caption" tone="muted">
        Not fetched yet
      </AppText>
    );

  const outcome = lastErrorReason
    ? ERROR_REASON_LABELS[lastErrorReason]
    : formatQuantity(deals.dealCountsBySourceId[id] ?? 0, "deal");
  return (
    <AppText variant="caption" tone={lastErrorReason ? "danger" : "muted"}>
      {joinDetails(
        outcome,
        lastAttemptedAt !== null && formatRelativeTime(lastAttemptedAt, clock.now),
      )}
    </AppText>
  );
});

interface SourceRowProps {
  source: Source;
  index: number;
  isLast: boolean;
  isDragged: boolean;
}

export const SourceRow = observer(function SourceRow({
  source,
  index,
  isLast,
  isDragged,
}: SourceRowProps): ReactNode {
  const { toggleSource, moveSource } = useSourceActions();

  return (
    <View
      testID="source-row"
      className={cn(
        "bg-surface",
        index === 0 && "rounded-t-xl",
        isLast && "rounded-b-xl",
        isDragged && "rounded-xl shadow-overlay",
      )}
    >
      <View className="min-h-14 flex-row items-center">
        <Sortable.Handle>
          <View
            accessible
            aria-label={`Reorder ${source.name}`}
            accessibilityActions={[
              { name: "moveUp", label: "Move up" },
              { name: "moveDown", label: "Move down" },
            ]}
            onAccessibilityAction={({ nativeEvent }) =>
              moveSource(source.id, index + (nativeEvent.actionName === "moveUp" ? -1 : 1))
            }
            className="h-14 w-[46px] items-center justify-center"
          >
            <Icon name="reorder-two-outline" />
          </View>
        </Sortable.Handle>
        <View className="flex-1 py-2">
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <AppText className="shrink">{source.name}</AppText>
            <OutlineTag label={source.region} />
          </View>
          <SourceStatus source={source} />
        </View>
        {TOGGLE_COLUMNS.map((column) => (
          <View key={column.toggle} className="w-15 items-center">
            <ToggleSwitch
              label={`${source.name} in ${column.label}`}
              isOn={source[column.toggle]}
              onChange={(isOn) => toggleSource(source.id, column, isOn)}
            />
          </View>
        ))}
      </View>
      <View className={isLast || isDragged ? "opacity-0" : ""}>
        <RowSeparator />
      </View>
      {isDragged && (
        <View className="pointer-events-none absolute inset-0 rounded-xl border border-border" />
      )}
    </View>
  );
});
