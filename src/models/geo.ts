import type { ReactNode } from "react";

export const MAX_STORE_DISTANCE_M = 100_000;

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface StoreResult extends Coordinates {
  name: string;
  address: string;
  distanceM: number;
}

/** A city or postcode area. */
export interface Locality extends Coordinates {
  label: string;
}

export interface StoreFinder {
  /** Returns the matching stores, nearest first. */
  nearby(query: string, lat: number, lng: number): StoreResult[];
  /** Returns the cities or postcodes that match `text`, most populous first. */
  findLocalities(text: string): Locality[];
}

export type PositionResult =
  { status: "located"; coordinates: Coordinates } | { status: "denied" | "unavailable" };

export interface LocationProvider {
  /** Asks for permission when necessary. Never rejects. */
  getPosition(): Promise<PositionResult>;
  hasPermission(): Promise<boolean>;
}

export interface StoreMapProps {
  origin: Coordinates;
  stores: StoreResult[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  renderMarker: (index: number) => ReactNode;
  originMarker: ReactNode;
}
