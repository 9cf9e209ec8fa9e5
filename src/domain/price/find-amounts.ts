import type { Currency } from "@/models/deal";

export interface Amount {
  cents: number;
  /** Set only when the text marks the currency. */
  currency: Currency | null;
  /** Range in the text, including the currency marker. */
  start: number;
  end: number;
}

/** "$2400", "$2,400.00", "$ 57.1", "$.99", "$19,99" */
const SYMBOL_FIRST = /\$ ?(?:\d{1,7}(?:,\d{3}){0,2}(?:[.,]\d{1,2})?|\.\d{2})(?![\dkKMB])/;
/** "1 299,99 $", "1 299 $", "1,299.99$" */
const SYMBOL_LAST_GROUPED =
  /\b\d{1,3}(?:\s\d{3}(?:,\d{2}\s?|\s)|,\d{3}(?:\.\d{2})?\s?)\$(?! ?[\d.])/;
/** "19,99 $", "20$" */
const SYMBOL_LAST = /\b\d{1,7}(?:[.,]\d{1,2})?\s?\$(?! ?\.?\d)/;
/** "99¢" */
const CENTS_ONLY = /\b\d{1,2}¢/;

const AMOUNT = new RegExp(
  [SYMBOL_FIRST, SYMBOL_LAST_GROUPED, SYMBOL_LAST, CENTS_ONLY]
    .map(({ source }) => source)
    .join("|"),
  "g",
);
const MARKER_BEFORE = /\b(?:USD? ?|CAD ?|CDN ?|CA|C)$/;
const MARKER_AFTER = /^ ?\(?(?:USD|CAD|CDN)\b\)?|^ (?:US|CA)(?![ ]?\w)/;
/** A separator followed by one or two final digits is the decimal separator. */
const DECIMALS = /[.,](\d{1,2})\D*$/;

function parseCents(text: string): number {
  if (text.endsWith("¢")) return parseInt(text, 10);
  const decimals = DECIMALS.exec(text);
  const dollars = text.slice(0, decimals?.index).replace(/\D/g, "");
  return Number(dollars) * 100 + Number((decimals?.[1] ?? "").padEnd(2, "0"));
}

function parseCurrency(marker: string): Currency | null {
  if (marker === "") return null;
  return marker.includes("US") ? "USD" : "CAD";
}

/** Returns every dollar amount in `text`, in order. */
export function findAmounts(text: string): Amount[] {
  return Array.from(text.matchAll(AMOUNT), (match) => {
    const end = match.index + match[0].length;
    const markerBefore = MARKER_BEFORE.exec(text.slice(0, match.index).slice(-5))?.[0] ?? "";
    const markerAfter = MARKER_AFTER.exec(text.slice(end))?.[0] ?? "";
    return {
      cents: parseCents(match[0]),
      currency: parseCurrency(markerBefore || markerAfter),
      start: match.index - markerBefore.length,
      end: end + markerAfter.length,
    };
  });
}
