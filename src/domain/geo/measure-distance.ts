import type { Coordinates } from "@/models/geo";

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

interface Displacement {
  eastM: number;
  northM: number;
}

/** An equirectangular projection, which is accurate to well under 1% within 100 km. */
export function measureDisplacement(from: Coordinates, to: Coordinates): Displacement {
  const metersPerDegree = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
  const meanLatitude = ((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE;
  return {
    eastM: (to.lng - from.lng) * metersPerDegree * Math.cos(meanLatitude),
    northM: (to.lat - from.lat) * metersPerDegree,
  };
}

export function measureDistanceM(from: Coordinates, to: Coordinates): number {
  const { eastM, northM } = measureDisplacement(from, to);
  return Math.round(Math.hypot(eastM, northM));
}
