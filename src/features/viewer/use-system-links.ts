import { reportFailure } from "@/components/toast-host";
import { useAppDependencies } from "@/store/app-context";

interface SystemLinks {
  openBrowser(url: string): void;
  openUrl(url: string): void;
  openSettings(): void;
}

/** The system actions that leave the app, with a toast when one fails. */
export function useSystemLinks(): SystemLinks {
  const { systemActions } = useAppDependencies();
  return {
    openBrowser: (url) =>
      reportFailure(systemActions.openBrowser(url), "Couldn’t open the browser."),
    openUrl: (url) =>
      reportFailure(systemActions.openUrl(url), "No app on this device can open that."),
    openSettings: () => reportFailure(systemActions.openSettings(), "Couldn’t open settings."),
  };
}
