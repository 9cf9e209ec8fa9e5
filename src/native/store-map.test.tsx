import { fireEvent, render, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { isNativeMapAvailable, NativeStoreMap } from "./store-map";

jest.mock("react-native-maps", () => ({ __esModule: true, default: "MapView", Marker: "Marker" }));
jest.mock("expo-constants", () => ({ expoConfig: { extra: {} } }));

it("is available without a maps key only on iOS", () => {
  Constants.expoConfig.extra.hasGoogleMapsKey = false;
  expect(isNativeMapAvailable()).toBe(Platform.OS === "ios");
});

it("is available with a maps key", () => {
  Constants.expoConfig.extra.hasGoogleMapsKey = true;
  expect(isNativeMapAvailable()).toBe(true);
});

it("reports the index of a pressed marker", () => {
  const onSelect = jest.fn();
  const stores = ["First", "Second"].map((name) => ({
    name,
    address: name,
    lat: 1,
    lng: 2,
    distanceM: 5,
  }));
  render(
    <NativeStoreMap
      origin={{ lat: 0, lng: 0 }}
      stores={stores}
      selectedIndex={0}
      onSelect={onSelect}
      renderMarker={() => null}
      originMarker={null}
    />,
  );
  fireEvent.press(screen.getByLabelText("Second"));
  expect(onSelect).toHaveBeenCalledWith(1);
});
