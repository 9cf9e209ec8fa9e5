import { PressableFeedback } from "heroui-native/pressable-feedback";
import { observer } from "mobx-react-lite";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/icon";
import { formatDealPrice } from "@/lib/format-number";
import { formatRelativeTime } from "@/lib/format-time";
import type { Deal, DealGroup, DisplayState } from "@/models/deal";
import type { DeviceLocale } from "@/models/dependencies";
import { useAppDependencies, useAppStores } from "@/store/app-context";
import type { DealListStore } from "@/store/deal-list-store";

import { DealRowContent } from "./deal-row-content";
import { useDealActions } from "./use-deal-actions";

const PRESS_ANIMATION = { scale: { value: 0.98, ignoreScaleCoefficient: true } };

function describeDeal(deal: Deal, state: DisplayState, now: number, locale: DeviceLocale): string {
  const { shortTitle, merchant, sourceName, publishedAt } = deal;
  const price = formatDealPrice(deal, locale);
  const age = formatRelativeTime(publishedAt, now);
  return [shortTitle, price, merchant, sourceName, age, state].filter(Boolean).join(", ");
}

function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  const fillClassName = isSelected ? "bg-accent" : "border border-muted";
  return (
    <View
      className={`absolute right-2.5 top-2 size-[22px] items-center justify-center rounded-md ${fillClassName}`}
    >
      {isSelected && <Icon name="checkmark" size={16} tone="onAccent" />}
    </View>
  );
}

export interface DealRowProps {
  list: DealListStore;
  group: DealGroup;
  /** Whether the row's deal is displayed in the second pane. */
  isOpen: boolean;
  onOpen: (group: DealGroup) => void;
}

export const DealRow = observer(function DealRow({
  list,
  group,
  isOpen,
  onOpen,
}: DealRowProps): ReactNode {
  const { states, selection, clock } = useAppStores();
  const { locale, systemActions } = useAppDependencies();
  const { toggleSaved } = useDealActions();

  const state = states.getDisplayState(group);
  const isSaved = state === "saved";
  const saveLabel = isSaved ? "Unsave" : "Save";
  const isSelecting = selection.listKind === list.kind;
  const isSelected = isSelecting && selection.isSelected(group);

  function selectRow(): void {
    systemActions.playHaptic();
    if (isSelecting) selection.toggleGroup(group);
    else selection.selectGroups(list.kind, [group]);
  }

  return (
    <View testID="deal-row">
      <PressableFeedback
        role={isSelecting ? "checkbox" : "button"}
        aria-label={describeDeal(group.primary, state, clock.now, locale)}
        aria-checked={isSelecting ? isSelected : undefined}
        accessibilityActions={[
          { name: "longpress", label: "Select" },
          { name: "toggleSaved", label: list.kind === "saved" ? "Delete" : saveLabel },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === "longpress" ? selectRow() : toggleSaved(group)
        }
        onPress={() => (isSelecting ? selection.toggleGroup(group) : onOpen(group))}
        onLongPress={selectRow}
        animation={PRESS_ANIMATION}
        className="min-h-25 flex-row gap-3 rounded-xl bg-surface p-2.5 pl-3.5"
      >
        <DealRowContent group={group} state={state} terms={list.search.session?.terms} />
        {(isSelecting ? isSelected : isOpen) && (
          <View className="absolute inset-0 rounded-xl border-[1.5px] border-accent" />
        )}
        {isSelecting && <SelectionMark isSelected={isSelected} />}
      </PressableFeedback>
      {!isSelecting && (
        <Pressable
          role="button"
          aria-label={saveLabel}
          onPress={() => toggleSaved(group)}
          className="absolute right-0 top-0 size-11 items-center justify-center pb-1 active:opacity-50"
        >
          <Icon
            name={isSaved ? "bookmark" : "bookmark-outline"}
            tone={isSaved ? "saved" : "muted"}
          />
        </Pressable>
      )}
    </View>
  );
});
