import type { Region } from "./source";

export type Currency = "USD" | "CAD";

/** Maximum number of deals in the Search pool, and separately on the Featured list. */
export const POOL_CAPACITY = 1000;

export interface Deal {
  /** Hash of sourceId and canonicalUrl. */
  id: string;
  sourceId: string;
  /** The title as published. */
  title: string;
  /** The link as published. */
  url: string;
  summary: string;
  imageUrl: string | null;
  priceCents: number | null;
  listPriceCents: number | null;
  currency: Currency | null;
  merchant: string | null;
  publishedAt: number;
  fetchedAt: number;
  /** Set on a newly parsed deal. Lists omit it; the viewer reads it from the database. */
  previewHtml?: string;

  // Copied from the source, because a saved deal outlives its source.
  sourceName: string;
  publisher: string;
  region: Region;
  supportsPreview: boolean;

  canonicalUrl: string;
  /** The title without the merchant tag and the price clause. */
  shortTitle: string;
  /** The sorted, space-separated words that identify the product. */
  titleKey: string;
}

/** Deals that are duplicates of each other, displayed as one row. */
export interface DealGroup {
  primary: Deal;
  /** Includes primary. */
  members: Deal[];
}

export interface DealState {
  dealId: string;
  read: boolean;
  saved: boolean;
  savedAt: number | null;
  openedAt: number | null;
  /** Name of the image's permanent copy in the document directory. */
  imageFileName: string | null;
}

export type DisplayState = "unread" | "read" | "saved";
