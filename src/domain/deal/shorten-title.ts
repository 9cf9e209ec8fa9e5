import { findKnownMerchant } from "@/domain/merchant/merchant-names";
import type { Amount } from "@/domain/price/find-amounts";

/** "+ Free Shipping w/ Prime", "+ $6 shipping", "+ pickup" */
const ADDED_SHIPPING = / \+ (free )?(\S+ )?(shipping|s[&/]h|delivery|pickup)\b.*$/i;
/** "with free delivery". Removed only after a price, since otherwise it can be the offer itself. */
const FREE_SHIPPING = /(,| &| with| w\/)? free (\S+ )?(shipping|s[&/]h|delivery|pickup)\b.*$/i;
/** The last " at Amazon", " on Walmart.com" or " @Costco"; group 1 is the name. */
const MERCHANT_CLAUSE = / (?:at |on |@ ?)(?!.* (?:at|on) )(.+?)(?= [(|+]| w\/|$)/i;

/** What introduces a trailing price: " for", " Just", " -", " (", " - down 21% ($6.76) to". */
const PRICE_INTRODUCTION = /([ ,:@=([–—-]|\b(for|from|only|just|now|down \S+ \S+ to)\b)+$/i;
/** What follows a price and is displayed separately or omitted. */
const PRICE_DETAILS = [
  /^[)\]*!.]+/,
  /^ from \$[\d,.]+/,
  / (shipped|delivered)\b!?/i,
  / \((reg|was|orig|list|retail)[^)]*\$[^)]*\)/i,
  / \((save \S+|\d+% off)\)/i,
];
/** What may follow a trailing price without continuing the sentence. */
const CONDITION_START = /^$|^ ([(|+&]|w\/|(with|after|at|for|AC)\b)/i;
/** A price after one of these is part of a sentence: "drops to $30", but not "($6) to $30". */
const IN_SENTENCE_PREFIX =
  /(\b((?<!\) )to|at|a|is|are|as|hits|get|\d for)|→|->)( now| only| just)* $/i;
/** What separates a leading price from the product: "$949 -- Lisbon", "$10 | Bottle". */
const LEADING_SEPARATOR = /^\*? ?[:|,.–—-]+ /;

interface ShortenedTitle {
  /** Keeps the price only when it is inside a sentence. */
  shortTitle: string;
  /** Never contains the price. */
  productText: string;
}

function removeTrailingClauses(text: string, merchant: string | null): string {
  return text
    .replace(ADDED_SHIPPING, "")
    .replace(MERCHANT_CLAUSE, (clause, name: string) =>
      (findKnownMerchant(name) ?? name) === merchant ? "" : clause,
    );
}

/** Removes `price`, and the shipping and merchant clauses that follow it, from `title`. */
export function shortenTitle(
  title: string,
  price: Amount | null,
  merchant: string | null,
): ShortenedTitle {
  if (!price) {
    const productText = removeTrailingClauses(title, merchant);
    return { shortTitle: productText, productText };
  }

  const before = title.slice(0, price.start);
  const after = removeTrailingClauses(title.slice(price.end), merchant).replace(FREE_SHIPPING, "");
  const product = before.replace(PRICE_INTRODUCTION, "");
  const conditions = PRICE_DETAILS.reduce((text, pattern) => text.replace(pattern, ""), after);

  const isLeadingClause = product === "" && LEADING_SEPARATOR.test(after);
  const isTrailingClause =
    product !== "" && !IN_SENTENCE_PREFIX.test(before) && CONDITION_START.test(conditions);
  const productText = isLeadingClause ? after.replace(LEADING_SEPARATOR, "") : product + conditions;
  const sentence = title.slice(0, price.end) + after;
  return { shortTitle: isLeadingClause || isTrailingClause ? productText : sentence, productText };
}
