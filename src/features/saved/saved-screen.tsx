import { router } from "expo-router";
import { observer } from "mobx-react-lite";
import type { ReactNode } from "react";

import { HeaderButton } from "@/components/header-buttons";
import { TabHeader } from "@/components/screen-headers";
import type { StateMessageProps } from "@/components/state-message";
import { DealListScreen } from "@/features/deal-list/deal-list-screen";
import { useAppStores } from "@/store/app-context";

import { SwipeableDealRow } from "./swipeable-deal-row";

const EMPTY_MESSAGE: StateMessageProps = {
  icon: "bookmark-outline",
  title: "No saved deals yet – tap Save on any deal.",
  action: { label: "Browse deals", onPress: () => router.navigate("/") },
};

export const SavedScreen = observer(function SavedScreen(): ReactNode {
  const { lists, selection } = useAppStores();
  const selectButton = !lists.saved.isEmpty && (
    <HeaderButton label="Select" onPress={() => selection.selectGroups("saved", [])} />
  );

  return (
    <DealListScreen
      list={lists.saved}
      header={<TabHeader title="Saved" trailing={selectButton} />}
      searchPlaceholder="Search saved deals"
      emptyMessage={EMPTY_MESSAGE}
      Row={SwipeableDealRow}
    />
  );
});
