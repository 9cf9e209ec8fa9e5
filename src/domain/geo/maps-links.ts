import { expandUrlTemplate } from "@/domain/url/http-url";
import type { Coordinates } from "@/models/geo";

export function getDirectionsUrl({ lat, lng }: Coordinates, platform: string): string {
  return platform === "ios"
    ? `https://maps.apple.com/?daddr=${lat},${lng}`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
}

/** Google's URL takes no centre, so a typed origin is named in the query instead. */
export function getMapSearchUrl(
  query: string,
  origin: Coordinates & { label?: string },
  platform: string,
): string {
  if (platform === "ios") {
    return expandUrlTemplate(
      `https://maps.apple.com/?q={query}&sll=${origin.lat},${origin.lng}`,
      query,
    );
  }
  return expandUrlTemplate(
    "https://www.google.com/maps/search/?api=1&query={query}",
    origin.label ? `${query} near ${origin.label}` : query,
  );
}
