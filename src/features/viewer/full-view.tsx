import { useIsFocused } from "expo-router";
import { observer } from "mobx-react-lite";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { ProgressLine } from "@/components/progress-line";
import { StateMessage } from "@/components/state-message";
import { getDisplayHost } from "@/domain/url/http-url";
import type { Deal } from "@/models/deal";
import { useAppDependencies, useAppStores } from "@/store/app-context";

/** Below this progress a page is usually still blank. */
const FIRST_CONTENT_PROGRESS = 0.5;

interface FullViewProps {
  deal: Deal;
  onShowPreview: () => void;
}

function OnlinePage({ deal, onShowPreview }: FullViewProps): ReactNode {
  const { WebPage } = useAppDependencies();
  const isFocused = useIsFocused();
  const [progress, setProgress] = useState(0);
  const [status, setStatus] = useState<"blank" | "visible" | "failed">("blank");
  const host = getDisplayHost(deal.url);

  function updateProgress(nextProgress: number): void {
    setProgress(nextProgress);
    if (nextProgress < FIRST_CONTENT_PROGRESS) return;
    setStatus((currentStatus) => (currentStatus === "blank" ? "visible" : currentStatus));
  }

  if (status === "failed") {
    return (
      <StateMessage
        icon="alert-circle-outline"
        title="Couldn’t load this page"
        description={`${host} didn’t respond. Try again, or open it in your browser.`}
        action={{ label: "Try again", onPress: () => setStatus("blank") }}
        secondaryAction={{ label: "Show preview", onPress: onShowPreview }}
      />
    );
  }
  return (
    <>
      <ProgressLine progress={progress < 1 ? progress : null} />
      <View className="flex-1">
        <WebPage
          url={deal.url}
          isFocused={isFocused}
          onProgress={updateProgress}
          onError={() => setStatus("failed")}
        />
        {status === "blank" && (
          <View className="absolute inset-0 bg-background">
            <StateMessage icon="spinner" title={`Loading ${host}`} />
          </View>
        )}
      </View>
    </>
  );
}

export const FullView = observer(function FullView({
  deal,
  onShowPreview,
}: FullViewProps): ReactNode {
  const { network } = useAppStores();
  if (!network.isOffline) return <OnlinePage deal={deal} onShowPreview={onShowPreview} />;
  return (
    <StateMessage
      icon="cloud-offline-outline"
      title="You’re offline"
      description={`Full view needs a connection.${deal.supportsPreview ? " The preview is stored on this device." : ""}`}
      action={{
        label: deal.supportsPreview ? "Show preview" : "Show details",
        onPress: onShowPreview,
      }}
    />
  );
});
