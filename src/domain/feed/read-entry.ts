import { resolveHttpUrl, upgradeToHttps } from "@/domain/url/http-url";
import type { PublisherDialect } from "@/models/publisher";

import { findAttachedImage, findInlineImage } from "./find-entry-image";
import { cleanTitle, extractSummary } from "./html-text";
import { parseFeedDate } from "./parse-feed-date";
import {
  findElement,
  getAttribute,
  getElementText,
  getInnerXml,
  parseElements,
  type XmlElement,
} from "./xml-element";

export interface ParsedEntry {
  title: string;
  url: string;
  publishedAt: number | null;
  bodyHtml: string;
  summary: string;
  imageUrl: string | null;
  /** Text of the dialect's merchantElement, or "". */
  merchantText: string;
  /** Text of the dialect's priceElement, or "". */
  priceText: string;
}

interface FeedContext {
  feedUrl: string;
  baseUrl: string;
  dialect: PublisherDialect;
}

function getEntryChildren(entry: XmlElement): XmlElement[] {
  const children = entry.item ?? entry.entry ?? [];
  const mediaGroupXml = getInnerXml(children, "media:group");
  return mediaGroupXml ? [...children, ...parseElements(mediaGroupXml)] : children;
}

function isAlternateLink(element: XmlElement): boolean {
  if (!element.link || !getAttribute(element, "href")) return false;
  return ["", "alternate"].includes(getAttribute(element, "rel"));
}

function readPermalink(elements: XmlElement[]): string {
  if (getAttribute(findElement(elements, "guid"), "isPermaLink") === "false") return "";
  const id = getElementText(elements, "guid") || getElementText(elements, "id");
  return id.startsWith("http") ? id : "";
}

function readLink(elements: XmlElement[]): string {
  return (
    getElementText(elements, "link") ||
    getAttribute(elements.find(isAlternateLink), "href") ||
    readPermalink(elements)
  );
}

/** Atom's xhtml and text constructs are already HTML when left undecoded. */
function readAtomHtml(elements: XmlElement[], tagName: string): string {
  const type = getAttribute(findElement(elements, tagName), "type");
  const xml = getInnerXml(elements, tagName);
  const isHtmlAlready = (type === "xhtml" || type === "text") && !xml.includes("<![CDATA[");
  return isHtmlAlready ? xml.trim() : getElementText(elements, tagName);
}

function readBodyHtml(elements: XmlElement[], { bodyReplacements = [] }: PublisherDialect): string {
  let html =
    getElementText(elements, "content:encoded") ||
    getElementText(elements, "description") ||
    readAtomHtml(elements, "content") ||
    readAtomHtml(elements, "summary");
  for (const [pattern, replacement] of bodyReplacements) html = html.replace(pattern, replacement);
  return html;
}

function readDate(elements: XmlElement[]): number | null {
  return parseFeedDate(
    getElementText(elements, "pubDate") ||
      getElementText(elements, "published") ||
      getElementText(elements, "dc:date") ||
      getElementText(elements, "updated"),
  );
}

/** Reads one RSS item or Atom entry. Returns null when it has no text or no http(s) link. */
export function readEntry(entry: XmlElement, context: FeedContext): ParsedEntry | null {
  const { dialect, feedUrl } = context;
  const elements = getEntryChildren(entry);
  const readOptional = (tagName?: string): string =>
    tagName ? getElementText(elements, tagName) : "";
  const baseUrl =
    resolveHttpUrl(getAttribute(entry, "xml:base"), context.baseUrl) ?? context.baseUrl;

  const url = resolveHttpUrl(readLink(elements), baseUrl);
  const bodyHtml = readBodyHtml(elements, dialect);
  const summary = extractSummary(bodyHtml);
  const title = cleanTitle(getElementText(elements, "title")) || summary;
  if (!url || !title) return null;

  const imageUrl =
    resolveHttpUrl(readOptional(dialect.imageElement), baseUrl) ??
    findAttachedImage(elements, baseUrl) ??
    findInlineImage(bodyHtml, baseUrl) ??
    findInlineImage(getElementText(elements, "description"), baseUrl);

  return {
    title,
    url,
    publishedAt: readDate(elements),
    bodyHtml,
    summary,
    imageUrl: imageUrl && feedUrl.startsWith("https:") ? upgradeToHttps(imageUrl) : imageUrl,
    merchantText: cleanTitle(readOptional(dialect.merchantElement)),
    priceText: readOptional(dialect.priceElement),
  };
}
