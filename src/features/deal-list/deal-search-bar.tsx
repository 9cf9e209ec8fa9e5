import { observer } from "mobx-react-lite";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { ChipButton } from "@/components/chip-button";
import { Icon } from "@/components/icon";
import { InputField } from "@/components/input-field";
import { NoticeBanner } from "@/components/notice-banner";
import { useAppStores } from "@/store/app-context";
import type { DealSearchStore } from "@/store/deal-search-store";

interface DealSearchBarProps {
  search: DealSearchStore;
  placeholder: string;
}

export const DealSearchBar = observer(function DealSearchBar({
  search,
  placeholder,
}: DealSearchBarProps): ReactNode {
  const { lastSearchQuery } = useAppStores().settings;
  const [isFocused, setIsFocused] = useState(false);

  return (
    <>
      <InputField
        icon="search"
        placeholder={placeholder}
        returnKeyType="search"
        value={search.text}
        hint={search.isQueryTooShort ? "Type one more character" : undefined}
        onChangeText={(text) => search.setText(text)}
        onSubmitEditing={() => search.flushSearch()}
        onFocusChange={setIsFocused}
        className="mx-3"
      />
      {isFocused && search.text === "" && lastSearchQuery !== null && (
        <View className="px-3 pt-2">
          <ChipButton
            label={lastSearchQuery}
            accessibilityLabel={`Search again for ${lastSearchQuery}`}
            leading={<Icon name="time-outline" size={16} />}
            onPress={() => void search.submitSearch(lastSearchQuery)}
          />
        </View>
      )}
      {search.session?.isShortened && (
        <NoticeBanner
          icon="information-circle-outline"
          message={`No exact match, so we searched for “${search.session.query}”`}
        />
      )}
    </>
  );
});
