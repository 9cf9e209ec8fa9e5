import { observer } from "mobx-react-lite";
import type { ReactNode } from "react";
import { View } from "react-native";

import { StateMessage } from "@/components/state-message";
import { useAppDependencies } from "@/store/app-context";
import type { NearbyStore } from "@/store/nearby-store";

import { StoreNumber } from "./store-number";
import { StorePlot } from "./store-plot";

const ORIGIN_MARKER = (
  <View className="size-8 items-center justify-center rounded-full bg-deal-unread/25">
    <View className="size-4 rounded-full border-[3px] border-white bg-deal-unread" />
  </View>
);

interface NearbyMapProps {
  nearby: NearbyStore;
  className: string;
}

export const NearbyMap = observer(function NearbyMap({
  nearby,
  className,
}: NearbyMapProps): ReactNode {
  const { StoreMap = StorePlot } = useAppDependencies();
  const { origin, stores, selectedIndex } = nearby;
  if (!origin || stores.length === 0) {
    return (
      <StateMessage
        icon="map-outline"
        title="No stores to show"
        description="The closest stores will appear here."
      />
    );
  }
  return (
    <View className={`overflow-hidden rounded-xl border border-border ${className}`}>
      <StoreMap
        origin={origin}
        stores={stores}
        selectedIndex={selectedIndex}
        onSelect={nearby.selectStore}
        renderMarker={(index) => <StoreNumber index={index} isSelected={index === selectedIndex} />}
        originMarker={ORIGIN_MARKER}
      />
    </View>
  );
});
