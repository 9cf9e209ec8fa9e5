import { screen } from "@testing-library/react-native";

import { FetchError } from "@/models/fetch-error";
import {
  createTestDependencies,
  getRowTitles,
  pressButton,
  pressTab,
  renderApp,
  renderWithDeals,
  returnToForeground,
  scanCode,
  submitText,
} from "@test/render-app";

const FIELD_PLACEHOLDER = "Type a product name or code";

async function renderWithCameraDenied() {
  const dependencies = createTestDependencies();
  dependencies.scanner.requestPermission.mockResolvedValue(false);
  return renderApp(dependencies, "/scan");
}

it("reports an invalid check digit", async () => {
  await scanCode(await renderWithDeals({}, "/scan"), { type: "ean-13", value: "5901234123458" });
  expect(screen.getByText("Couldn't read code, try again")).toBeOnTheScreen();
});

it("offers a text search when a code has no match", async () => {
  await scanCode(await renderWithDeals({}, "/scan"), { type: "ean-13", value: "5901234123457" });
  expect(screen.getByText("No product found")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Search by name" })).toBeOnTheScreen();
});

it("keeps the price links after a failed lookup", async () => {
  const { productLookup, systemActions } = await renderWithDeals({}, "/scan");
  jest.spyOn(productLookup, "byText").mockRejectedValue(new FetchError("timeout", "Test timeout"));
  await submitText(FIELD_PLACEHOLDER, "salt & pepper");
  await pressButton("Amazon");
  expect(systemActions.openBrowser).toHaveBeenCalledWith(
    "https://www.amazon.com/s?k=salt+%26+pepper",
  );
});

it("opens a QR link only when Open is pressed", async () => {
  const dependencies = await renderWithDeals({}, "/scan");
  await scanCode(dependencies, { type: "qr", value: "https://shop.example/flyer" });
  expect(dependencies.systemActions.openUrl).not.toHaveBeenCalled();
  await pressButton("Open");
  expect(dependencies.systemActions.openUrl).toHaveBeenCalledWith("https://shop.example/flyer");
});

it("searches all sources for a product's title", async () => {
  await renderWithDeals({ alpha: ["Steel kettle sale", "Lamp"] }, "/scan");
  await submitText(FIELD_PLACEHOLDER, "kettle");
  await pressButton("Search deals for this");
  expect(getRowTitles()).toEqual(["Steel kettle sale"]);
});

it("opens the system settings when camera access is denied", async () => {
  const { systemActions } = await renderWithCameraDenied();
  await pressButton("Open settings");
  expect(systemActions.openSettings).toHaveBeenCalled();
});

it("shows the viewfinder after access is granted in the system settings", async () => {
  const { scanner } = await renderWithCameraDenied();
  scanner.hasPermission.mockReturnValue(true);
  await returnToForeground();
  expect(screen.getByText("Point at a barcode or QR code")).toBeOnTheScreen();
});

it("runs the camera only while its tab is focused", async () => {
  const { scanner } = await renderWithDeals({}, "/scan");
  expect(scanner.Viewfinder.mock.lastCall[0].isActive).toBe(true);
  await pressTab("Saved");
  expect(scanner.Viewfinder.mock.lastCall[0].isActive).toBe(false);
});
