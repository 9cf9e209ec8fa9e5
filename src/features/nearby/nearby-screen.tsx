import { useLocalSearchParams } from "expo-router";
import { when } from "mobx";
import { observer } from "mobx-react-lite";
import { useEffect, useState, type ReactNode } from "react";

import { InputField } from "@/components/input-field";
import { ScreenFrame } from "@/components/screen-frame";
import { StackHeader } from "@/components/screen-headers";
import { TwoPaneLayout } from "@/components/two-pane-layout";
import { useOnForeground } from "@/lib/use-foreground";
import { useAppDependencies } from "@/store/app-context";
import { NearbyStore } from "@/store/nearby-store";

import { NearbyMap } from "./nearby-map";
import { NearbyResults } from "./nearby-results";

export const NearbyScreen = observer(function NearbyScreen(): ReactNode {
  const { storeFinder, locationProvider } = useAppDependencies();
  const { query = "" } = useLocalSearchParams<{ query?: string }>();
  const [nearby] = useState(() => new NearbyStore(storeFinder, locationProvider, query));

  // An online-only merchant has no stores, so it causes no permission prompt.
  useEffect(() => when(() => !nearby.onlineOnlyMerchant, nearby.locateDevice), [nearby]);
  useOnForeground(nearby.recheckPermission);

  return (
    <ScreenFrame isFullWidth>
      <TwoPaneLayout
        detail={<NearbyMap nearby={nearby} className="mx-3 mb-safe-or-3 mt-2 flex-1" />}
      >
        <StackHeader title="Nearby stores" />
        <InputField
          icon="search"
          placeholder="Store name"
          returnKeyType="search"
          value={nearby.query}
          onChangeText={nearby.setQuery}
          className="mx-3"
        />
        <NearbyResults nearby={nearby} />
      </TwoPaneLayout>
    </ScreenFrame>
  );
});
