import memoize from "lodash/memoize";

import type { Currency, Deal } from "@/models/deal";
import type { DeviceLocale } from "@/models/dependencies";

const METERS_PER_MILE = 1609.344;
const REGIONS_BY_CURRENCY: Record<Currency, string> = { USD: "US", CAD: "CA" };

// Constructing a formatter is slow on Hermes.
const getNumberFormat = memoize(
  (digits: number) =>
    new Intl.NumberFormat("en-US", {
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    }),
);

export function formatDecimal(value: number, fractionDigits = 0): string {
  return getNumberFormat(fractionDigits).format(value);
}

/** "1 deal", "1,000 deals" */
export function formatQuantity(count: number, noun: string): string {
  return `${formatDecimal(count)} ${noun}${count === 1 ? "" : "s"}`;
}

/** "$248", "$39.99", "Free". A currency that is foreign to `locale` is marked: "CA$998". */
export function formatPriceCents(cents: number, currency: Currency, locale: DeviceLocale): string {
  if (cents === 0) return "Free";
  const region = REGIONS_BY_CURRENCY[currency];
  const symbol = region === locale.regionCode ? "$" : `${region}$`;
  return symbol + formatDecimal(cents / 100, cents % 100 === 0 ? 0 : 2);
}

export function formatDealPrice(
  { priceCents, currency }: Deal,
  locale: DeviceLocale,
): string | null {
  return priceCents === null || currency === null
    ? null
    : formatPriceCents(priceCents, currency, locale);
}

export function formatDiscount(priceCents: number, listPriceCents: number): string {
  const percent = Math.round(100 * (1 - priceCents / listPriceCents));
  return `${Math.min(Math.max(percent, 1), 99)}% off`;
}

export function formatByteCount(byteCount: number): string {
  return byteCount < 1_000_000
    ? `${formatDecimal(byteCount / 1000)} KB`
    : `${formatDecimal(byteCount / 1_000_000, 1)} MB`;
}

/** Miles for a US locale, kilometres otherwise. */
export function formatMeters(meters: number, locale: DeviceLocale): string {
  const isImperial = locale.regionCode === "US";
  const distance = meters / (isImperial ? METERS_PER_MILE : 1000);
  return `${formatDecimal(distance, distance < 10 ? 1 : 0)} ${isImperial ? "mi" : "km"}`;
}
