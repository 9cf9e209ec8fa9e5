import { MARKETPLACES } from "@/data/marketplaces";
import type { DeviceLocale } from "@/models/dependencies";

import { expandUrlTemplate } from "./http-url";

/** Returns each marketplace's search page for `query`, on its Canadian site in Canada. */
export function getPriceCheckLinks(
  query: string,
  locale: DeviceLocale,
): { name: string; url: string }[] {
  const region = locale.regionCode === "CA" ? "CA" : "US";
  return MARKETPLACES.map(({ name, searchUrls }) => ({
    name,
    url: expandUrlTemplate(searchUrls[region], query),
  }));
}
