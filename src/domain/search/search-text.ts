import { normalizeText } from "@/domain/text/normalize-text";
import type { Deal } from "@/models/deal";

const FIELD_SEPARATOR = "|";
const FIELD_COUNT = 3;

/** Returns " title | merchant | summary ", normalised, with a space on both sides of every word. */
export function createSearchText(deal: Pick<Deal, "title" | "merchant" | "summary">): string {
  return [deal.title, deal.merchant ?? "", deal.summary]
    .map((field) => ` ${normalizeText(field)} `)
    .join(FIELD_SEPARATOR);
}

function getFieldIndex(searchText: string, offset: number): number {
  if (offset < searchText.indexOf(FIELD_SEPARATOR)) return 0;
  return offset < searchText.lastIndexOf(FIELD_SEPARATOR) ? 1 : 2;
}

function rankTerm(searchText: string, term: string): number | null {
  // A term of several words ("at&t" is "at t") would match "great tv" as a substring.
  const patterns = term.includes(" ")
    ? [` ${term} `, ` ${term}s `]
    : [` ${term} `, ` ${term}`, term];
  for (const [patternIndex, pattern] of patterns.entries()) {
    const offset = searchText.indexOf(pattern);
    if (offset !== -1) return patternIndex * FIELD_COUNT + getFieldIndex(searchText, offset);
  }
  return null;
}

/**
 * Returns null unless every term matches. Lower is better: whole word, then word prefix, then
 * substring, and within each of those title, then merchant, then summary.
 */
export function rankMatch(searchText: string, terms: string[]): number | null {
  let totalRank = 0;
  for (const term of terms) {
    const rank = rankTerm(searchText, term);
    if (rank === null) return null;
    totalRank += rank;
  }
  return totalRank;
}
