import type { Region } from "./source";

export const THEME_NAMES = ["light", "dark", "ocean", "forest"] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export type ColorScheme = "light" | "dark";

export const COLOR_SCHEMES_BY_THEME: Record<ThemeName, ColorScheme> = {
  light: "light",
  dark: "dark",
  ocean: "dark",
  forest: "light",
};

export interface DealFilters {
  region: Region | null;
  unreadOnly: boolean;
  maxPriceCents: number | null;
  mutedPhrases: string[];
}

export interface Settings {
  theme: ThemeName;
  wifiOnlyPrefetch: boolean;
  lastSearchQuery: string | null;
  filters: DealFilters;
}
