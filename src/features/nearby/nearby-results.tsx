import { observer } from "mobx-react-lite";
import { type ReactNode } from "react";
import { Platform, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { StateMessage } from "@/components/state-message";
import { TextButton } from "@/components/text-button";
import { useIsTwoPane } from "@/components/use-layout";
import { getMapSearchUrl } from "@/domain/geo/maps-links";
import { useSystemLinks } from "@/features/viewer/use-system-links";
import { formatMeters } from "@/lib/format-number";
import { MAX_STORE_DISTANCE_M } from "@/models/geo";
import { useAppDependencies } from "@/store/app-context";
import type { NearbyStore } from "@/store/nearby-store";

import { LocalityPicker } from "./locality-picker";
import { NearbyMap } from "./nearby-map";
import { StoreList } from "./store-list";

export const NearbyResults = observer(function NearbyResults({
  nearby,
}: {
  nearby: NearbyStore;
}): ReactNode {
  const { locale } = useAppDependencies();
  const { openUrl } = useSystemLinks();
  const isTwoPane = useIsTwoPane();
  const { origin, onlineOnlyMerchant, query } = nearby;
  const showAllStores = { label: "Show all stores", onPress: () => nearby.setQuery("") };

  if (onlineOnlyMerchant) {
    return (
      <StateMessage
        icon="globe-outline"
        title={`${onlineOnlyMerchant} is online only`}
        description="It has no stores to visit. Another store may stock the same product."
        action={showAllStores}
      />
    );
  }
  if (nearby.isLocating) {
    return (
      <StateMessage
        icon="spinner"
        title="Finding your location"
        action={{
          label: "Type a city or postcode",
          variant: "secondary",
          onPress: nearby.startChangingOrigin,
        }}
      />
    );
  }
  if (!origin) return <LocalityPicker nearby={nearby} />;

  const findMoreAction = {
    label: "Find more in Maps",
    onPress: () => openUrl(getMapSearchUrl(query.trim() || "stores", origin, Platform.OS)),
  };
  return (
    <>
      <View className="-mb-1 flex-row items-center gap-1.5 pl-4 pr-2">
        <Icon name="locate-outline" size={16} />
        <AppText variant="chip" tone="muted" className="flex-1 font-normal">
          Near {origin.label ?? "your location"}
        </AppText>
        <TextButton label="Change" onPress={nearby.startChangingOrigin} />
      </View>
      {nearby.stores.length === 0 ? (
        <StateMessage
          icon="storefront-outline"
          title="No stores on our list"
          description={`Nothing matches within ${formatMeters(MAX_STORE_DISTANCE_M, locale)}. Our list is only a sample, so Maps may know of one.`}
          action={findMoreAction}
          secondaryAction={query === "" ? undefined : showAllStores}
        />
      ) : (
        <>
          {!isTwoPane && <NearbyMap nearby={nearby} className="mx-3 h-[30%]" />}
          <StoreList nearby={nearby} findMoreAction={findMoreAction} />
        </>
      )}
    </>
  );
});
