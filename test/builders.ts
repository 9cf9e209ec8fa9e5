import escape from "lodash/escape";

import { normalizeEntry } from "@/domain/deal/normalize-entry";
import type { ParsedEntry } from "@/domain/feed/read-entry";
import type { Deal } from "@/models/deal";
import type { SourceDefinition } from "@/models/source";

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const FETCHED_AT = Date.UTC(2027, 0, 9, 12);

export function buildSource(
  id: string,
  overrides: Partial<SourceDefinition> = {},
): SourceDefinition {
  return {
    id,
    name: id.charAt(0).toUpperCase() + id.slice(1),
    publisher: id,
    region: "US",
    feedUrl: `https://${id}.example/feed`,
    supportsPreview: true,
    inFeatured: true,
    inSearch: true,
    ...overrides,
  };
}

function buildDealUrl(title: string): string {
  return `https://deals.example/${encodeURIComponent(title)}`;
}

export function buildDeal(
  title: string,
  overrides: Partial<ParsedEntry> = {},
  source = buildSource("alpha"),
): Deal {
  const entry = {
    title,
    url: `${buildDealUrl(title)}/${source.id}`,
    publishedAt: FETCHED_AT - HOUR_MS,
    bodyHtml: "",
    summary: "",
    imageUrl: null,
    merchantText: "",
    priceText: "",
    ...overrides,
  };
  return normalizeEntry(entry, source, FETCHED_AT);
}

export interface ItemFields {
  title: string;
  link?: string;
  description?: string;
  publishedAt?: number;
}

export function wrapInRss(itemsXml: string): string {
  return `<?xml version="1.0"?><rss version="2.0"><channel><title>Deals</title>${itemsXml}</channel></rss>`;
}

/** A string is a title. Items without publishedAt are dated one minute apart, newest first. */
export function buildRss(items: (string | ItemFields)[]): string {
  const itemXmls = items.map((item, index) => {
    const {
      title,
      link = buildDealUrl(title),
      description = "",
      publishedAt = Date.now() - (index + 1) * MINUTE_MS,
    }: ItemFields = typeof item === "string" ? { title: item } : item;
    return (
      `<item><title>${escape(title)}</title><link>${escape(link)}</link>` +
      `<description>${escape(description)}</description>` +
      `<pubDate>${new Date(publishedAt).toUTCString()}</pubDate></item>`
    );
  });
  return wrapInRss(itemXmls.join(""));
}

export function buildNumberedTitles(prefix: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => `${prefix} ${index}`);
}
