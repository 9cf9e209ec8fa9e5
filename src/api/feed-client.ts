import { expandUrlTemplate } from "@/domain/url/http-url";
import type { FeedClient } from "@/models/dependencies";
import type { SourceDefinition } from "@/models/source";

import { fetchText } from "./fetch-text";

function getRequestUrl(source: SourceDefinition, query?: string): string {
  if (query === undefined) return source.feedUrl;
  if (!source.searchUrl) throw new Error(`Source has no searchUrl: sourceId=${source.id}`);
  return expandUrlTemplate(source.searchUrl, query);
}

export const httpFeedClient: FeedClient = {
  fetchFeed: (source, { query, signal } = {}) =>
    fetchText(getRequestUrl(source, query), { signal }),
};
