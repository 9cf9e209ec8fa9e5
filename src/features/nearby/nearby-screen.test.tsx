import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import {
  createTestDependencies,
  pressButton,
  renderApp,
  renderWithDeals,
  returnToForeground,
  submitText,
  typeText,
} from "@test/render-app";

const BEST_BUY_URL = "/nearby?query=Best%20Buy";

function renderWithLocationDenied() {
  const dependencies = createTestDependencies();
  dependencies.locationProvider.getPosition.mockResolvedValueOnce({ status: "denied" });
  return renderApp(dependencies, BEST_BUY_URL);
}

it("selects a store's row when its marker is pressed", async () => {
  await renderWithDeals({}, BEST_BUY_URL);
  await pressButton("Marker 2");
  expect(screen.getAllByTestId("store-row")[1]).toBeSelected();
});

it("selects a store's marker when its row is pressed", async () => {
  await renderWithDeals({}, BEST_BUY_URL);
  fireEvent.press(screen.getAllByTestId("store-row")[1]);
  expect(screen.getByLabelText("Marker 2")).toBeSelected();
});

it("opens directions in the platform's maps app", async () => {
  const { systemActions } = await renderWithDeals({}, BEST_BUY_URL);
  fireEvent.press(screen.getAllByText("Directions")[0]);
  const expectedPrefix = Platform.select({
    ios: "https://maps.apple.com/?daddr=43.",
    android: "https://www.google.com/maps/dir/?api=1&destination=43.",
  });
  expect(systemActions.openUrl).toHaveBeenCalledWith(expect.stringContaining(expectedPrefix));
});

it("finds stores near a typed postcode when location is denied", async () => {
  await renderWithLocationDenied();
  await submitText("City or postcode", "m5v 2t6");
  expect(screen.getByText("Closest stores on our list")).toBeOnTheScreen();
});

it("offers a choice when several cities share the name", async () => {
  await renderWithLocationDenied();
  await submitText("City or postcode", "Portland");
  await pressButton(/Portland, ME/);
  expect(screen.getByText("Near Portland, ME")).toBeOnTheScreen();
});

it("reports an unknown city", async () => {
  await renderWithLocationDenied();
  await typeText("City or postcode", "Atlantis Deep");
  expect(screen.getByText("Couldn’t find “Atlantis Deep”")).toBeOnTheScreen();
});

it("locates the device after access is granted in the system settings", async () => {
  await renderWithLocationDenied();
  await returnToForeground();
  expect(screen.getByText("Near your location")).toBeOnTheScreen();
});

it("does not ask for location for an online-only merchant", async () => {
  const { locationProvider } = await renderWithDeals({}, "/nearby?query=Amazon.ca");
  expect(screen.getByText("Amazon is online only")).toBeOnTheScreen();
  expect(locationProvider.getPosition).not.toHaveBeenCalled();
});

it("prefills the query with a title that has URL characters", async () => {
  await renderWithDeals({ alpha: ["50% off salt & pepper #1"] });
  await pressButton(/^50% off/);
  await pressButton("Find nearby stores");
  expect(screen.getByDisplayValue("50% off salt & pepper #1")).toBeOnTheScreen();
});
