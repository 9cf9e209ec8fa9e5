import memoize from "lodash/memoize";

import type { DeviceLocale } from "@/models/dependencies";

import { formatQuantity } from "./format-number";

const MINUTE_MS = 60 * 1000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

const getDateFormats = memoize((languageTag: string) => ({
  time: new Intl.DateTimeFormat(languageTag, { hour: "numeric", minute: "2-digit" }),
  day: new Intl.DateTimeFormat(languageTag, { month: "short", day: "numeric" }),
}));

/** "now", "2m", "3h", "1d" */
export function formatCompactAge(timestamp: number, now: number): string {
  const ageMs = now - timestamp;
  if (ageMs >= DAY_MS) return `${Math.floor(ageMs / DAY_MS)}d`;
  if (ageMs >= HOUR_MS) return `${Math.floor(ageMs / HOUR_MS)}h`;
  return ageMs >= MINUTE_MS ? `${Math.floor(ageMs / MINUTE_MS)}m` : "now";
}

/** "just now", "2 min ago", "3 h ago", "1 day ago" */
export function formatRelativeTime(timestamp: number, now: number): string {
  const ageMs = now - timestamp;
  if (ageMs >= DAY_MS) return `${formatQuantity(Math.floor(ageMs / DAY_MS), "day")} ago`;
  if (ageMs >= HOUR_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  return ageMs >= MINUTE_MS ? `${Math.floor(ageMs / MINUTE_MS)} min ago` : "just now";
}

/** "8:12 AM" today, and "Jan 8, 8:12 AM" on another day. */
export function formatClockTime(timestamp: number, now: number, locale: DeviceLocale): string {
  const { time, day } = getDateFormats(locale.languageTag);
  const isToday = new Date(timestamp).toDateString() === new Date(now).toDateString();
  return isToday ? time.format(timestamp) : `${day.format(timestamp)}, ${time.format(timestamp)}`;
}
