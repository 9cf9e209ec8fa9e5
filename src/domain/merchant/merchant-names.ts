import {
  AMBIGUOUS_MERCHANTS,
  BRANDS,
  MERCHANTS_BY_ALIAS,
  ONLINE_ONLY_MERCHANTS,
  RETAILERS,
} from "@/data/merchants";
import { normalizeText } from "@/domain/text/normalize-text";

const MAX_NAME_WORDS = 3;
const NAME_AFFIXES = /^(the|www) |( (com|ca|us|canada|store|online))+$| and\b/g;

/** Spellings of one name have one key: "The Home Depot", "homedepot.ca" and "Home Depot Canada". */
export function getMerchantKey(name: string): string {
  return normalizeText(name).replace(NAME_AFFIXES, "").replaceAll(" ", "");
}

const MERCHANTS_BY_KEY = new Map([
  ...[...ONLINE_ONLY_MERCHANTS, ...RETAILERS, ...BRANDS].map(
    (name) => [getMerchantKey(name), name] as const,
  ),
  ...Object.entries(MERCHANTS_BY_ALIAS).map(
    ([alias, name]) => [getMerchantKey(alias), name] as const,
  ),
]);

/** Returns the standard spelling of `name`, when it is a known merchant. */
export function findKnownMerchant(name: string): string | undefined {
  return MERCHANTS_BY_KEY.get(getMerchantKey(name));
}

export function isOnlineOnlyMerchant(merchant: string): boolean {
  return ONLINE_ONLY_MERCHANTS.includes(merchant);
}

export interface MerchantMention {
  merchant: string;
  /** The name also occurs in product titles, as "Apple" and "Steam" do. */
  isAmbiguous: boolean;
  /** The lower-case word before the name, or "". */
  previousWord: string;
  /** Up to three lower-case words after the name. */
  nextWords: string;
}

/** Returns the merchant with the longest name that starts at `start`, and the index after it. */
function matchNameAt(
  lowerCaseWords: string[],
  start: number,
): { merchant: string; end: number } | null {
  let key = "";
  let match = null;
  for (
    let index = start;
    index < Math.min(start + MAX_NAME_WORDS, lowerCaseWords.length);
    index++
  ) {
    key += lowerCaseWords[index];
    const keyWithoutPossessive = key.endsWith("s") ? key.slice(0, -1) : key;
    const merchant = MERCHANTS_BY_KEY.get(key) ?? MERCHANTS_BY_KEY.get(keyWithoutPossessive);
    if (merchant) match = { merchant, end: index + 1 };
  }
  return match;
}

/** Returns the known merchants that `text` names with a capital letter or as a domain, in order. */
export function findMerchantMentions(text: string): MerchantMention[] {
  const words: string[] = text.replace(/['’]/g, "").match(/\w+/g) ?? [];
  const lowerCaseWords = words.map((word) => word.toLowerCase());
  const mentions: MerchantMention[] = [];

  words.forEach((word, index) => {
    const isDomain = words[index + 1] === "com" || words[index + 1] === "ca";
    if (word === lowerCaseWords[index] && !isDomain) return;
    const match = matchNameAt(lowerCaseWords, index);
    if (!match) return;
    mentions.push({
      merchant: match.merchant,
      isAmbiguous: AMBIGUOUS_MERCHANTS.includes(match.merchant),
      previousWord: lowerCaseWords[index - 1] ?? "",
      nextWords: lowerCaseWords.slice(match.end, match.end + 3).join(" "),
    });
  });
  return mentions;
}
