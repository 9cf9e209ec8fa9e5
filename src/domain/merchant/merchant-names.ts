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
const WORD = /[\w'’&]+/g;
const POSSESSIVE = /['’]s$/;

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

function lookUpWords(words: string[]): string | undefined {
  const phrase = words.join("").toLowerCase();
  const lookUp = (key: string): string | undefined => MERCHANTS_BY_KEY.get(key.replace(/\W/g, ""));
  return lookUp(phrase) ?? lookUp(phrase.replace(POSSESSIVE, ""));
}

/** Returns the known merchants that `text` names with a capital letter or as a domain, in order. */
export function findMerchantMentions(text: string): MerchantMention[] {
  const words: string[] = text.match(WORD) ?? [];
  return words.flatMap((word, index) => {
    const isDomain = words[index + 1] === "com" || words[index + 1] === "ca";
    if (word === word.toLowerCase() && !isDomain) return [];

    for (let end = index + MAX_NAME_WORDS; end > index; end--) {
      const merchant = lookUpWords(words.slice(index, end));
      if (!merchant) continue;
      return {
        merchant,
        isAmbiguous: AMBIGUOUS_MERCHANTS.includes(merchant),
        previousWord: words[index - 1]?.toLowerCase() ?? "",
        nextWords: words
          .slice(end, end + 3)
          .join(" ")
          .toLowerCase(),
      };
    }
    return [];
  });
}
