import type { FeedClient, FeedRequestOptions } from "@/models/dependencies";
import { FetchError, type FetchErrorReason } from "@/models/fetch-error";
import type { SourceDefinition } from "@/models/source";
import { buildRss, type ItemFields } from "@test/builders";

/** Serves canned RSS by key: "sourceId" for a feed, "sourceId?query" for a search. */
export class FakeFeedClient implements FeedClient {
  readonly requestedKeys: string[] = [];
  activeRequestCount = 0;
  private readonly responsesByKey = new Map<string, string | FetchError>();
  private readonly delaysByKey = new Map<string, Promise<void>>();

  setItems(key: string, items: (string | ItemFields)[]): void {
    this.setBody(key, buildRss(items));
  }

  setBody(key: string, body: string): void {
    this.responsesByKey.set(key, body);
  }

  setFailure(key: string, reason: FetchErrorReason): void {
    this.responsesByKey.set(key, new FetchError(reason, `Fake failure: key=${key}`));
  }

  /** Delays the responses for `key` until the returned function is called. */
  delayResponse(key: string): () => void {
    let releaseResponse!: () => void;
    this.delaysByKey.set(key, new Promise((resolve) => (releaseResponse = resolve)));
    return releaseResponse;
  }

  async fetchFeed(source: SourceDefinition, { query }: FeedRequestOptions = {}): Promise<string> {
    const key = query === undefined ? source.id : `${source.id}?${query}`;
    this.requestedKeys.push(key);
    this.activeRequestCount++;
    await this.delaysByKey.get(key);
    this.activeRequestCount--;

    const response = this.responsesByKey.get(key) ?? buildRss([]);
    if (response instanceof FetchError) throw response;
    return response;
  }
}
