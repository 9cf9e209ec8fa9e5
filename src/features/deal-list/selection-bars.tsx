import { observer } from "mobx-react-lite";
import { useEffect, type ReactNode } from "react";
import { Keyboard, View } from "react-native";

import { ActionButton } from "@/components/action-button";
import { AppText } from "@/components/app-text";
import { BottomBar } from "@/components/bottom-bar";
import { HeaderButton, HeaderIconButton } from "@/components/header-buttons";
import { formatDecimal } from "@/lib/format-number";
import { useAnnouncement } from "@/lib/use-announcement";
import { useHardwareBack } from "@/lib/use-hardware-back";
import { useAppStores } from "@/store/app-context";
import type { DealListStore } from "@/store/deal-list-store";

import { useDealActions } from "./use-deal-actions";

/** Replaces the tab's header during multi-select. */
export const SelectionHeader = observer(function SelectionHeader({
  list,
}: {
  list: DealListStore;
}): ReactNode {
  const { selection } = useAppStores();
  useHardwareBack(true, selection.endSelection);
  // The keyboard would cover SelectionActionBar.
  useEffect(() => Keyboard.dismiss(), []);
  const title = `${formatDecimal(selection.groups.length)} selected`;
  useAnnouncement(title);
  const { groups } = list.rows;
  const isAllSelected = groups.length > 0 && groups.every(selection.isSelected);

  return (
    <View className="min-h-13 flex-row items-center gap-2 px-3">
      <HeaderIconButton icon="close" label="Cancel selection" onPress={selection.endSelection} />
      <AppText role="heading" variant="title" className="flex-1 font-bold">
        {title}
      </AppText>
      <HeaderButton
        label={isAllSelected ? "Deselect all" : "Select all"}
        onPress={() => selection.selectGroups(list.kind, isAllSelected ? [] : groups)}
      />
    </View>
  );
});

/** Replaces the tab bar during multi-select. */
export const SelectionActionBar = observer(function SelectionActionBar(): ReactNode {
  const { selection } = useAppStores();
  const { saveSelection, unsaveSelection, markSelectionRead } = useDealActions();
  const isDisabled = selection.groups.length === 0;
  const mainAction =
    selection.listKind === "saved"
      ? ({
          label: "Delete selected",
          icon: "trash-outline",
          variant: "danger",
          onPress: unsaveSelection,
        } as const)
      : ({ label: "Save selected", icon: "bookmark", onPress: saveSelection } as const);

  return (
    <BottomBar>
      <ActionButton
        label="Mark read"
        variant="secondary"
        isDisabled={isDisabled}
        onPress={markSelectionRead}
      />
      <ActionButton {...mainAction} isDisabled={isDisabled} className="flex-1" />
    </BottomBar>
  );
});
