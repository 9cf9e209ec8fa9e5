import { observer } from "mobx-react-lite";
import type { ReactNode } from "react";

import { StateMessage } from "@/components/state-message";
import type { DealListStore } from "@/store/deal-list-store";

import { DealViewer } from "./deal-viewer";

/** The second pane of a list in a wide window. */
export const ViewerPane = observer(function ViewerPane({
  list,
}: {
  list: DealListStore;
}): ReactNode {
  const { openedGroup } = list;
  if (openedGroup)
    return <DealViewer key={openedGroup.primary.id} isPane openedGroup={openedGroup} />;
  return (
    <StateMessage
      icon="pricetag-outline"
      title="No deal selected"
      description="Tap a deal in the list to read it here."
    />
  );
});
