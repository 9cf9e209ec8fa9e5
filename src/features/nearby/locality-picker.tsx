import { observer } from "mobx-react-lite";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { InputField } from "@/components/input-field";
import { PreferenceGroup, PreferenceRow } from "@/components/preference-group";
import { StateMessage, type StateMessageProps } from "@/components/state-message";
import { useSystemLinks } from "@/features/viewer/use-system-links";
import type { NearbyStore } from "@/store/nearby-store";

/** Shorter text may be the start of a ZIP code, so it is not reported as unknown. */
const MIN_UNKNOWN_LENGTH = 5;

const LocalityPrompt = observer(function LocalityPrompt({
  nearby,
}: {
  nearby: NearbyStore;
}): ReactNode {
  const { openSettings } = useSystemLinks();
  const text = nearby.localityText.trim();
  const locateDevice = (): void => void nearby.locateDevice();

  function describePosition(): Pick<StateMessageProps, "description" | "action"> {
    switch (nearby.position.status) {
      case "denied":
        return {
          description: "Location is off. Type a city or postcode, or allow location in settings.",
          action: { label: "Open settings", onPress: openSettings },
        };
      case "unavailable":
        return {
          description: "We couldn’t find your location. Type a city or postcode, or try again.",
          action: { label: "Try again", onPress: locateDevice },
        };
      default:
        return {
          description: "Type a city or postcode in the US or Canada.",
          action: { label: "Use my location", onPress: locateDevice },
        };
    }
  }

  if (text.length >= MIN_UNKNOWN_LENGTH) {
    return (
      <StateMessage
        icon="help-circle-outline"
        title={`Couldn’t find “${text}”`}
        description="Check the spelling, or try a postcode or a larger city in the US or Canada."
      />
    );
  }
  return (
    <StateMessage icon="navigate-outline" title="Where are you shopping?" {...describePosition()} />
  );
});

export const LocalityPicker = observer(function LocalityPicker({
  nearby,
}: {
  nearby: NearbyStore;
}): ReactNode {
  const matches = nearby.localityMatches;
  return (
    <>
      <InputField
        autoFocus
        icon="location-outline"
        placeholder="City or postcode"
        returnKeyType="search"
        value={nearby.localityText}
        onChangeText={nearby.setLocalityText}
        onSubmitEditing={nearby.submitLocalityText}
        className="mx-3 mt-3"
      />
      {matches.length === 0 ? (
        <LocalityPrompt nearby={nearby} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="px-3 py-4">
          <PreferenceGroup label={matches.length > 1 ? "Which one?" : undefined}>
            {matches.map((locality) => (
              <PreferenceRow
                key={locality.label}
                icon="location-outline"
                title={locality.label}
                onPress={() => nearby.chooseLocality(locality)}
              />
            ))}
          </PreferenceGroup>
        </ScrollView>
      )}
    </>
  );
});
