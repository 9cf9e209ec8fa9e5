import uniqBy from "lodash/uniqBy";

import { getPublisherDialect } from "@/data/publisher-dialects";
import { parseFeed } from "@/domain/feed/parse-feed";
import type { Deal } from "@/models/deal";
import type { SourceDefinition } from "@/models/source";

import { normalizeEntry } from "./normalize-entry";

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Converts a feed body to deals, yielding between batches so that touches are handled. */
export async function parseDeals(
  body: string,
  source: SourceDefinition,
  fetchedAt: number,
): Promise<Deal[]> {
  const deals: Deal[] = [];
  for (const entries of parseFeed(body, source.feedUrl, getPublisherDialect(source.publisher))) {
    if (deals.length > 0) await yieldToEventLoop();
    deals.push(...entries.map((entry) => normalizeEntry(entry, source, fetchedAt)));
  }
  return uniqBy(deals, (deal) => deal.id);
}
