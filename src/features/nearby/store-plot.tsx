import { useThemeColor } from "heroui-native/hooks";
import { useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Circle, Line, Svg } from "react-native-svg";

import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { measureDisplacement } from "@/domain/geo/measure-distance";
import { formatMeters } from "@/lib/format-number";
import type { StoreMapProps, StoreResult } from "@/models/geo";
import { useAppDependencies } from "@/store/app-context";

const EDGE_PADDING = 24;
const TOUCH_RADIUS = 22;
/** Ring radii, as fractions of the farthest store's radius. */
const RING_FRACTIONS = [2, 1.5, 1, 0.5];

/** Plots the stores by bearing and distance, where no map is available. */
export function StorePlot({
  origin,
  stores,
  selectedIndex,
  onSelect,
  renderMarker,
  originMarker,
}: StoreMapProps): ReactNode {
  const { locale } = useAppDependencies();
  const [ringColor, fillColor, accentColor] = useThemeColor(["border", "surface", "accent"]);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const center = { x: width / 2, y: height / 2 };
  const outerRadius = Math.max(Math.min(center.x, center.y) - EDGE_PADDING, 0);
  const outerDistanceM = Math.max(...stores.map(({ distanceM }) => distanceM), 1);

  // A square-root scale separates the nearest stores, which a linear one would overlap.
  function projectStore(store: StoreResult): { x: number; y: number } {
    const { eastM, northM } = measureDisplacement(origin, store);
    const bearing = Math.atan2(eastM, northM);
    const radius = outerRadius * Math.sqrt(store.distanceM / outerDistanceM);
    return { x: center.x + radius * Math.sin(bearing), y: center.y - radius * Math.cos(bearing) };
  }

  const points = stores.map(projectStore);
  const selectedPoint = points[selectedIndex] ?? center;

  return (
    <View
      className="flex-1 bg-surface-secondary"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <View aria-hidden className="absolute inset-0 items-center justify-center">
        <Svg width={width} height={height} style={{ position: "absolute" }}>
          {RING_FRACTIONS.map((fraction) => (
            <Circle
              key={fraction}
              cx={center.x}
              cy={center.y}
              r={outerRadius * fraction}
              stroke={ringColor}
              fill={fillColor}
              fillOpacity={0.3}
            />
          ))}
          <Line x1={0} y1={center.y} x2={width} y2={center.y} stroke={ringColor} />
          <Line x1={center.x} y1={0} x2={center.x} y2={height} stroke={ringColor} />
          <Line
            x1={center.x}
            y1={center.y}
            x2={selectedPoint.x}
            y2={selectedPoint.y}
            stroke={accentColor}
            strokeWidth={1.5}
            strokeDasharray="3 4"
          />
        </Svg>
        {originMarker}
        <View className="absolute right-3 top-2.5 items-center">
          <Icon name="caret-up" size={12} />
          <AppText variant="badge" tone="muted">
            N
          </AppText>
        </View>
        <AppText variant="caption" tone="muted" className="absolute bottom-2 left-3">
          Within {formatMeters(outerDistanceM, locale)}
        </AppText>
      </View>
      {points.map(({ x, y }, index) => (
        <Pressable
          key={index}
          role="button"
          aria-label={`Marker ${index + 1}`}
          aria-selected={index === selectedIndex}
          onPress={() => onSelect(index)}
          className="absolute size-11 items-center justify-center"
          style={{
            left: x - TOUCH_RADIUS,
            top: y - TOUCH_RADIUS,
            zIndex: index === selectedIndex ? 1 : 0,
          }}
        >
          {renderMarker(index)}
        </Pressable>
      ))}
    </View>
  );
}
