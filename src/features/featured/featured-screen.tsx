import { observer } from "mobx-react-lite";
import { useRef, type ReactNode } from "react";
import { Keyboard } from "react-native";

import { BrandMark } from "@/components/brand-mark";
import { HeaderButton } from "@/components/header-buttons";
import { ModalSheet, type SheetRef } from "@/components/modal-sheet";
import { TabHeader } from "@/components/screen-headers";
import type { StateMessageProps } from "@/components/state-message";
import { NO_FILTERS } from "@/domain/deal/filter-deals";
import { DealListScreen } from "@/features/deal-list/deal-list-screen";
import { useAppStores } from "@/store/app-context";

import { FiltersSheet } from "./filters-sheet";
import { useChangeFilters } from "./use-change-filters";

export const FeaturedScreen = observer(function FeaturedScreen(): ReactNode {
  const { lists, filters } = useAppStores();
  const changeFilters = useChangeFilters();
  const sheetRef: SheetRef = useRef(null);
  const list = lists.featured;
  const hasFilters = filters.activeCount > 0;

  function openFilters(): void {
    Keyboard.dismiss();
    sheetRef.current?.present();
  }

  const filteredOutMessage: StateMessageProps = {
    icon: "options-outline",
    title: "No deals match your filters",
    description: "Loosen a filter to see more of today’s deals.",
    action: { label: "Reset filters", onPress: () => changeFilters(NO_FILTERS) },
    secondaryAction: { label: "Edit filters", onPress: openFilters },
  };
  // A search ignores the filters, so their button is hidden meanwhile.
  const filtersButton = !list.search.session && (
    <HeaderButton
      icon="options-outline"
      label={hasFilters ? `Filters · ${filters.activeCount}` : "Filters"}
      isActive={hasFilters}
      onPress={openFilters}
    />
  );

  return (
    <>
      <DealListScreen
        list={list}
        header={<TabHeader title="Salewire" leading={<BrandMark />} trailing={filtersButton} />}
        searchPlaceholder="Search all sources"
        emptyMessage={hasFilters && list.lastFetchedAt ? filteredOutMessage : undefined}
      />
      <ModalSheet sheetRef={sheetRef}>
        <FiltersSheet onClose={() => sheetRef.current?.dismiss()} />
      </ModalSheet>
    </>
  );
});
