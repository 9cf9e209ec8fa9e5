import type { LocationProvider } from "@/models/geo";

import { hasScenario, simulateLatency } from "../scenario";

const DOWNTOWN_LOS_ANGELES = { lat: 34.05, lng: -118.25 };

export const sampleLocationProvider: LocationProvider = {
  async getPosition() {
    await simulateLatency("location");
    if (hasScenario("location", "denied")) return { status: "denied" };
    if (hasScenario("location", "failing")) return { status: "unavailable" };
    return { status: "located", coordinates: DOWNTOWN_LOS_ANGELES };
  },
  hasPermission: async () => !hasScenario("location", "denied"),
};
