import { reportFailure } from "@/components/toast-host";
import { useAppDependencies } from "@/store/app-context";

/** Returns a function that opens an http(s) URL in the browser. */
export function useOpenLink(): (url: string) => void {
  const { systemActions } = useAppDependencies();
  return (url) => reportFailure(systemActions.openBrowser(url), "Couldn’t open the browser.");
}
