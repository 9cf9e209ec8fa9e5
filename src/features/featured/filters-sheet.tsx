import { observer } from "mobx-react-lite";
import { useState, type ReactNode } from "react";
import { Keyboard, View } from "react-native";

import { ActionButton } from "@/components/action-button";
import { ChipButton } from "@/components/chip-button";
import { Icon } from "@/components/icon";
import { InputField } from "@/components/input-field";
import { LabeledSection } from "@/components/labeled-section";
import { PreferenceGroup, PreferenceRow } from "@/components/preference-group";
import { SegmentedControl } from "@/components/segmented-control";
import { SheetLayout } from "@/components/sheet-layout";
import { ToggleSwitch } from "@/components/toggle-switch";
import { addMutedPhrase, NO_FILTERS, parseTypedPriceCents } from "@/domain/deal/filter-deals";
import { formatQuantity } from "@/lib/format-number";
import type { Region } from "@/models/source";
import { useAppStores } from "@/store/app-context";

import { useChangeFilters } from "./use-change-filters";

const REGION_OPTIONS: { value: Region | "both"; label: string }[] = [
  { value: "both", label: "Both" },
  { value: "US", label: "US" },
  { value: "CA", label: "Canada" },
];

/** Each change applies at once, so the footer shows how many deals remain. */
export const FiltersSheet = observer(function FiltersSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactNode {
  const { filters, lists } = useAppStores();
  const changeFilters = useChangeFilters();
  const { region, unreadOnly, maxPriceCents, mutedPhrases } = filters.values;
  const [priceText, setPriceText] = useState(
    maxPriceCents === null ? "" : `${maxPriceCents / 100}`,
  );
  const [phraseText, setPhraseText] = useState("");
  const isPriceInvalid = priceText !== "" && maxPriceCents === null;

  function changePrice(text: string): void {
    setPriceText(text);
    changeFilters({ maxPriceCents: parseTypedPriceCents(text) });
  }

  function submitPhrase(): void {
    changeFilters({ mutedPhrases: addMutedPhrase(mutedPhrases, phraseText) });
    setPhraseText("");
  }

  function resetFilters(): void {
    changeFilters(NO_FILTERS);
    setPriceText("");
    setPhraseText("");
  }

  function showDeals(): void {
    submitPhrase();
    Keyboard.dismiss();
    onClose();
  }

  return (
    <SheetLayout
      title="Filters"
      titleAction={{ label: "Reset", onPress: resetFilters }}
      footer={
        <ActionButton
          label={`Show ${formatQuantity(lists.featured.groups.length, "deal")}`}
          onPress={showDeals}
        />
      }
    >
      <View className="gap-4 py-1">
        <LabeledSection label="Region">
          <SegmentedControl
            isFullWidth
            options={REGION_OPTIONS}
            value={region ?? "both"}
            onChange={(value) => changeFilters({ region: value === "both" ? null : value })}
          />
        </LabeledSection>

        <PreferenceGroup>
          <PreferenceRow
            icon="eye-outline"
            title="Unread only"
            description="Hide deals you have opened"
            trailing={
              <ToggleSwitch
                label="Unread only"
                isOn={unreadOnly}
                onChange={(isOn) => changeFilters({ unreadOnly: isOn })}
              />
            }
          />
          <PreferenceRow
            icon="pricetag-outline"
            title="Max price"
            description={
              isPriceInvalid ? "Enter an amount, like 49.99" : "In each deal’s own currency"
            }
            descriptionTone={isPriceInvalid ? "danger" : "muted"}
            trailing={
              <InputField
                isInSheet
                accessibilityLabel="Max price"
                placeholder="No limit"
                inputMode="decimal"
                returnKeyType="done"
                isInvalid={isPriceInvalid}
                value={priceText}
                onChangeText={changePrice}
                className="w-26"
              />
            }
          />
        </PreferenceGroup>

        <LabeledSection label="Muted words and stores">
          <InputField
            isInSheet
            icon="add"
            placeholder="Add a word or a store"
            returnKeyType="done"
            value={phraseText}
            onChangeText={setPhraseText}
            onSubmitEditing={submitPhrase}
          />
          {mutedPhrases.length > 0 && (
            <View className="flex-row flex-wrap gap-1.5">
              {mutedPhrases.map((phrase) => (
                <ChipButton
                  key={phrase}
                  label={phrase}
                  accessibilityLabel={`Unmute ${phrase}`}
                  trailing={<Icon name="close" size={16} tone="default" />}
                  onPress={() =>
                    changeFilters({
                      mutedPhrases: mutedPhrases.filter((other) => other !== phrase),
                    })
                  }
                />
              ))}
            </View>
          )}
        </LabeledSection>
      </View>
    </SheetLayout>
  );
});
