import capitalize from "lodash/capitalize";

import type { ParsedEntry } from "@/domain/feed/read-entry";
import type { PublisherDialect } from "@/models/publisher";

import { findKnownMerchant, findMerchantMentions, type MerchantMention } from "./merchant-names";

/** After a name: "Amazon has", "Best Buy is now offering", "Walmart.com". */
const MERCHANT_SUFFIX = /^(has|offers|com|ca|is (\w+ )?offering)\b/;
/** "Acme Tools has …" or "Brand via Acme Tools [acme.com] has …"; group 1 is the merchant. */
const OPENING_MERCHANT = /^(?:.{1,60} via )?((?:[A-Z][\w'’&.!-]* ){1,4})(?:\[\S+\] )?has /;
const PRONOUN = /^(This|That|It|He|She|There|Who|Everyone|Anyone)\b/;

function isNamedAsMerchant({ previousWord, nextWords, isAmbiguous }: MerchantMention): boolean {
  // "Save on Apple laptops" and "shoes from Nike" name a product's brand.
  const prepositions = isAmbiguous ? ["at", "via"] : ["at", "via", "on", "from"];
  return prepositions.includes(previousWord) || MERCHANT_SUFFIX.test(nextWords);
}

/** Returns the known merchant that the texts name as the merchant, or else the first retailer. */
function findMentionedMerchant(...texts: string[]): string | undefined {
  const mentions = texts.flatMap(findMerchantMentions);
  return (mentions.find(isNamedAsMerchant) ?? mentions.find(({ isAmbiguous }) => !isAmbiguous))
    ?.merchant;
}

/** Returns the known merchant that `text` is or contains, in any case: "Paul's No Frills". */
export function resolveMerchant(text: string): string | undefined {
  return findKnownMerchant(text) ?? findMentionedMerchant(text.toUpperCase());
}

function findStatedMerchant(entry: ParsedEntry, dialect: PublisherDialect): string | undefined {
  return (
    dialect.merchant ||
    entry.merchantText ||
    dialect.merchantTagPattern?.exec(entry.title)?.[1]?.trim() ||
    dialect.merchantSlugPattern?.exec(entry.bodyHtml)?.[1]?.split("-").map(capitalize).join(" ")
  );
}

function findOpeningMerchant(summary: string): string | undefined {
  const name = OPENING_MERCHANT.exec(summary)?.[1]?.trim();
  return name && !PRONOUN.test(name) ? name : undefined;
}

/** Returns the merchant in its standard spelling, or null when the entry names none. */
export function extractMerchant(entry: ParsedEntry, dialect: PublisherDialect): string | null {
  const statedName = findStatedMerchant(entry, dialect);
  if (statedName) return resolveMerchant(statedName) ?? statedName;
  return (
    findMentionedMerchant(entry.title, entry.summary) ?? findOpeningMerchant(entry.summary) ?? null
  );
}
