import type { SourceDefinition } from "@/models/source";
import escape from "lodash/escape";
import kebabCase from "lodash/kebabCase";

import type { SampleDeal } from "./sample-deals";

export interface SamplePost extends SampleDeal {
  publishedAt: Date;
  imageUrl: string | null;
}

interface PostFields {
  title: string;
  path: string;
  bodyHtml: string;
  bodyElement: string;
  extraXml?: string;
}

const wrapInCdata = (text: string): string => `<![CDATA[${text}]]>`;

function renderImage({ imageUrl }: SamplePost): string {
  return imageUrl ? `<img src="${imageUrl}" width="300" height="300">` : "";
}

function renderDetails({ name, merchant, price, listPrice, features }: SamplePost): string {
  const link = `<a href="https://shop.example/${kebabCase(name)}">${escape(merchant)}</a>`;
  const offer = price
    ? `has this for <b>${price.toLowerCase()}</b>, down from ${listPrice}. That matches the best price we have seen.`
    : "has marked down a wide selection. Prices are as shown, with no code needed.";
  const items = features.map((feature) => `<li>${feature}</li>`).join("");
  return `<p>${link} ${offer}</p><ul>${items}</ul><p>This is a sample deal.</p>`;
}

/** Appends `priceClause` to the name of a deal that has an amount. */
function renderTitle({ name, price }: SamplePost, priceClause: string): string {
  if (price === "Free") return `${name}, now free`;
  return price ? `${name} ${priceClause}` : name;
}

function renderBlogPost(post: SamplePost): PostFields {
  return {
    title: renderTitle(post, `Only ${post.price} at ${post.merchant} (Reg. ${post.listPrice})`),
    path: `/${kebabCase(post.name)}-${post.dealNumber}/`,
    bodyElement: "content:encoded",
    bodyHtml: renderImage(post) + renderDetails(post),
  };
}

/** Each renderer overrides the fields in which its publisher differs from a WordPress blog. */
const RENDERERS_BY_PUBLISHER: Record<string, (post: SamplePost) => Partial<PostFields>> = {
  slickdeals: (post) => ({
    title: renderTitle(post, `${post.price} + Free S&H`),
    path: `/f/${post.dealNumber}-${kebabCase(post.name)}?utm_source=rss`,
    bodyHtml: `<div>${renderImage(post)}</div><div>Thumb Score: +28 </div>${renderDetails(post)}`
      .replace("<a ", `<a data-store-slug="${kebabCase(post.merchant)}" `)
      .replace("<ul>", "[LIST]")
      .replace("</ul>", "[/LIST]")
      .replaceAll("<li>", "[*]")
      .replaceAll("</li>", ""),
  }),
  dealnews: (post) => ({
    title: renderTitle(post, `for ${post.price} + free shipping`),
    path: `/${kebabCase(post.name)}/${post.dealNumber}.html?iref=rss`,
    bodyElement: "description",
    extraXml:
      `<dealnews:retailer>${escape(post.merchant)}</dealnews:retailer>` +
      `<dealnews:price currency="USD">${post.price?.replace(/[^\d.]/g, "") ?? ""}</dealnews:price>` +
      (post.imageUrl ? `<media:content url="${post.imageUrl}" medium="image"/>` : ""),
  }),
  redflagdeals: (post) => ({
    title: `[${post.merchant}] ${renderTitle(post, `- ${post.price} (was ${post.listPrice})`)}`,
    path: `/viewtopic.php?t=7&p=${post.dealNumber}#p${post.dealNumber}`,
    bodyHtml: `${renderDetails(post)}<p>Statistics: Posted by member</p><hr />`,
    extraXml: post.imageUrl
      ? `<media:thumbnail url="${post.imageUrl}"/><link rel="enclosure" href="${post.imageUrl}"/>`
      : "",
  }),
  camelcamelcamel: (post) => ({
    title: renderTitle(
      post,
      `- down ${describePriceDrop(post)} to ${post.price} from ${post.listPrice}`,
    ),
    bodyElement: "description",
    bodyHtml: "<p>This is a sample deal.</p>",
  }),
  techbargains: (post) => ({
    title: renderTitle(post, `${post.price}`),
    bodyElement: "description",
    extraXml: `<vendorname>${escape(post.merchant)}</vendorname><imagelink>${post.imageUrl ?? ""}</imagelink>`,
  }),
  dealcatcher: (post) => ({
    title: `${post.merchant} - ${renderTitle(post, `${post.price}`)}`,
    bodyElement: "description",
    bodyHtml: renderImage(post),
  }),
  bensbargains: (post) => ({
    title: `${renderTitle(post, `${post.price}`)} at ${post.merchant}`,
    path: `/bargain/${post.dealNumber}/#rss`,
    bodyElement: "description",
    bodyHtml: renderImage(post).replace("http:", "") + renderDetails(post),
  }),
  hip2save: (post) => ({
    title: renderTitle(
      post,
      `Just ${post.price} Shipped on ${post.merchant} (Reg. ${post.listPrice})`,
    ),
    bodyHtml: renderDetails(post),
    extraXml: `<thumbnail-image>${post.imageUrl ?? ""}</thumbnail-image>`,
  }),
  "9to5toys": (post) => ({
    title: renderTitle(post, `drops to ${post.price} (Reg. ${post.listPrice})`),
    bodyElement: "description",
  }),
};

function describePriceDrop({ price, listPrice }: SamplePost): string {
  const parseDollars = (text: string | null): number => Number(text?.replace(/[^\d.]/g, ""));
  const dropDollars = parseDollars(listPrice) - parseDollars(price);
  return `${((100 * dropDollars) / parseDollars(listPrice)).toFixed(2)}% ($${dropDollars.toFixed(2)})`;
}

function isAtomSource({ publisher, feedUrl }: SourceDefinition): boolean {
  return publisher === "redflagdeals" || feedUrl.includes("/atom/");
}

function renderEntry(source: SourceDefinition, post: SamplePost): string {
  const {
    title,
    path,
    bodyHtml,
    bodyElement,
    extraXml = "",
  } = {
    ...renderBlogPost(post),
    ...RENDERERS_BY_PUBLISHER[source.publisher]?.(post),
  };
  const link = escape(`https://${source.publisher}.example${path}`);

  if (isAtomSource(source)) {
    return `<entry>
      <title type="html">${wrapInCdata(escape(title))}</title>
      <id>${link}</id>
      <link href="${link}"/>
      <published>${post.publishedAt.toISOString()}</published>
      <content type="html">${wrapInCdata(bodyHtml)}</content>${extraXml}
    </entry>`;
  }
  return `<item>
    <title>${escape(title)}</title>
    <link>${link}</link>
    <pubDate>${post.publishedAt.toUTCString()}</pubDate>
    <${bodyElement}>${wrapInCdata(bodyHtml)}</${bodyElement}>${extraXml}
  </item>`;
}

const NAMESPACES = [
  'xmlns:content="http://purl.org/rss/1.0/modules/content/"',
  'xmlns:media="http://search.yahoo.com/mrss/"',
  'xmlns:dealnews="urn:dealnews"',
].join(" ");

/** Renders `posts` in the dialect of the source's publisher. */
export function renderFeed(source: SourceDefinition, posts: SamplePost[]): string {
  const content = `<title>${escape(source.name)} (sample)</title>${posts.map((post) => renderEntry(source, post)).join("\n")}`;
  const root = isAtomSource(source)
    ? `<feed xmlns="http://www.w3.org/2005/Atom" ${NAMESPACES}>${content}</feed>`
    : `<rss version="2.0" ${NAMESPACES}><channel>${content}</channel></rss>`;
  return `<?xml version="1.0" encoding="UTF-8"?>\n${root}`;
}
