export { AppShell as default } from "@/features/shell/app-shell";
export { UnexpectedErrorScreen as ErrorBoundary } from "@/features/shell/failure-screens";

// Puts the tabs beneath a screen that is opened by a link, so that Back has a destination.
export const unstable_settings = { anchor: "(tabs)" };
