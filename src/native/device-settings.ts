import { getLocales } from "expo-localization";
import { Appearance } from "react-native";

import type { DeviceLocale } from "@/models/dependencies";
import type { ColorScheme } from "@/models/settings";

export function getDeviceLocale(): DeviceLocale {
  return getLocales()[0];
}

/** Must be called before a theme is applied, because a theme overrides the appearance. */
export function getSystemColorScheme(): ColorScheme {
  return Appearance.getColorScheme() === "dark" ? "dark" : "light";
}
