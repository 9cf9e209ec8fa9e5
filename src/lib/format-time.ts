import memoize from "lodash/memoize";

import type { DeviceLocale } from "@/models/dependencies";

const MINUTE_MS = 60 * 1000;
const UNITS = [
  { durationMs: 24 * 60 * MINUTE_MS, symbol: "d", abbreviation: "d" },
  { durationMs: 60 * MINUTE_MS, symbol: "h", abbreviation: "h" },
  { durationMs: MINUTE_MS, symbol: "m", abbreviation: "min" },
];

const getDateFormats = memoize((languageTag: string) => ({
  time: new Intl.DateTimeFormat(languageTag, { hour: "numeric", minute: "2-digit" }),
  day: new Intl.DateTimeFormat(languageTag, { month: "short", day: "numeric" }),
}));

function findLargestUnit(ageMs: number): (typeof UNITS)[number] | undefined {
  return UNITS.find(({ durationMs }) => ageMs >= durationMs);
}

/** "now", "2m", "3h", "1d" */
export function formatCompactAge(timestamp: number, now: number): string {
  const unit = findLargestUnit(now - timestamp);
  return unit ? `${Math.floor((now - timestamp) / unit.durationMs)}${unit.symbol}` : "now";
}

/** "just now", "2 min ago", "3 h ago" */
export function formatRelativeTime(timestamp: number, now: number): string {
  const unit = findLargestUnit(now - timestamp);
  if (!unit) return "just now";
  return `${Math.floor((now - timestamp) / unit.durationMs)} ${unit.abbreviation} ago`;
}

/** "8:12 AM" today, and "Jan 8, 8:12 AM" on another day. */
export function formatClockTime(timestamp: number, now: number, locale: DeviceLocale): string {
  const { time, day } = getDateFormats(locale.languageTag);
  const isToday = new Date(timestamp).toDateString() === new Date(now).toDateString();
  return isToday ? time.format(timestamp) : `${day.format(timestamp)}, ${time.format(timestamp)}`;
}
