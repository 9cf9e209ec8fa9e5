import { getPublisherDialect } from "@/data/publisher-dialects";
import type { ParsedEntry } from "@/domain/feed/read-entry";
import { extractMerchant } from "@/domain/merchant/extract-merchant";
import {
  extractPrice,
  findListPriceCents,
  type ExtractedPrice,
} from "@/domain/price/extract-price";
import { canonicalizeUrl } from "@/domain/url/canonicalize-url";
import type { Currency, Deal } from "@/models/deal";
import type { PublisherDialect } from "@/models/publisher";
import type { Region, SourceDefinition } from "@/models/source";

import { createDealId } from "./create-deal-id";
import { createTitleKey } from "./create-title-key";
import { shortenTitle } from "./shorten-title";

const MAX_PREVIEW_LENGTH = 40_000;
const CURRENCIES_BY_REGION: Record<Region, Currency> = { US: "USD", CA: "CAD" };

function extractSummaryPrice(summary: string, dialect: PublisherDialect): ExtractedPrice | null {
  const phrase = dialect.pricePhrasePattern?.exec(summary)?.[0];
  return phrase ? extractPrice(phrase) : null;
}

/** A price element can hold a threshold, so it is trusted only to add cents to a rounded price. */
function refinePriceCents(priceCents: number, priceText: string): number {
  const exactCents = Math.round(parseFloat(priceText) * 100);
  const isRounded = priceCents % 100 === 0 && Math.abs(exactCents - priceCents) < 100;
  return isRounded ? exactCents : priceCents;
}

function createPriceFields(
  price: ExtractedPrice | null,
  entry: ParsedEntry,
  region: Region,
): Pick<Deal, "priceCents" | "listPriceCents" | "currency"> {
  if (!price) return { priceCents: null, listPriceCents: null, currency: null };
  return {
    priceCents: refinePriceCents(price.priceCents, entry.priceText),
    listPriceCents: price.listPriceCents ?? findListPriceCents(entry.summary, price.priceCents),
    currency: price.amount?.currency ?? CURRENCIES_BY_REGION[region],
  };
}

function removeMerchantTag(title: string, { merchantTagPattern }: PublisherDialect): string {
  if (!merchantTagPattern) return title;
  return title.replace(merchantTagPattern, "").trim() || title;
}

export function normalizeEntry(
  entry: ParsedEntry,
  source: SourceDefinition,
  fetchedAt: number,
): Deal {
  const dialect = getPublisherDialect(source.publisher);
  const canonicalUrl = canonicalizeUrl(entry.url);
  const merchant = extractMerchant(entry, dialect);
  const untaggedTitle = removeMerchantTag(entry.title, dialect);
  const titlePrice = extractPrice(untaggedTitle);
  const price = titlePrice ?? extractSummaryPrice(entry.summary, dialect);
  const { shortTitle, productText } = shortenTitle(
    untaggedTitle,
    titlePrice?.amount ?? null,
    merchant,
  );

  return {
    id: createDealId(source.id, canonicalUrl),
    sourceId: source.id,
    title: entry.title,
    url: entry.url,
    summary: entry.summary,
    imageUrl: entry.imageUrl,
    ...createPriceFields(price, entry, source.region),
    merchant,
    publishedAt: Math.min(entry.publishedAt ?? fetchedAt, fetchedAt),
    fetchedAt,
    previewHtml: source.supportsPreview ? entry.bodyHtml.slice(0, MAX_PREVIEW_LENGTH) : undefined,
    sourceName: source.name,
    publisher: source.publisher,
    region: source.region,
    supportsPreview: source.supportsPreview,
    canonicalUrl,
    shortTitle: dialect.hasSentenceTitles ? untaggedTitle : shortTitle,
    titleKey: createTitleKey(productText, merchant),
  };
}
