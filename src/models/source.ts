import type { FetchErrorReason } from "./fetch-error";

export type Region = "US" | "CA";

/** The toggle that puts a source on the Featured list or in the Search pool. */
export type SourceToggle = "inFeatured" | "inSearch";

/** A catalogue entry. Its toggles are the defaults for a new install. */
export interface SourceDefinition {
  id: string;
  name: string;
  publisher: string;
  region: Region;
  feedUrl: string;
  /** A feed URL with a `{query}` placeholder. */
  searchUrl?: string;
  supportsPreview: boolean;
  inFeatured: boolean;
  inSearch: boolean;
}

export interface SourceFetchStatus {
  /** "pending" until a request has succeeded or failed. */
  lastStatus: "ok" | "error" | "pending";
  lastErrorReason: FetchErrorReason | null;
  /** Time of the last successful request. All timestamps are epoch milliseconds. */
  lastFetchedAt: number | null;
  lastAttemptedAt: number | null;
  lastDurationMs: number | null;
}

export interface Source extends SourceDefinition, SourceFetchStatus {
  sortOrder: number;
}
