import * as Location from "expo-location";

import { deviceLocationProvider } from "./location-provider";

jest.mock("expo-location");
jest.useFakeTimers();

const location = jest.mocked(Location);

beforeEach(() => {
  location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  location.hasServicesEnabledAsync.mockResolvedValue(true);
  location.getLastKnownPositionAsync.mockResolvedValue(null);
  location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 1, longitude: 2 } });
});

it("prefers a recent last position", async () => {
  location.getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 3, longitude: 4 } });
  expect(await deviceLocationProvider.getPosition()).toMatchObject({
    coordinates: { lat: 3, lng: 4 },
  });
});

it("requests a fresh position when there is no recent one", async () => {
  expect(await deviceLocationProvider.getPosition()).toMatchObject({
    coordinates: { lat: 1, lng: 2 },
  });
});

it("is denied when permission is refused", async () => {
  location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await deviceLocationProvider.getPosition()).toEqual({ status: "denied" });
});

it("is unavailable when location services are off", async () => {
  location.hasServicesEnabledAsync.mockResolvedValue(false);
  expect(await deviceLocationProvider.getPosition()).toEqual({ status: "unavailable" });
});

it("is unavailable when no position arrives within 10 seconds", async () => {
  location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const position = deviceLocationProvider.getPosition();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await position).toEqual({ status: "unavailable" });
});
