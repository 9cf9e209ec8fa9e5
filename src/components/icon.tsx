import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps, ReactNode } from "react";
import { withUniwind } from "uniwind";

import { TONE_CLASS_NAMES, type ColorTone } from "./tone";

const ThemedIonicons = withUniwind(Ionicons);

export type GlyphName = ComponentProps<typeof Ionicons>["name"];

interface IconProps {
  name: GlyphName;
  size?: number;
  tone?: ColorTone;
}

export function Icon({ name, size = 20, tone = "muted" }: IconProps): ReactNode {
  return <ThemedIonicons name={name} size={size} className={TONE_CLASS_NAMES[tone]} aria-hidden />;
}
