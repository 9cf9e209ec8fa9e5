import { act, fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import * as formatTime from "@/lib/format-time";
import { MINUTE_MS } from "@test/builders";
import {
  advanceTime,
  createTestDependencies,
  disconnectNetwork,
  getRowTitles,
  pressButton,
  renderApp,
  renderWithDeals,
  returnToForeground,
  selectDeals,
  submitText,
  typeText,
  type TestDependencies,
} from "@test/render-app";

async function pullToRefresh() {
  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await advanceTime();
}

async function publishLamp({ feedClient }: TestDependencies) {
  feedClient.setItems("beta", ["Lamp"]);
  await pullToRefresh();
}

function scrollList(y: number) {
  const size = { width: 400, height: 900 };
  fireEvent.scroll(screen.getByTestId("deal-list"), {
    nativeEvent: { contentOffset: { x: 0, y }, contentSize: size, layoutMeasurement: size },
  });
}

describe("rows", () => {
  it("shows the price, list price and discount", async () => {
    await renderWithDeals({ alpha: ["Kettle $30 (was $40)"] });
    expect(screen.getByTestId("deal-row")).toHaveTextContent(/\$30\$4025% offKettle/);
  });

  it("shows one row with +1 for a cross-posted deal", async () => {
    await renderWithDeals({ alpha: ["Kettle"], beta: ["Kettle"] });
    expect(screen.getByTestId("deal-row")).toHaveTextContent(/\+1/);
  });

  it("keeps ages current", async () => {
    await renderWithDeals({ alpha: ["Kettle"] });
    jest.setSystemTime(Date.now() + 5 * MINUTE_MS);
    await advanceTime(30_000);
    expect(screen.getByText("6m")).toBeOnTheScreen();
  });

  it("re-renders only the row whose state changes", async () => {
    await renderWithDeals({ alpha: ["Kettle", "Lamp", "Rug"] });
    // Each row formats its age once per render.
    const formatSpy = jest.spyOn(formatTime, "formatCompactAge");
    fireEvent.press(screen.getAllByRole("button", { name: "Save" })[1]);
    await advanceTime();
    expect(formatSpy).toHaveBeenCalledTimes(1);
  });
});

describe("arrivals", () => {
  it("lists new deals at once while the list is at the top", async () => {
    await publishLamp(await renderWithDeals({ alpha: ["Kettle"] }));
    expect(getRowTitles()).toEqual(["Kettle", "Lamp"]);
  });

  it.each([
    ["scrolled down", () => scrollList(50)],
    ["touching", () => fireEvent(screen.getByTestId("deal-list"), "touchStart")],
    ["selecting", () => selectDeals("Kettle")],
  ])("holds new deals back while the user is %s", async (_, interact) => {
    const dependencies = await renderWithDeals({ alpha: ["Kettle"] });
    await interact();
    await publishLamp(dependencies);
    expect(getRowTitles()).toEqual(["Kettle"]);
  });

  it.each([
    ["presses the new-deals button", () => pressButton("1 new deal")],
    ["returns to the top", () => scrollList(0)],
  ])("lists held deals when the user %s", async (_, interact) => {
    const dependencies = await renderWithDeals({ alpha: ["Kettle"] });
    scrollList(50);
    await publishLamp(dependencies);
    await interact();
    await advanceTime();
    expect(getRowTitles()).toEqual(["Kettle", "Lamp"]);
  });

  it("refreshes stale sources on return to the foreground", async () => {
    const { feedClient } = await renderWithDeals({});
    feedClient.setItems("beta", ["Lamp"]);
    jest.setSystemTime(Date.now() + 16 * MINUTE_MS);
    await returnToForeground();
    expect(getRowTitles()).toEqual(["Lamp"]);
  });
});

describe("source status", () => {
  it("shows one source when its chip is pressed", async () => {
    await renderWithDeals({ alpha: ["Kettle"], beta: ["Lamp"] });
    await pressButton("Beta, 1 deal");
    expect(getRowTitles()).toEqual(["Lamp"]);
  });

  it("explains a failure in the status sheet", async () => {
    const { feedClient } = await renderWithDeals({ beta: ["Lamp"] });
    feedClient.setFailure("beta", "rateLimited");
    await pullToRefresh();
    await pressButton(/1 source failed/);
    expect(screen.getByText(/^Rate limited\. Showing its deals from/)).toBeOnTheScreen();
  });

  it("recovers with Try again after every source failed", async () => {
    const dependencies = createTestDependencies();
    dependencies.feedClient.setFailure("alpha", "serverError");
    dependencies.feedClient.setFailure("beta", "timeout");
    await renderApp(dependencies);
    dependencies.feedClient.setItems("alpha", ["Kettle"]);
    await pressButton("Try again");
    expect(getRowTitles()).toEqual(["Kettle"]);
  });

  it("shows the offline banner above cached deals", async () => {
    await disconnectNetwork(await renderWithDeals({ alpha: ["Kettle"] }));
    expect(screen.getByText(/^Offline – showing cached deals from \d/)).toBeOnTheScreen();
  });

  it("shows No connection when launched offline without a cache", async () => {
    const dependencies = createTestDependencies();
    dependencies.networkMonitor.setConnectionType("offline");
    await renderApp(dependencies);
    expect(screen.getByText("No connection")).toBeOnTheScreen();
  });
});

describe("filters", () => {
  beforeEach(async () => {
    await renderWithDeals({ alpha: ["Kettle $30", "Lamp $80"] });
    await pressButton("Filters");
  });

  it("hides the list from screen readers while the sheet is open", () => {
    expect(getRowTitles()).toEqual([]);
  });

  it("counts the deals under the max price", async () => {
    await typeText("No limit", "50");
    expect(screen.getByText("Show 1 deal")).toBeOnTheScreen();
  });

  it("reports a max price that is not an amount", async () => {
    await typeText("No limit", "1.2.3");
    expect(screen.getByText("Enter an amount, like 49.99")).toBeOnTheScreen();
  });

  it("counts the deals without a muted word", async () => {
    await submitText("Add a word or a store", "LAMP");
    expect(screen.getByText("Show 1 deal")).toBeOnTheScreen();
  });
});

it("opens Scan with the query of an empty search", async () => {
  await renderWithDeals({ alpha: ["Lamp"] });
  await typeText("Search all sources", "kettle");
  await pressButton("Check prices");
  expect(screen.getByText("Steel Kettle")).toBeOnTheScreen();
});

it("offers the last query in an empty, focused search field", async () => {
  await renderWithDeals({ alpha: ["Kettle", "Lamp"] });
  fireEvent(screen.getByPlaceholderText("Search all sources"), "focus");
  await typeText("Search all sources", "lamp");
  await typeText("Search all sources", "");
  await pressButton("Search again for lamp");
  expect(getRowTitles()).toEqual(["Lamp"]);
});
