import { router } from "expo-router";
import { observer } from "mobx-react-lite";
import type { ReactNode } from "react";
import { View } from "react-native";

import { BottomFade } from "@/components/bottom-fade";
import { SkeletonRows } from "@/components/skeleton-rows";
import { StateMessage, type StateMessageProps } from "@/components/state-message";
import { showToast } from "@/components/toast-host";
import { formatQuantity } from "@/lib/format-number";
import { ERROR_REASON_LABELS } from "@/lib/format-text";
import { useAppStores } from "@/store/app-context";
import type { AppStores } from "@/store/app-stores";
import type { DealListStore, SourceProgress } from "@/store/deal-list-store";
import type { SearchSession } from "@/store/search-session";

import { checkPrices, searchAllSources } from "./query-navigation";

const SKELETON_ROW_COUNT = 10;

function describeEmptySearch(
  list: DealListStore,
  session: SearchSession,
  stores: AppStores,
): StateMessageProps {
  if (session.hasCacheError) {
    return {
      icon: "alert-circle-outline",
      title: "Couldn’t search your deals",
      action: { label: "Try again", onPress: () => void list.reloadDeals() },
    };
  }
  if (list.kind === "saved") {
    return {
      icon: "search-outline",
      title: `No saved deals for “${session.query}”`,
      description: "Try fewer words, or look beyond what you’ve saved.",
      action: {
        label: "Search all sources",
        onPress: () => searchAllSources(stores, list.search.query),
      },
    };
  }
  const scope = stores.network.isOffline
    ? "You’re offline, so we only looked in cached deals."
    : `We looked in ${formatQuantity(list.search.searchedSourceCount, "source")}.`;
  return {
    icon: "search-outline",
    title: `No deals for “${session.query}”`,
    description: `${scope} Try fewer words, or check what it sells for.`,
    action: { label: "Check prices", onPress: () => checkPrices(stores, list.search.query) },
  };
}

function describeEmptySource(
  list: DealListStore,
  { source, errorReason }: SourceProgress,
): StateMessageProps {
  const showAllSources = { label: "Show all sources", onPress: () => list.selectSource(null) };
  if (!errorReason) {
    return {
      icon: "pricetag-outline",
      title: `No deals from ${source.name}`,
      action: showAllSources,
    };
  }
  return {
    icon: "alert-circle-outline",
    title: `Couldn’t load ${source.name}`,
    description: `${ERROR_REASON_LABELS[errorReason]}. Your other sources aren’t affected.`,
    action: { label: "Try again", onPress: () => void list.reloadDeals() },
    secondaryAction: showAllSources,
  };
}

/** Returns null while deals may still arrive. */
function describeEmptyFeed(list: DealListStore, { network }: AppStores): StateMessageProps | null {
  const reloadDeals = (): void => void list.reloadDeals();
  const editSources = { label: "Edit sources", onPress: () => router.navigate("/sources") };

  async function checkConnection(): Promise<void> {
    await network.checkConnection();
    if (network.isOffline) showToast("Still offline");
  }

  if (network.isOffline) {
    return {
      icon: "cloud-offline-outline",
      title: "No connection",
      description: "Today’s deals will load as soon as you’re back online.",
      action: { label: "Try again", onPress: () => void checkConnection() },
    };
  }
  if (list.failedSourceCount === list.sources.length) {
    return {
      icon: "alert-circle-outline",
      title: "Couldn’t load deals",
      description: "None of your sources could be reached. Check your connection and try again.",
      action: { label: "Try again", onPress: reloadDeals },
      secondaryAction: editSources,
    };
  }
  if (list.isWaitingForWifi) {
    return {
      icon: "wifi-outline",
      title: "Waiting for Wi-Fi",
      description: "These deals download on Wi-Fi. You can get them now with mobile data.",
      action: { label: "Refresh now", onPress: reloadDeals },
    };
  }
  if (list.sources.every(({ lastStatus }) => lastStatus === "pending")) return null;
  return {
    icon: "pricetag-outline",
    title: "No deals right now",
    description: "Refresh, or switch on more sources.",
    action: { label: "Refresh now", onPress: reloadDeals },
    secondaryAction: editSources,
  };
}

interface EmptyListProps {
  list: DealListStore;
  /** The tab's own reason for having no rows while it is not searching. */
  message?: StateMessageProps;
}

function describeEmptyList(
  { list, message }: EmptyListProps,
  stores: AppStores,
): StateMessageProps | null {
  const selectedSource = list.sourceProgress.find(
    ({ source }) => source.id === list.selectedSourceId,
  );
  if (selectedSource)
    return selectedSource.isPending ? null : describeEmptySource(list, selectedSource);
  if (list.pendingSourceCount > 0) return null;
  if (list.search.session) return describeEmptySearch(list, list.search.session, stores);
  return message ?? describeEmptyFeed(list, stores);
}

/** Says why a list has no rows, or shows a skeleton while rows may still arrive. */
export const EmptyList = observer(function EmptyList(props: EmptyListProps): ReactNode {
  const message = describeEmptyList(props, useAppStores());
  if (message) return <StateMessage {...message} />;
  return (
    <View className="flex-1 overflow-hidden px-3">
      <SkeletonRows rowCount={SKELETON_ROW_COUNT} accessibilityLabel="Loading deals" />
      <BottomFade />
    </View>
  );
});
