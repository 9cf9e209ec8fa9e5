const MONTHS = ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"];

// prettier-ignore
const OFFSET_HOURS_BY_ZONE: Record<string, number> = {
  Z: 0, UT: 0, UTC: 0, GMT: 0,
  NST: -3.5, NDT: -2.5, AST: -4, ADT: -3, EST: -5, EDT: -4, CST: -6, CDT: -5,
  MST: -7, MDT: -6, PST: -8, PDT: -7, AKST: -9, AKDT: -8, HST: -10,
};

/** "2027-01-08" */
const ISO_DAY = /^(\d{4})-(\d{2})-(\d{2})/;
/** "08 Jan 2027", "8 January 27" */
const RFC_822_DAY = /\b(\d{1,2}) +([a-z]{3})[a-z]* +(\d{4}|\d{2})\b/i;
/** "09:00", "09:00:00.000", "9:00 PM"; the last group is the zone. */
const TIME = /(\d{1,2}):(\d{2})(?::(\d{2})(?:\.\d+)?)? *([ap]m\b)?(.*)/i;
/** "-0500", "+05:30" */
const NUMERIC_OFFSET = /([+-])(\d{2}):?(\d{2})?/;

function getMidnightUtc(year: number, monthIndex: number, day: number): number | null {
  const date = new Date(Date.UTC(year < 100 ? 2000 + year : year, monthIndex, day));
  return date.getUTCMonth() === monthIndex ? date.getTime() : null;
}

function parseDay(text: string): number | null {
  const iso = ISO_DAY.exec(text);
  if (iso) return getMidnightUtc(Number(iso[1]), Number(iso[2]) - 1, Number(iso[3]));

  const [, day, month, year] = RFC_822_DAY.exec(text) ?? [];
  if (!month) return null;
  return getMidnightUtc(Number(year), MONTHS.indexOf(month.toLowerCase()), Number(day));
}

function parseOffsetMinutes(zone: string): number {
  const [, sign, hours, minutes = 0] = NUMERIC_OFFSET.exec(zone) ?? [];
  if (!sign) return (OFFSET_HOURS_BY_ZONE[zone.trim().toUpperCase()] ?? 0) * 60;
  return (sign === "-" ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/**
 * Parses an RFC 822 or ISO 8601 date to epoch milliseconds; a missing or unknown zone is UTC.
 * Hermes's Date.parse misreads two-digit years and rejects dates without a weekday or seconds.
 */
export function parseFeedDate(text: string): number | null {
  const midnight = parseDay(text);
  if (midnight === null) return null;

  const [, hour = 0, minute = 0, second = 0, meridiem, zone = ""] = TIME.exec(text) ?? [];
  const afternoonHours = meridiem?.toLowerCase() === "pm" ? 12 : 0;
  const hourOfDay = meridiem ? (Number(hour) % 12) + afternoonHours : Number(hour);
  const minuteOfDay = hourOfDay * 60 + Number(minute) - parseOffsetMinutes(zone);
  return midnight + (minuteOfDay * 60 + Number(second)) * 1000;
}
