import { decodeHTMLAttribute } from "entities/decode";

import { resolveHttpUrl } from "@/domain/url/http-url";

import { findElement, getAttribute, type XmlElement } from "./xml-element";

const IMG_TAG = /<img\s[^<>]*>/gi;
const SRC_ATTRIBUTE =
  /\s(?:data-)?src\s*=\s*(?:"(?!data:)([^"]+)"|'(?!data:)([^']+)'|([^\s"'>]+))/i;
/** A tracking pixel, or an emoji that a blog or forum renders as an image. */
const DECORATIVE_IMAGE = /\s(?:width|height)=["']?[01]\b|class=["'][^"']*(?:smil|emoji)/i;

function isImageAttachment(element: XmlElement): boolean {
  const isAttachment =
    element["media:content"] || element.enclosure || getAttribute(element, "rel") === "enclosure";
  if (!isAttachment) return false;
  const mediaType = getAttribute(element, "medium") || getAttribute(element, "type");
  return mediaType === "" || mediaType.startsWith("image");
}

/** Returns the URL of the entry's Media RSS image or image enclosure. */
export function findAttachedImage(elements: XmlElement[], baseUrl: string): string | null {
  const image = findElement(elements, "media:thumbnail") ?? elements.find(isImageAttachment);
  return resolveHttpUrl(getAttribute(image, "url") || getAttribute(image, "href"), baseUrl);
}

/** Returns the URL of the first image in `html` that is not decorative. */
export function findInlineImage(html: string, baseUrl: string): string | null {
  for (const [tag] of html.matchAll(IMG_TAG)) {
    if (DECORATIVE_IMAGE.test(tag)) continue;
    const [, doubleQuoted, singleQuoted, unquoted = ""] = SRC_ATTRIBUTE.exec(tag) ?? [];
    const srcAttribute = decodeHTMLAttribute(doubleQuoted ?? singleQuoted ?? unquoted);
    const url = resolveHttpUrl(srcAttribute, baseUrl);
    if (url) return url;
  }
  return null;
}
