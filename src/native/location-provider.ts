import * as Location from "expo-location";
import pTimeout from "p-timeout";

import type { LocationProvider, PositionResult } from "@/models/geo";

const MAX_POSITION_AGE_MS = 5 * 60 * 1000;
const POSITION_TIMEOUT_MS = 10_000;

/** getCurrentPositionAsync has no timeout of its own. */
function getFreshPosition(): Promise<Location.LocationObject> {
  const position = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced });
  return pTimeout(position, { milliseconds: POSITION_TIMEOUT_MS });
}

async function requestPosition(): Promise<PositionResult> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return { status: "denied" };
  if (!(await Location.hasServicesEnabledAsync())) return { status: "unavailable" };

  const recentPosition = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
  const { coords } = recentPosition ?? (await getFreshPosition());
  return { status: "located", coordinates: { lat: coords.latitude, lng: coords.longitude } };
}

export const deviceLocationProvider: LocationProvider = {
  getPosition: () => requestPosition().catch(() => ({ status: "unavailable" })),
  hasPermission: async () => (await Location.getForegroundPermissionsAsync()).granted,
};
