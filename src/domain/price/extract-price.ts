import { classifyAmount, type AmountRole } from "./classify-amount";
import { findAmounts, type Amount } from "./find-amounts";

export interface ExtractedPrice {
  priceCents: number;
  listPriceCents: number | null;
  /** Null for a free item. */
  amount: Amount | null;
}

const DISCOUNT_RANGE = /\bup to (an extra )?(\d+%|\$[\d,]+ off)/i;
const SALE_WORDING =
  /\b(?<!on )sale\b|\b(deals|clearance|styles|more from)\b|\d%.* (from|starting)\b/i;

const FREE_ITEM_PATTERNS = [
  // "Free game from Epic", but not the clothing brands
  /^\W*free (?!people|assembly|country)/i,
  // "Dredge for free", "Dredge is now free"
  /\b(for|now|is|are|currently) free\b/i,
  // "Dredge (PC) Free", "Dredge - free at Epic Games", but not "Sulfate Free"
  /([):–-] |[([])free\W*($|[([@+]| (at|on|via) )/i,
  // "Dredge free to claim"
  /\bfree to (claim|keep|download)\b/i,
];
const FREE_SERVICE = /\bfree (\w+[ -]){0,3}(shipping|s&h|s\/h|delivery|pickup|returns)\b/gi;
const CONDITIONAL_OFFER = /\b(buy|bogo|purchases?|orders?|spend|sale)\b|\d% off|\$\d+ off/i;

function isFreeItem(title: string): boolean {
  const offer = title.replace(FREE_SERVICE, "");
  return (
    FREE_ITEM_PATTERNS.some((pattern) => pattern.test(offer)) && !CONDITIONAL_OFFER.test(offer)
  );
}

/** Returns the list price that `text` states right after the price: "for $30, down from $45". */
export function findListPriceCents(text: string, priceCents: number): number | null {
  const amounts = findAmounts(text);
  const priceIndex = amounts.findIndex(({ cents }) => cents === priceCents);
  const nextAmount = priceIndex === -1 ? undefined : amounts[priceIndex + 1];
  if (!nextAmount || nextAmount.cents <= priceCents) return null;
  return classifyAmount(nextAmount, text) === "listPrice" ? nextAmount.cents : null;
}

/** Returns what the shopper pays, or null when `title` states no single price. */
export function extractPrice(title: string): ExtractedPrice | null {
  const amounts = findAmounts(title);
  const roles = amounts.map((amount) => classifyAmount(amount, title));
  const findByRole = (role: AmountRole): Amount | undefined => amounts[roles.indexOf(role)];

  // "From $22" is a price when it covers one product's sizes, but not when it covers a sale.
  const amount =
    findByRole("total") ??
    findByRole("price") ??
    (SALE_WORDING.test(title) ? undefined : findByRole("startingPrice"));

  if (!amount && (roles.includes("threshold") || !isFreeItem(title))) return null;
  // An amount that follows "up to 70% off" is one example from a sale.
  if (amount && DISCOUNT_RANGE.test(title.slice(0, amount.start))) return null;

  const priceCents = amount?.cents ?? 0;
  const listPriceCents = findByRole("listPrice")?.cents ?? 0;
  return {
    priceCents,
    listPriceCents: listPriceCents > priceCents ? listPriceCents : null,
    amount: amount ?? null,
  };
}
