import { screen } from "@testing-library/react-native";
import { Uniwind } from "uniwind";

import { buildSource } from "@test/builders";
import {
  advanceTime,
  createTestDependencies,
  disconnectNetwork,
  getRowTitles,
  pressButton,
  pressControl,
  pressDeal,
  pressTab,
  renderApp,
  renderWithDeals,
  scanCode,
  selectDeals,
  submitText,
  swipeDealAway,
  typeText,
} from "@test/render-app";

it("check 1: shows the first source's rows, and each source's status, before all finish", async () => {
  const sources = ["alpha", "beta", "gamma"].map((id) => buildSource(id));
  const dependencies = createTestDependencies({ alpha: ["Kettle"], beta: ["Lamp"] }, sources);
  const releaseBeta = dependencies.feedClient.delayResponse("beta");
  dependencies.feedClient.setFailure("gamma", "timeout");
  await renderApp(dependencies);

  expect(getRowTitles()).toEqual(["Kettle"]);
  expect(screen.getByLabelText("Alpha, 1 deal")).toBeOnTheScreen();
  expect(screen.getByLabelText("Beta, loading")).toBeOnTheScreen();
  expect(screen.getByLabelText("Gamma, failed: Timed out")).toBeOnTheScreen();

  releaseBeta();
  await advanceTime();
  expect(getRowTitles()).toEqual(["Kettle", "Lamp"]);
});

it("check 2: finds tv in two sources without duplicate URLs", async () => {
  await renderWithDeals({
    alpha: ["OLED TV", "Shared TV", "Lamp"],
    beta: ["Shared TV", "TV stand"],
  });
  await typeText("Search all sources", "tv");
  expect(getRowTitles()).toEqual(["OLED TV", "Shared TV", "TV stand"]);
});

it("check 3: refuses to switch off the last Search source, and lists only that source", async () => {
  await renderWithDeals({ alpha: ["Kettle"], beta: ["Lamp"] }, "/search");
  await pressButton("Edit sources");
  await pressControl("switch", "Alpha in Search");
  await pressControl("switch", "Beta in Search");
  expect(screen.getByRole("switch", { name: "Beta in Search" })).toBeChecked();
  expect(screen.getByText(/Search needs at least one source/)).toBeOnTheScreen();

  await pressButton("Back");
  expect(getRowTitles()).toEqual(["Lamp"]);
});

it("check 4: shows the stored preview offline, and an offline message in Full view", async () => {
  const dependencies = await renderWithDeals(
    { alpha: [{ title: "Kettle", description: "<p>Brushed steel</p>" }] },
    "/search",
  );
  await disconnectNetwork(dependencies);
  await pressDeal("Kettle");
  expect(screen.getByText("Brushed steel")).toBeOnTheScreen();

  await pressTab("Full view");
  expect(screen.getByText("You’re offline")).toBeOnTheScreen();
});

it("check 5: changes the strip to read after opening, and to saved after saving", async () => {
  await renderWithDeals({ alpha: ["Kettle"] });
  expect(screen.getByTestId("strip-unread")).toBeOnTheScreen();
  await pressDeal("Kettle");
  await pressButton("Back");
  expect(screen.getByTestId("strip-read")).toBeOnTheScreen();
  await pressButton("Save");
  expect(screen.getByTestId("strip-saved")).toBeOnTheScreen();
});

it("check 6: saves three selected deals, and adds nothing when repeated", async () => {
  await renderWithDeals({ alpha: ["Kettle", "Lamp", "Rug", "Sofa"] });
  for (const expectedToast of ["Saved 3 deals", "Already saved"]) {
    await selectDeals("Kettle", "Lamp", "Rug");
    await pressButton("Save selected");
    expect(screen.getByText(expectedToast)).toBeOnTheScreen();
  }
  await pressTab("Saved");
  expect(getRowTitles()).toEqual(["Kettle", "Lamp", "Rug"]);
});

it("check 7: shows the empty state after the only saved deal is swiped away", async () => {
  await renderWithDeals({ alpha: ["Kettle"] });
  await pressButton("Save");
  await pressTab("Saved");
  await swipeDealAway("Kettle");
  expect(screen.getByText("No saved deals yet – tap Save on any deal.")).toBeOnTheScreen();
});

it("check 8: shows a product's title and price for a scanned barcode", async () => {
  const dependencies = await renderWithDeals({}, "/scan");
  await scanCode(dependencies, { type: "upc-a", value: "012345678905" });
  expect(screen.getByText("Steel Kettle")).toBeOnTheScreen();
  expect(screen.getByText("$49.99")).toBeOnTheScreen();
});

it("check 9: looks up a typed name while camera access is denied", async () => {
  const dependencies = createTestDependencies();
  dependencies.scanner.requestPermission.mockResolvedValue(false);
  await renderApp(dependencies, "/scan");
  await submitText("Type a product name or code", "kettle");
  expect(screen.getByText("Camera access needed")).toBeOnTheScreen();
  expect(screen.getByText("Steel Kettle")).toBeOnTheScreen();
});

it("check 10: lists the merchant's stores nearest first", async () => {
  await renderWithDeals({ alpha: ["Kettle $30 at Best Buy"] });
  await pressDeal("Kettle");
  await pressButton("Find nearby stores");

  const distances = screen
    .getAllByTestId("store-distance")
    .map(({ props }) => parseFloat(props.children));
  expect(distances.length).toBeGreaterThan(1);
  expect(distances).toEqual([...distances].sort((left, right) => left - right));
  expect(screen.getAllByText(/^Best Buy /)).toHaveLength(distances.length);
});

it("check 11: applies the Dark theme at once, and rows keep their states", async () => {
  await renderWithDeals({ alpha: ["Kettle"] });
  await pressButton("Save");
  await pressTab("Settings");
  await pressControl("radio", "Dark");
  expect(Uniwind.currentTheme).toBe("dark");

  await pressTab("Featured");
  expect(screen.getByTestId("strip-saved")).toBeOnTheScreen();
});
