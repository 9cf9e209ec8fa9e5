import type { PublisherDialect } from "@/models/publisher";

const DIALECTS_BY_PUBLISHER: Record<string, PublisherDialect> = {
  slickdeals: {
    postNumberPattern: /^slickdeals\.net\/f\/(\d+)/,
    merchantSlugPattern: /data-store-slug="([^"]+)"/,
    bodyReplacements: [
      [/<div>Thumb Score:[^<]*<\/div>/, ""],
      [/\[(\/?)list(?:=\w+)?\]/gi, "<$1ul>"],
      [/\[\*\]/g, "<li>"],
    ],
  },
  dealnews: {
    postNumberPattern: /^dealnews\.com\/(?:[^?]*\/)?(\d+)\.html/,
    merchantElement: "dealnews:retailer",
    priceElement: "dealnews:price",
  },
  redflagdeals: {
    postNumberPattern: /^forums\.redflagdeals\.com\/viewtopic\.php.*[?&]p=(\d+)/,
    merchantTagPattern: /^\[([^\]]+)\]/,
    bodyReplacements: [[/<p>Statistics: Posted by [\s\S]*/, ""]],
  },
  camelcamelcamel: { merchant: "Amazon" },
  techbargains: { merchantElement: "vendorname", imageElement: "imagelink" },
  dealcatcher: { merchantTagPattern: /^(.{2,40}?) - / },
  bensbargains: { merchantTagPattern: / at (?!.* at )([^$]{2,40})$/ },
  hip2save: { imageElement: "thumbnail-image" },
  theflightdeal: { hasSentenceTitles: true },
  "9to5toys": {
    hasSentenceTitles: true,
    pricePhrasePattern: /Buy for \$\S+( \(Reg\. \S+\))?/,
  },
};

export function getPublisherDialect(publisher: string): PublisherDialect {
  return DIALECTS_BY_PUBLISHER[publisher] ?? {};
}

/** Any feed can link to any publisher's post, so these patterns apply to every URL. */
export const POST_NUMBER_PATTERNS: RegExp[] = Object.values(DIALECTS_BY_PUBLISHER).flatMap(
  (dialect) => dialect.postNumberPattern ?? [],
);
