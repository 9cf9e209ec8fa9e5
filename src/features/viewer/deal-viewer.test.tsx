import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildSource } from "@test/builders";
import {
  advanceTime,
  createTestDependencies,
  disconnectNetwork,
  getDealRow,
  pressButton,
  pressControl,
  pressDeal,
  pressTab,
  renderApp,
  renderWithDeals,
  setWindowWidth,
  typeText,
} from "@test/render-app";

const KETTLE = {
  title: "Kettle $30 + Free S&H",
  link: "https://alpha.example/kettle?utm_source=rss",
  description:
    '<a href="https://shop.example/">Shop</a> <a href="javascript:alert(1)">Trap</a><script>steal()</script>',
};

async function openKettle() {
  const dependencies = await renderWithDeals({ alpha: [KETTLE] });
  await pressDeal("Kettle");
  return dependencies;
}

function renderWithoutPreviews() {
  return renderApp(
    createTestDependencies({ alpha: [KETTLE] }, [buildSource("alpha", { supportsPreview: false })]),
  );
}

it("shares the title and link as published", async () => {
  const { systemActions } = await openKettle();
  await pressButton("Share");
  expect(systemActions.shareText).toHaveBeenCalledWith(`${KETTLE.title}\n${KETTLE.link}`);
});

it("opens the link as published in the browser", async () => {
  const { systemActions } = await openKettle();
  await pressButton("Open in browser");
  expect(systemActions.openBrowser).toHaveBeenCalledWith(KETTLE.link);
});

it("opens an http link of the preview in the browser", async () => {
  const { systemActions } = await openKettle();
  await pressControl("link", "Shop");
  expect(systemActions.openBrowser).toHaveBeenCalledWith("https://shop.example/");
});

it("renders a javascript: link as plain text", async () => {
  const { systemActions } = await openKettle();
  fireEvent.press(screen.getByText("Trap"));
  expect(systemActions.openBrowser).not.toHaveBeenCalled();
});

it("opens one viewer for a double tap", async () => {
  await renderWithDeals({ alpha: [KETTLE] });
  const row = getDealRow("Kettle");
  act(() => {
    fireEvent.press(row);
    fireEvent.press(row);
  });
  await advanceTime();
  expect(screen.getAllByTestId("deal-viewer", { includeHiddenElements: true })).toHaveLength(1);
});

it("switches to the post of another source", async () => {
  await renderWithDeals({ alpha: [KETTLE], beta: [{ ...KETTLE, description: "Beta’s review" }] });
  await pressDeal("Kettle");
  await pressButton(/Beta/);
  expect(screen.getByText("Beta’s review")).toBeOnTheScreen();
});

it("opens a remote search result", async () => {
  const source = buildSource("alpha", { searchUrl: "https://alpha.example/?q={query}" });
  await renderApp(createTestDependencies({ "alpha?kettle": [KETTLE] }, [source]));
  await typeText("Search all sources", "kettle");
  await pressDeal("Kettle");
  expect(screen.getByRole("link", { name: "Shop" })).toBeOnTheScreen();
});

it("says that a linked deal no longer exists", async () => {
  await renderWithDeals({}, "/deal/0123456789abcdef");
  expect(screen.getByText("This deal is no longer here")).toBeOnTheScreen();
});

describe("Full view", () => {
  it("loads the page again after a failure", async () => {
    const { WebPage } = await openKettle();
    await pressTab("Full view");
    act(() => WebPage.mock.lastCall?.[0].onError());
    await pressButton("Try again");
    expect(screen.getByText(`Page at ${KETTLE.link}`)).toBeOnTheScreen();
  });

  it("opens first for a source without previews", async () => {
    await renderWithoutPreviews();
    await pressDeal("Kettle");
    expect(screen.getByText(`Page at ${KETTLE.link}`)).toBeOnTheScreen();
  });

  it("is replaced by Preview not available for such a source offline", async () => {
    await disconnectNetwork(await renderWithoutPreviews());
    await pressDeal("Kettle");
    expect(screen.getByText("Preview not available")).toBeOnTheScreen();
  });
});

describe("in a wide window", () => {
  beforeEach(() => setWindowWidth(1180));

  it("opens no deal until one is tapped", async () => {
    await renderWithDeals({ alpha: [KETTLE] });
    expect(screen.getByText("No deal selected")).toBeOnTheScreen();
  });

  it("shows the viewer beside the list", async () => {
    await openKettle();
    expect(screen.getByTestId("deal-viewer")).toBeOnTheScreen();
    expect(screen.getByTestId("strip-read")).toBeOnTheScreen();
  });

  it("keeps the opened deal through a narrow window", async () => {
    await openKettle();
    setWindowWidth(500);
    setWindowWidth(820);
    await advanceTime();
    expect(screen.getByText(KETTLE.title)).toBeOnTheScreen();
  });
});
