import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { AppState, Dimensions, Text } from "react-native";

import { bundledStoreFinder } from "@/api/store-finder";
import type { AppDependencies } from "@/models/dependencies";
import type { ScannedCode } from "@/models/scanner";
import type { SourceDefinition } from "@/models/source";
import { AppDependenciesProvider } from "@/store/app-context";

import { createStoreDependencies, type ItemsByKey } from "./store-dependencies";

const TORONTO = { lat: 43.65, lng: -79.38 };

export function setWindowWidth(width: number): void {
  act(() => Dimensions.set({ window: { width, height: 844, scale: 2, fontScale: 1 } }));
}

beforeEach(() => setWindowWidth(390));

export function createTestDependencies(itemsByKey: ItemsByKey = {}, sources?: SourceDefinition[]) {
  return {
    ...createStoreDependencies(itemsByKey, sources),
    storeFinder: bundledStoreFinder,
    locale: { languageTag: "en-US", regionCode: "US" },
    systemActions: {
      shareText: jest.fn().mockResolvedValue(undefined),
      openBrowser: jest.fn().mockResolvedValue(undefined),
      openUrl: jest.fn().mockResolvedValue(undefined),
      openSettings: jest.fn().mockResolvedValue(undefined),
      playHaptic: jest.fn(),
      setColorScheme: jest.fn(),
    },
    locationProvider: {
      getPosition: jest.fn().mockResolvedValue({ status: "located", coordinates: TORONTO }),
      hasPermission: jest.fn().mockResolvedValue(true),
    },
    scanner: {
      Viewfinder: jest.fn().mockReturnValue(null),
      hasPermission: jest.fn().mockReturnValue(false),
      requestPermission: jest.fn().mockResolvedValue(true),
    },
    WebPage: jest.fn(({ url }) => <Text>Page at {url}</Text>),
  } satisfies AppDependencies;
}

export type TestDependencies = ReturnType<typeof createTestDependencies>;

/** Runs pending promises and the timers of the next `durationMs`. */
export async function advanceTime(durationMs = 50): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderApp(dependencies: TestDependencies, initialUrl = "/") {
  renderRouter("src/app", {
    initialUrl,
    wrapper: ({ children }) => (
      <AppDependenciesProvider value={dependencies}>{children}</AppDependenciesProvider>
    ),
  });
  // The first pass opens the stores, and the second completes the launch refresh.
  await advanceTime();
  await advanceTime();
  return dependencies;
}

export function renderWithDeals(itemsByKey: ItemsByKey, initialUrl?: string) {
  return renderApp(createTestDependencies(itemsByKey), initialUrl);
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export const pressButton = (name: string | RegExp) => pressControl("button", name);
export const pressTab = (name: string) => pressControl("tab", name);

export function getDealRow(title: string) {
  return screen.getByLabelText(new RegExp(`^${title}, .*(read|saved)$`));
}

export async function pressDeal(title: string): Promise<void> {
  fireEvent.press(getDealRow(title));
  await advanceTime();
}

/** The gesture needs native measurement, so this fires its result. e2e/ performs the real swipe. */
export async function swipeDealAway(title: string): Promise<void> {
  fireEvent(getDealRow(title), "swipeableWillOpen");
  await advanceTime();
}

export async function selectDeals(firstTitle: string, ...otherTitles: string[]): Promise<void> {
  fireEvent(getDealRow(firstTitle), "longPress");
  await advanceTime();
  for (const title of otherTitles) await pressDeal(title);
}

/** Sorted, because FlashList's recycled cells are not in display order in the tree. */
export function getRowTitles(): string[] {
  const rows = screen.queryAllByLabelText(/, (unread|read|saved)$/);
  return rows.map(({ props }) => props.accessibilityLabel.split(",")[0]).sort();
}

export async function typeText(placeholder: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(screen.getByPlaceholderText(placeholder), text);
  await advanceTime(350);
}

export async function submitText(placeholder: string | RegExp, text: string): Promise<void> {
  await typeText(placeholder, text);
  fireEvent(screen.getByPlaceholderText(placeholder), "submitEditing");
  await advanceTime();
}

export async function scanCode({ scanner }: TestDependencies, code: ScannedCode): Promise<void> {
  act(() => scanner.Viewfinder.mock.lastCall[0].onScan(code));
  await advanceTime();
}

export async function disconnectNetwork({ networkMonitor }: TestDependencies): Promise<void> {
  act(() => networkMonitor.setConnectionType("offline"));
  await advanceTime();
}

export async function returnToForeground(): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    (_, index) => results[index]?.value.remove.mock.calls.length === 0,
  );
  act(() => activeCalls.forEach(([, listener]) => listener("active")));
  await advanceTime();
}
