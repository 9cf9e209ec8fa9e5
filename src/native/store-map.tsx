import Constants from "expo-constants";
import { useEffect, useMemo, useRef, type ReactNode } from "react";
import { Platform } from "react-native";
import MapView, { Marker, type LatLng, type Region } from "react-native-maps";

import type { Coordinates, StoreMapProps } from "@/models/geo";

const REGION_PADDING_FACTOR = 1.5;
const MIN_REGION_DEGREES = 0.02;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** On Android, mounting MapView without a Google Maps key crashes natively. */
export function isNativeMapAvailable(): boolean {
  return Platform.OS === "ios" || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
}

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function fitRange(values: number[]): [center: number, span: number] {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return [(min + max) / 2, Math.max((max - min) * REGION_PADDING_FACTOR, MIN_REGION_DEGREES)];
}

function fitRegion(points: Coordinates[]): Region {
  const [latitude, latitudeDelta] = fitRange(points.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = fitRange(points.map(({ lng }) => lng));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

export function NativeStoreMap({
  origin,
  stores,
  selectedIndex,
  onSelect,
  renderMarker,
  originMarker,
}: StoreMapProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  const region = useMemo(() => fitRegion([origin, ...stores]), [origin, stores]);
  useEffect(() => mapRef.current?.animateToRegion(region), [region]);

  return (
    <MapView
      ref={mapRef}
      initialRegion={region}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      style={{ flex: 1 }}
    >
      <Marker coordinate={toLatLng(origin)} anchor={CENTER_ANCHOR}>
        {originMarker}
      </Marker>
      {stores.map((store, index) => (
        <Marker
          // Android rasterises a marker's view, so a change of number or selection remounts it.
          key={`${store.address} ${index} ${index === selectedIndex}`}
          coordinate={toLatLng(store)}
          anchor={CENTER_ANCHOR}
          accessibilityLabel={store.name}
          zIndex={index === selectedIndex ? 1 : 0}
          onPress={() => onSelect(index)}
        >
          {renderMarker(index)}
        </Marker>
      ))}
    </MapView>
  );
}
