import { router } from "expo-router";
import { cn } from "heroui-native/utils";
import { observer } from "mobx-react-lite";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { ActionButton } from "@/components/action-button";
import { BottomBar } from "@/components/bottom-bar";
import { HeaderIconButton } from "@/components/header-buttons";
import { NavigateBackButton } from "@/components/screen-headers";
import { SegmentedControl } from "@/components/segmented-control";
import { reportFailure } from "@/components/toast-host";
import { useDealActions } from "@/features/deal-list/use-deal-actions";
import type { DealGroup } from "@/models/deal";
import { useAppDependencies, useAppStores } from "@/store/app-context";

import { DealPreview } from "./deal-preview";
import { FullView } from "./full-view";
import { useSystemLinks } from "./use-system-links";
import { useViewedGroup } from "./use-viewed-group";

type ViewerMode = "preview" | "fullView";

const MODE_OPTIONS: { value: ViewerMode; label: string }[] = [
  { value: "preview", label: "Preview" },
  { value: "fullView", label: "Full view" },
];

interface DealViewerProps {
  /** Read once; give the viewer a new key to open another group. */
  openedGroup: DealGroup;
  /** Whether the viewer is the second pane of a list rather than a screen. */
  isPane?: boolean;
}

export const DealViewer = observer(function DealViewer({
  openedGroup,
  isPane = false,
}: DealViewerProps): ReactNode {
  const { states, network } = useAppStores();
  const { systemActions } = useAppDependencies();
  const { toggleSaved } = useDealActions();
  const { openBrowser } = useSystemLinks();
  const [group, showDeal] = useViewedGroup(openedGroup);
  const deal = group.primary;
  const [mode, setMode] = useState<ViewerMode>(
    deal.supportsPreview || network.isOffline ? "preview" : "fullView",
  );
  const isSaved = states.getDisplayState(group) === "saved";

  function findStores(): void {
    router.navigate({ pathname: "/nearby", params: { query: deal.merchant ?? deal.shortTitle } });
  }

  function shareDeal(): void {
    reportFailure(
      systemActions.shareText(`${deal.title}\n${deal.url}`),
      "Couldn’t share this deal.",
    );
  }

  return (
    <View testID="deal-viewer" className="flex-1">
      <View className="min-h-13 w-full max-w-170 flex-row items-center gap-1.5 self-center px-3">
        <View className="min-w-9 flex-1">{!isPane && <NavigateBackButton />}</View>
        <SegmentedControl options={MODE_OPTIONS} value={mode} onChange={setMode} />
        <View
          className={cn(
            "flex-1 flex-row justify-end gap-1.5",
            mode === "fullView" && "min-w-[78px]",
          )}
        >
          {mode === "fullView" && (
            <HeaderIconButton
              icon="location-outline"
              label="Find nearby stores"
              onPress={findStores}
            />
          )}
          <HeaderIconButton icon="share-outline" label="Share" onPress={shareDeal} />
        </View>
      </View>
      {mode === "preview" ? (
        <DealPreview
          key={deal.id}
          group={group}
          onShowDeal={showDeal}
          onFindStores={findStores}
          onShowFullView={() => setMode("fullView")}
        />
      ) : (
        <FullView deal={deal} onShowPreview={() => setMode("preview")} />
      )}
      <BottomBar isAboveTabBar={isPane}>
        <ActionButton
          variant="secondary"
          icon={isSaved ? "bookmark" : "bookmark-outline"}
          iconTone={isSaved ? "saved" : undefined}
          label={isSaved ? "Unsave" : "Save"}
          onPress={() => toggleSaved(group)}
          className="w-[38%]"
        />
        <ActionButton
          label="Open in browser"
          trailingIcon="open-outline"
          onPress={() => openBrowser(deal.url)}
          className="flex-1"
        />
      </BottomBar>
    </View>
  );
});
