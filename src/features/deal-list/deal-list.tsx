import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { router, useScrollToTop } from "expo-router";
import { useThemeColor } from "heroui-native/hooks";
import isEqual from "lodash/isEqual";
import { observer } from "mobx-react-lite";
import { memo, useCallback, useRef, useState, type ComponentType, type ReactNode } from "react";
import { Keyboard, RefreshControl, View } from "react-native";

import { ActionButton } from "@/components/action-button";
import { BottomFade } from "@/components/bottom-fade";
import { useIsTwoPane } from "@/components/use-layout";
import { formatQuantity } from "@/lib/format-number";
import type { DealGroup } from "@/models/deal";
import { useAppStores } from "@/store/app-context";
import type { DealListStore } from "@/store/deal-list-store";

import type { DealRowProps } from "./deal-row";
import { useHeldOrder } from "./use-held-order";

/** The chips and the progress line report the rest of a refresh. */
const PULL_SPINNER_DURATION_MS = 600;

interface DealListProps {
  list: DealListStore;
  Row: ComponentType<DealRowProps>;
}

// Every arrival rebuilds the group objects, so unchanged rows are recognised by value.
const ListCell = memo(function ListCell({
  Row,
  ...rowProps
}: DealListProps & DealRowProps): ReactNode {
  return (
    <View className="px-3 pb-1.5">
      <Row {...rowProps} />
    </View>
  );
}, isEqual);

export const DealList = observer(function DealList({ list, Row }: DealListProps): ReactNode {
  const { selection } = useAppStores();
  const isTwoPane = useIsTwoPane();
  const [accentColor, surfaceColor] = useThemeColor(["accent", "surface"]);
  const [isPulled, setIsPulled] = useState(false);
  const listRef = useRef<FlashListRef<DealGroup>>(null);
  const scrollHandlers = useHeldOrder(list, selection.listKind === list.kind);
  useScrollToTop(listRef);

  const { groups, pendingGroupCount } = list.rows;
  const openDealId = isTwoPane ? list.openedGroup?.primary.id : undefined;

  const openGroup = useCallback(
    (group: DealGroup) => {
      Keyboard.dismiss();
      list.setOpenedGroup(group);
      // Unlike push, navigate opens one viewer for a double tap.
      if (!isTwoPane) router.navigate(`/deal/${group.primary.id}`);
    },
    [list, isTwoPane],
  );
  const renderItem = useCallback(
    ({ item }: { item: DealGroup }) => (
      <ListCell
        Row={Row}
        list={list}
        group={item}
        isOpen={item.members.some(({ id }) => id === openDealId)}
        onOpen={openGroup}
      />
    ),
    [Row, list, openDealId, openGroup],
  );

  function pullToRefresh(): void {
    setIsPulled(true);
    setTimeout(() => setIsPulled(false), PULL_SPINNER_DURATION_MS);
    void list.reloadDeals();
  }

  function showNewDeals(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    // Replaces the held rows with the current ones, which also works during a selection.
    list.holdOrder();
  }

  const refreshControl = (
    <RefreshControl
      refreshing={isPulled}
      onRefresh={pullToRefresh}
      tintColor={accentColor}
      colors={[accentColor]}
      progressBackgroundColor={surfaceColor}
    />
  );

  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        testID="deal-list"
        data={groups}
        keyExtractor={({ primary }) => primary.id}
        renderItem={renderItem}
        // By default FlashList inserts new rows above the viewport, where they are not seen.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={list.toggle ? refreshControl : undefined}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: 12 }}
        {...scrollHandlers}
      />
      <BottomFade />
      {pendingGroupCount > 0 && (
        <ActionButton
          isCompact
          icon="arrow-up"
          label={formatQuantity(pendingGroupCount, "new deal")}
          onPress={showNewDeals}
          className="absolute top-2 self-center rounded-full px-4 shadow-overlay"
        />
      )}
    </View>
  );
});
