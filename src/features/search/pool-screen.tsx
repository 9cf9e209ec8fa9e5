import { router } from "expo-router";
import { observer } from "mobx-react-lite";
import type { ReactNode } from "react";

import { HeaderButton } from "@/components/header-buttons";
import { TabHeader } from "@/components/screen-headers";
import { DealListScreen } from "@/features/deal-list/deal-list-screen";
import { formatQuantity } from "@/lib/format-number";
import { useAppStores } from "@/store/app-context";

/** The Search tab. */
export const PoolScreen = observer(function PoolScreen(): ReactNode {
  const list = useAppStores().lists.search;
  const dealCount = list.search.scope.getDeals().length;
  const editButton = (
    <HeaderButton
      icon="list-outline"
      label="Edit sources"
      onPress={() => router.navigate("/sources")}
    />
  );

  return (
    <DealListScreen
      list={list}
      header={<TabHeader title="Search" trailing={editButton} />}
      searchPlaceholder={
        dealCount > 0 ? `Search ${formatQuantity(dealCount, "deal")}` : "Search deals"
      }
    />
  );
});
