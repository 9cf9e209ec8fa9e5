import { router, useLocalSearchParams } from "expo-router";
import { observer } from "mobx-react-lite";
import { useMemo, type ReactNode } from "react";

import { ScreenFrame } from "@/components/screen-frame";
import { StackHeader } from "@/components/screen-headers";
import { StateMessage } from "@/components/state-message";
import type { DealGroup } from "@/models/deal";
import { useAppStores } from "@/store/app-context";
import type { AppStores } from "@/store/app-stores";

import { DealViewer } from "./deal-viewer";

/** A remote search result is not stored, so only the list that opened it has it. */
function findOpenedGroup({ lists, deals }: AppStores, dealId: string): DealGroup | undefined {
  const storedGroup = deals.findGroup(dealId);
  const openedGroup = Object.values(lists)
    .map((list) => list.openedGroup)
    .find((group) => group?.primary.id === dealId);
  if (!openedGroup) return storedGroup;
  return { ...openedGroup, primary: storedGroup?.primary ?? openedGroup.primary };
}

export const ViewerScreen = observer(function ViewerScreen(): ReactNode {
  const stores = useAppStores();
  const { id } = useLocalSearchParams<{ id: string }>();
  // Memoised so that the deal stays open when a refresh evicts it.
  const group = useMemo(() => findOpenedGroup(stores, id), [stores, id]);

  if (group) {
    return (
      <ScreenFrame isFullWidth>
        <DealViewer key={id} openedGroup={group} />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame>
      <StackHeader title="Deal" />
      <StateMessage
        icon="pricetag-outline"
        title="This deal is no longer here"
        description="Older deals make room for new ones. Save a deal to keep it for good."
        action={{ label: "Browse deals", onPress: () => router.dismissTo("/") }}
      />
    </ScreenFrame>
  );
});
