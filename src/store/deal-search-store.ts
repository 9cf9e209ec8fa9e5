import debounce from "lodash/debounce";
import noop from "lodash/noop";
import { makeAutoObservable, runInAction } from "mobx";

import { MIN_QUERY_LENGTH, shortenQuery } from "@/domain/search/search-query";
import { collapseWhitespace } from "@/domain/text/normalize-text";

import { SearchSession, type SearchContext, type SearchScope } from "./search-session";
import type { SettingsStore } from "./settings-store";

const SEARCH_DEBOUNCE_MS = 300;

/** One search bar: its text, and the session whose results are displayed. */
export class DealSearchStore {
  text = "";
  /** Null while the list is not searching. */
  session: SearchSession | null = null;
  /** Becomes `session` once its cached matches are known, so the list never flashes empty. */
  private latestSession: SearchSession | null = null;
  private readonly debouncedSearch = debounce(() => void this.submitSearch(), SEARCH_DEBOUNCE_MS);

  constructor(
    private readonly context: SearchContext & { settings: SettingsStore },
    readonly scope: SearchScope,
  ) {
    makeAutoObservable<this, "debouncedSearch">(this, { debouncedSearch: false }, { deep: false });
  }

  get isQueryTooShort(): boolean {
    return this.query.length > 0 && this.query.length < MIN_QUERY_LENGTH;
  }

  /** Number of sources whose cached deals or searchUrl a search covers. */
  get searchedSourceCount(): number {
    return this.scope
      .getSources()
      .filter(({ inFeatured, inSearch, searchUrl }) => inFeatured || inSearch || searchUrl).length;
  }

  /** The typed query. The session's query can be a shortened form of it. */
  get query(): string {
    return collapseWhitespace(this.text);
  }

  setText(text: string): void {
    const previousQuery = this.query;
    this.text = text;
    if (this.query === previousQuery) return;

    this.cancelSearch();
    if (this.query.length >= MIN_QUERY_LENGTH) this.debouncedSearch();
    else this.session = null;
  }

  /** Searches for `text` without the debounce. Resolves when every source has answered. */
  async submitSearch(text: string = this.text): Promise<void> {
    this.setText(text);
    const { query } = this;
    if (query.length < MIN_QUERY_LENGTH) return;

    // lastSearchQuery is only a suggestion, so a failed write is ignored.
    this.context.settings.changeSettings({ lastSearchQuery: query }).catch(noop);
    const session = await this.runSession(query, false);
    const shortenedQuery = shortenQuery(query);
    if (shortenedQuery && !session.isCancelled() && session.results.length === 0) {
      await this.runSession(shortenedQuery, true);
    }
  }

  /** Runs a search that is still waiting for the debounce. */
  flushSearch(): void {
    this.debouncedSearch.flush();
  }

  private cancelSearch(): void {
    this.debouncedSearch.cancel();
    this.latestSession?.cancelSearch();
  }

  private async runSession(query: string, isShortened: boolean): Promise<SearchSession> {
    this.cancelSearch();
    const session = new SearchSession(this.context, this.scope, query, isShortened);
    this.latestSession = session;

    const remoteSearch = session.searchSources();
    await session.searchCache();
    if (!session.isCancelled()) runInAction(() => (this.session = session));
    await remoteSearch;
    return session;
  }
}
