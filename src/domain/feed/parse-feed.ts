import { resolveHttpUrl } from "@/domain/url/http-url";
import type { PublisherDialect } from "@/models/publisher";

import { readEntry, type ParsedEntry } from "./read-entry";
import { splitFeed } from "./split-feed";
import {
  getAttribute,
  getChildren,
  getElementText,
  parseElements,
  type XmlElement,
} from "./xml-element";

const ENTRIES_PER_BATCH = 25;

function* iterateBatches(entryXmls: Iterable<string>): Generator<string[]> {
  let batch: string[] = [];
  for (const entryXml of entryXmls) {
    batch.push(entryXml);
    if (batch.length < ENTRIES_PER_BATCH) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

/** Relative URLs resolve against the root's xml:base, the channel's link, or feedUrl. */
function readBaseUrl(headerXml: string, feedUrl: string): string {
  const roots = parseElements(headerXml);
  const channel = getChildren(getChildren(roots, "rss"), "channel");
  const baseUrl = getAttribute(roots[0], "xml:base") || getElementText(channel, "link");
  return resolveHttpUrl(baseUrl, feedUrl) ?? feedUrl;
}

function parseEntryElements(entryXmls: string[]): XmlElement[] {
  const elements = parseElements(entryXmls.join(""));
  // A different count means a malformed entry; parsing one at a time loses only that entry.
  return elements.length === entryXmls.length ? elements : entryXmls.flatMap(parseElements);
}

/**
 * Parses RSS 0.9x, 1.0, 2.0 or Atom lazily, one batch of entries per iteration.
 * Throws FetchError when `body` is not a feed.
 */
export function* parseFeed(
  body: string,
  feedUrl: string,
  dialect: PublisherDialect = {},
): Generator<ParsedEntry[]> {
  const { headerXml, entryXmls } = splitFeed(body);
  const context = { feedUrl, dialect, baseUrl: readBaseUrl(headerXml, feedUrl) };
  for (const batch of iterateBatches(entryXmls)) {
    yield parseEntryElements(batch).flatMap((element) => readEntry(element, context) ?? []);
  }
}
