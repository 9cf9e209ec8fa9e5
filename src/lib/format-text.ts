import type { FetchErrorReason } from "@/models/fetch-error";

export const ERROR_REASON_LABELS: Record<FetchErrorReason, string> = {
  timeout: "Timed out",
  network: "No connection",
  refused: "Refused",
  rateLimited: "Rate limited",
  serverError: "Server error",
  notFeed: "Not a feed",
  tooLarge: "Too large",
  storage: "Couldn’t be stored",
};

/** Joins the parts that are present: "Amazon · Slickdeals". */
export function joinDetails(...parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** "Epic Games" is "EG". */
export function formatInitials(name: string): string {
  const words = name.split(" ").filter((word) => /^[\w\u00c0-\u024f]/.test(word));
  return words
    .slice(0, 2)
    .map((word) => word.charAt(0).toUpperCase())
    .join("");
}
