import * as v from "valibot";

import type { KeyValueStorage } from "@/models/dependencies";
import { THEME_NAMES, type Settings, type ThemeName } from "@/models/settings";

const STORAGE_KEY = "settings";

const FILTERS_SCHEMA = v.object({
  region: v.fallback(v.nullable(v.picklist(["US", "CA"])), null),
  unreadOnly: v.fallback(v.boolean(), false),
  maxPriceCents: v.fallback(v.nullable(v.number()), null),
  mutedPhrases: v.fallback(v.array(v.string()), () => []),
});

function createSettingsSchema(defaultTheme: ThemeName): v.GenericSchema<unknown, Settings> {
  return v.object({
    theme: v.fallback(v.picklist(THEME_NAMES), defaultTheme),
    wifiOnlyPrefetch: v.fallback(v.boolean(), false),
    lastSearchQuery: v.fallback(v.nullable(v.string()), null),
    filters: v.fallback(FILTERS_SCHEMA, v.parse(FILTERS_SCHEMA, {})),
  });
}

/** Each missing or invalid field takes its default, and so does everything when reading fails. */
export async function readSettings(
  storage: KeyValueStorage,
  defaultTheme: ThemeName,
): Promise<Settings> {
  const schema = createSettingsSchema(defaultTheme);
  try {
    return v.parse(schema, JSON.parse((await storage.getItem(STORAGE_KEY)) ?? "{}"));
  } catch {
    return v.parse(schema, {});
  }
}

export function writeSettings(storage: KeyValueStorage, settings: Settings): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(settings));
}
