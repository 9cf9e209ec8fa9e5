import { parseSearchTerms } from "@/domain/search/search-query";
import { normalizeText } from "@/domain/text/normalize-text";
import type { SourceDefinition } from "@/models/source";

import { renderFeed, type SamplePost } from "./render-feed";
import { createSampleDeal, isPostedBy } from "./sample-deals";

const POST_INTERVAL_MS = 60_000;
/** Deeper than any feed, so that a search also returns deals that the feeds do not list. */
const ARCHIVE_SIZE = 400_000;
const SEARCH_DEPTH = 10_000;
const DEFAULT_ENTRY_COUNT = 40;
const ENTRY_COUNTS_BY_PUBLISHER: Record<string, number> = {
  slickdeals: 25,
  redflagdeals: 15,
  "9to5toys": 30,
  dealcatcher: 20,
  camelcamelcamel: 20,
  hip2save: 100,
  techbargains: 200,
};

/** The newest deal for tests and benchmarks, which need the same deals on every run. */
export const FIXED_DEAL_NUMBER = 1_016_199;

export interface SampleFeedOptions {
  /** Origin of the image URLs. */
  origin: string;
  /** Defaults to one that grows with the clock, so that a refresh finds new deals. */
  newestDealNumber?: number;
  entryCount?: number;
  query?: string;
}

export function createSampleFeed(source: SourceDefinition, options: SampleFeedOptions): string {
  const {
    origin,
    query,
    newestDealNumber = Math.floor(Date.now() / POST_INTERVAL_MS),
    entryCount = ENTRY_COUNTS_BY_PUBLISHER[source.publisher] ?? DEFAULT_ENTRY_COUNT,
  } = options;
  const terms = parseSearchTerms(query ?? "");
  const depth = query === undefined ? ARCHIVE_SIZE : SEARCH_DEPTH;
  const posts: SamplePost[] = [];

  for (let offset = 0; offset < depth && posts.length < entryCount; offset++) {
    if (!isPostedBy(newestDealNumber - offset, source)) continue;
    const deal = createSampleDeal(newestDealNumber - offset);
    if (!terms.every((term) => normalizeText(deal.name).includes(term))) continue;
    posts.push({
      ...deal,
      publishedAt: new Date(Date.now() - (offset + 2) * POST_INTERVAL_MS),
      imageUrl: deal.emoji && `${origin}/images/${deal.emoji}.svg`,
    });
  }
  return renderFeed(source, posts);
}
