import { observer } from "mobx-react-lite";
import { useRef, type ReactNode } from "react";
import { Keyboard, View } from "react-native";

import { ModalSheet, type SheetRef } from "@/components/modal-sheet";
import { NoticeBanner } from "@/components/notice-banner";
import { ProgressLine } from "@/components/progress-line";
import { formatClockTime } from "@/lib/format-time";
import { useAppDependencies, useAppStores } from "@/store/app-context";
import type { DealListStore } from "@/store/deal-list-store";

import { SourceChips } from "./source-chips";
import { SourceStatusSheet } from "./source-status-sheet";
import { StatusLine } from "./status-line";

/** The source chips, status line and progress line of a fetched list, or its offline banner. */
export const ListStatus = observer(function ListStatus({
  list,
}: {
  list: DealListStore;
}): ReactNode {
  const { network, clock } = useAppStores();
  const { locale } = useAppDependencies();
  const sheetRef: SheetRef = useRef(null);

  if (network.isOffline) {
    const cachedAt = list.lastFetchedAt ?? list.allGroups[0]?.primary.fetchedAt;
    if (!cachedAt) return null;
    return (
      <>
        <NoticeBanner
          icon="cloud-offline-outline"
          message={`Offline – showing cached deals from ${formatClockTime(cachedAt, clock.now, locale)}`}
        />
        {list.selectedSourceId !== null && <SourceChips list={list} />}
      </>
    );
  }

  const { sourceProgress, pendingSourceCount } = list;
  if (sourceProgress.length === 0) return null;

  function openSheet(): void {
    Keyboard.dismiss();
    sheetRef.current?.present();
  }

  return (
    <>
      {list.isWaitingForWifi && (
        <NoticeBanner icon="wifi-outline" message="Waiting for Wi-Fi – pull down to refresh now" />
      )}
      <SourceChips list={list} />
      <StatusLine list={list} onPress={openSheet} />
      <View className="-mb-0.5 px-3">
        <ProgressLine
          progress={pendingSourceCount > 0 ? 1 - pendingSourceCount / sourceProgress.length : null}
        />
      </View>
      <ModalSheet sheetRef={sheetRef}>
        <SourceStatusSheet list={list} onClose={() => sheetRef.current?.dismiss()} />
      </ModalSheet>
    </>
  );
});
