import { findAmounts } from "@/domain/price/find-amounts";
import { normalizeText } from "@/domain/text/normalize-text";
import type { Deal } from "@/models/deal";
import type { DealFilters } from "@/models/settings";

export const NO_FILTERS: DealFilters = {
  region: null,
  unreadOnly: false,
  maxPriceCents: null,
  mutedPhrases: [],
};

export function countActiveFilters(filters: DealFilters): number {
  const { region, unreadOnly, maxPriceCents, mutedPhrases } = filters;
  return [region !== null, unreadOnly, maxPriceCents !== null, mutedPhrases.length > 0].filter(
    Boolean,
  ).length;
}

/** Parses a typed price such as "25", "$1,299.99" or "19,99". Returns null for anything else. */
export function parseTypedPriceCents(text: string): number | null {
  const amountText = `$${text.replace(/[\s$]|[.,]$/g, "")}`;
  const [amount] = findAmounts(amountText);
  return amount?.start === 0 && amount.end === amountText.length ? amount.cents : null;
}

/** Appends `phrase`, unless it has no words or is already in `phrases` in another spelling. */
export function addMutedPhrase(phrases: string[], phrase: string): string[] {
  const words = normalizeText(phrase);
  const isNew = words !== "" && !phrases.map(normalizeText).includes(words);
  return isNew ? [...phrases, phrase.trim()] : phrases;
}

function isMuted(deal: Deal, paddedPhrases: string[]): boolean {
  if (paddedPhrases.length === 0) return false;
  const words = ` ${normalizeText(deal.title)} | ${normalizeText(deal.merchant ?? "")} `;
  return paddedPhrases.some((phrase) => words.includes(phrase));
}

/** Muted phrases match whole words. A deal without a price does not pass a max price. */
export function filterDeals(
  deals: Deal[],
  { region, unreadOnly, maxPriceCents, mutedPhrases }: DealFilters,
  isRead: (deal: Deal) => boolean,
): Deal[] {
  const paddedPhrases = mutedPhrases.map((phrase) => ` ${normalizeText(phrase)} `);
  return deals.filter(
    (deal) =>
      (region === null || deal.region === region) &&
      (maxPriceCents === null || (deal.priceCents ?? Infinity) <= maxPriceCents) &&
      !(unreadOnly && isRead(deal)) &&
      !isMuted(deal, paddedPhrases),
  );
}
