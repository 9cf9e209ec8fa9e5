import { observer } from "mobx-react-lite";
import { useEffect, useRef, type ReactNode } from "react";
import { Platform, Pressable, ScrollView, Text, View } from "react-native";

import { ActionButton, type ButtonAction } from "@/components/action-button";
import { AppText } from "@/components/app-text";
import { PreferenceGroup } from "@/components/preference-group";
import { useBottomPadding } from "@/components/use-layout";
import { getDirectionsUrl } from "@/domain/geo/maps-links";
import { useSystemLinks } from "@/features/viewer/use-system-links";
import { formatMeters } from "@/lib/format-number";
import { useAppDependencies } from "@/store/app-context";
import type { NearbyStore } from "@/store/nearby-store";

import { StoreNumber } from "./store-number";

const MIN_ROW_HEIGHT = 58;

interface StoreListProps {
  nearby: NearbyStore;
  findMoreAction: ButtonAction;
}

export const StoreList = observer(function StoreList({
  nearby,
  findMoreAction,
}: StoreListProps): ReactNode {
  const { locale } = useAppDependencies();
  const { openUrl } = useSystemLinks();
  const paddingBottom = useBottomPadding();
  const scrollViewRef = useRef<ScrollView>(null);
  const { stores, selectedIndex } = nearby;

  // Brings the row of a tapped marker into view.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: selectedIndex * MIN_ROW_HEIGHT });
  }, [selectedIndex]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    >
      <View className="gap-3 px-3 pt-3" style={{ paddingBottom }}>
        <PreferenceGroup label="Closest stores on our list">
          {stores.map((store, index) => (
            <View key={store.address} className="flex-row items-center pr-3">
              <Pressable
                testID="store-row"
                role="button"
                aria-selected={index === selectedIndex}
                onPress={() => nearby.selectStore(index)}
                className="flex-1 flex-row items-center gap-2 px-2.5 py-2 active:opacity-60"
                style={{ minHeight: MIN_ROW_HEIGHT }}
              >
                <StoreNumber index={index} isSelected={index === selectedIndex} />
                <View className="flex-1">
                  <AppText>{store.name}</AppText>
                  <AppText variant="caption" tone="muted">
                    <Text testID="store-distance" className="font-semibold text-foreground">
                      {formatMeters(store.distanceM, locale)}
                    </Text>
                    {` · ${store.address}`}
                  </AppText>
                </View>
              </Pressable>
              <ActionButton
                isCompact
                variant="secondary"
                icon="navigate-outline"
                label="Directions"
                accessibilityLabel={`Directions to ${store.name}`}
                onPress={() => openUrl(getDirectionsUrl(store, Platform.OS))}
              />
            </View>
          ))}
        </PreferenceGroup>
        <ActionButton variant="secondary" icon="map-outline" {...findMoreAction} />
        <AppText variant="caption" tone="muted" className="text-center">
          Our list is a sample, so there may be closer stores.
        </AppText>
      </View>
    </ScrollView>
  );
});
