import { router, type ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";

import { ScreenFrame } from "@/components/screen-frame";
import { StateMessage } from "@/components/state-message";

import { UiProviders } from "./ui-providers";

export function StorageErrorScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <ScreenFrame>
      <StateMessage
        icon="server-outline"
        title="Couldn’t open your deals"
        description="Nothing has been deleted. Free up some storage or update Salewire, then try again."
        action={{ label: "Try again", onPress: onRetry }}
      />
    </ScreenFrame>
  );
}

/** Replaces the root layout, so it mounts the providers itself. */
export function UnexpectedErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <UiProviders>
      <ScreenFrame>
        <StateMessage
          icon="alert-circle-outline"
          title="Something went wrong"
          description="Salewire ran into a problem. Your saved deals are safe."
          action={{ label: "Reload Salewire", onPress: () => void retry() }}
        />
      </ScreenFrame>
    </UiProviders>
  );
}

export function UnknownRouteScreen(): ReactNode {
  return (
    <ScreenFrame>
      <StateMessage
        icon="compass-outline"
        title="Page not found"
        description="That link doesn’t lead anywhere in Salewire."
        action={{ label: "Browse deals", onPress: () => router.dismissTo("/") }}
      />
    </ScreenFrame>
  );
}
