import { findKnownMerchant } from "@/domain/merchant/merchant-names";
import type { Amount } from "@/domain/price/find-amounts";

/** "+ Free Shipping w/ Prime", "+ $6 shipping", "+ pickup", "with free delivery" */
const SHIPPING_CLAUSES = [
  / \+ (free )?(\S+ )?(shipping|s[&/]h|delivery|pickup)\b.*$/i,
  /(,| [&+]| with| w\/)? free (\S+ )?(shipping|s[&/]h|delivery|pickup)\b.*$/i,
];
/** The last " at Amazon", " on Walmart.com" or " @Costco"; group 1 is the name. */
const SELLER_CLAUSE = / (?:at |on |@ ?)(?!.* (?:at|on) )(.+?)(?= [(|+]| w\/|$)/i;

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
const SENTENCE_END = /(\b((?<!\) )to|at|a|is|are|as|hits|get|\d for)|→|->)( now| only| just)* $/i;
/** What separates a leading price from the product: "$949 -- Lisbon", "$10 | Bottle". */
const LEADING_SEPARATOR = /^\*? ?[:|,.–—-]+ /;

interface ShortenedTitle {
  /** Keeps the price only when it is inside a sentence. */
  shortTitle: string;
  /** Never contains the price. */
  productText: string;
}

function removeMatches(text: string, patterns: RegExp[]): string {
  return patterns.reduce((remainder, pattern) => remainder.replace(pattern, ""), text);
}

function removeTrailingClauses(text: string, merchant: string | null): string {
  return removeMatches(text, SHIPPING_CLAUSES).replace(SELLER_CLAUSE, (clause, name: string) =>
    (findKnownMerchant(name) ?? name) === merchant ? "" : clause,
  );
}

/** Removes `price`, and the shipping and seller clauses that follow it, from `title`. */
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
  const after = removeTrailingClauses(title.slice(price.end), merchant);
  const product = before.replace(PRICE_INTRODUCTION, "");
  const conditions = removeMatches(after, PRICE_DETAILS);

  const isLeadingClause = product === "" && LEADING_SEPARATOR.test(after);
  const isTrailingClause =
    product !== "" && !SENTENCE_END.test(before) && CONDITION_START.test(conditions);
  const productText = isLeadingClause ? after.replace(LEADING_SEPARATOR, "") : product + conditions;
  const sentence = title.slice(0, price.end) + after;
  return { shortTitle: isLeadingClause || isTrailingClause ? productText : sentence, productText };
}
