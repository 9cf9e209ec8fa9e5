import { splitNormalizedWords } from "@/domain/text/normalize-text";

/** Conditions of the price, which publishers word differently or omit. */
const PRICE_CONDITIONS =
  /\b(s&s|subscribe (&|and) save|w\/ ?(prime|subscription|coupon)|ymmv)\b|& more\b/gi;
/** "17 oz" and "17-oz" become one word. */
const SPACE_BEFORE_UNIT = /(\d) (?=(oz|lbs?|ft|qt|gal|gb|tb|mm|pack|count|piece)\b)/gi;
/** Punctuation that distinguishes products: 5.5" from 5", and "S25+" from "S25". */
const NUMBER_SEPARATOR = /(\d)[./](?=\d)/g;
const PLUS_SUFFIX = /\b\+(?= |$)/g;

const FILLER_WORDS = new Set(["and", "the", "for", "with", "w", "of", "by"]);

function removePluralSuffix(word: string): string {
  return word.length > 3 && /[a-z]s$/.test(word) ? word.slice(0, -1) : word;
}

/** Returns the sorted set of words that identifies the product in `productText`. */
export function createTitleKey(productText: string, merchant: string | null): string {
  const merchantWords = splitNormalizedWords(merchant ?? "");
  const text = productText
    .replace(PRICE_CONDITIONS, "")
    .replace(SPACE_BEFORE_UNIT, "$1")
    .replace(NUMBER_SEPARATOR, "$1p")
    .replace(PLUS_SUFFIX, "plus");
  const words = splitNormalizedWords(text)
    .filter((word) => !FILLER_WORDS.has(word) && !merchantWords.includes(word))
    .map(removePluralSuffix);
  return [...new Set(words)].sort().join(" ");
}
