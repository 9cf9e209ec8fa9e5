import { observer } from "mobx-react-lite";
import { useLayoutEffect, useRef, type ReactNode } from "react";
import { View } from "react-native";
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { DealRow, type DealRowProps } from "@/features/deal-list/deal-row";
import { useDealActions } from "@/features/deal-list/use-deal-actions";
import { useAppStores } from "@/store/app-context";

const DELETE_THRESHOLD = 96;

function renderDeletePanel(): ReactNode {
  return (
    // The margin keeps the panel from showing at the row's rounded corners.
    <View aria-hidden className="m-px flex-1 items-end rounded-xl bg-danger">
      <View
        className="flex-1 items-center justify-center gap-1"
        style={{ width: DELETE_THRESHOLD }}
      >
        <Icon name="trash-outline" size={22} tone="onDanger" />
        <AppText variant="caption" tone="onDanger" className="font-semibold">
          Delete
        </AppText>
      </View>
    </View>
  );
}

/** Releasing a left swipe past DELETE_THRESHOLD deletes the deal from Saved. */
export const SwipeableDealRow = observer(function SwipeableDealRow(props: DealRowProps): ReactNode {
  const { selection } = useAppStores();
  const { unsaveGroups } = useDealActions();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const { group } = props;

  // FlashList recycles a swiped cell for another deal.
  useLayoutEffect(() => swipeableRef.current?.reset(), [group.primary.id]);

  async function deleteDeal(): Promise<void> {
    const isDeleted = await unsaveGroups([group]);
    if (!isDeleted) swipeableRef.current?.close();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={selection.listKind === null}
      rightThreshold={DELETE_THRESHOLD}
      overshootRight={false}
      renderRightActions={renderDeletePanel}
      onSwipeableWillOpen={() => void deleteDeal()}
      containerStyle={{ borderRadius: 12 }}
    >
      {/* An opaque background hides the panel while a press scales the row. */}
      <View className="rounded-xl bg-background">
        <DealRow {...props} />
      </View>
    </ReanimatedSwipeable>
  );
});
