import { useFocusEffect } from "expo-router";
import { observer } from "mobx-react-lite";
import { useCallback, type ComponentType, type ReactNode } from "react";
import { View } from "react-native";

import { ScreenFrame } from "@/components/screen-frame";
import type { StateMessageProps } from "@/components/state-message";
import { TwoPaneLayout } from "@/components/two-pane-layout";
import { ViewerPane } from "@/features/viewer/viewer-pane";
import { useAppStores } from "@/store/app-context";
import type { DealListStore } from "@/store/deal-list-store";

import { DealList } from "./deal-list";
import { DealRow, type DealRowProps } from "./deal-row";
import { DealSearchBar } from "./deal-search-bar";
import { EmptyList } from "./empty-list";
import { ListStatus } from "./list-status";
import { SelectionHeader } from "./selection-bars";

interface DealListScreenProps {
  list: DealListStore;
  header: ReactNode;
  searchPlaceholder: string;
  emptyMessage?: StateMessageProps;
  Row?: ComponentType<DealRowProps>;
}

/** The screen that Featured, Search and Saved share. */
export const DealListScreen = observer(function DealListScreen({
  list,
  header,
  searchPlaceholder,
  emptyMessage,
  Row = DealRow,
}: DealListScreenProps): ReactNode {
  const { selection, refresh } = useAppStores();

  useFocusEffect(
    useCallback(() => {
      if (list.toggle) void refresh.refillLists();
      return selection.endSelection;
    }, [list, refresh, selection]),
  );

  return (
    <ScreenFrame isFullWidth>
      <TwoPaneLayout detail={<ViewerPane list={list} />}>
        {selection.listKind === list.kind ? <SelectionHeader list={list} /> : header}
        <DealSearchBar search={list.search} placeholder={searchPlaceholder} />
        {list.toggle && <ListStatus list={list} />}
        <View className="mt-2 flex-1">
          {list.isEmpty ? (
            <EmptyList list={list} message={emptyMessage} />
          ) : (
            <DealList key={list.criteriaKey} list={list} Row={Row} />
          )}
        </View>
      </TwoPaneLayout>
    </ScreenFrame>
  );
});
