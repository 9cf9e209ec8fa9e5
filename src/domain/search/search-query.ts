import { normalizeText } from "@/domain/text/normalize-text";

export const MIN_QUERY_LENGTH = 2;

const MAX_EXACT_WORD_COUNT = 4;
const SHORTENED_WORD_COUNT = 3;

/** A run of letters and digits, with the apostrophes, hyphens and ampersands inside it. */
const WORD = /([\w&'’\u00c0-\u1fff\u3040-\ud7ff-]+)/g;

interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Returns the normalised terms of `query`. */
export function parseSearchTerms(query: string): string[] {
  return [...new Set(query.match(WORD)?.map(normalizeText))].filter(Boolean);
}

/** Returns the first words of a long query, or null when `query` is already short. */
export function shortenQuery(query: string): string | null {
  const words = query.split(/\s+/);
  return words.length > MAX_EXACT_WORD_COUNT
    ? words.slice(0, SHORTENED_WORD_COUNT).join(" ")
    : null;
}

/** Splits `text` into words and separators, and flags the words that contain one of `terms`. */
export function highlightTerms(text: string, terms: string[]): TextSegment[] {
  return text.split(WORD).map((segment) => {
    const word = normalizeText(segment);
    const isMatch = terms.some((term) => (term.length > 1 ? word.includes(term) : word === term));
    return { text: segment, isMatch };
  });
}
