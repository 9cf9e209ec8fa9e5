import { FetchError } from "@/models/fetch-error";

const ROOT_TAG = /<(rss|rdf:RDF|feed|html)[\s>]/i;

interface FeedSections {
  /** From the root's opening tag to the first entry. */
  headerXml: string;
  /** Lazy, so that a long document is not scanned in one task. */
  entryXmls: Iterable<string>;
}

/** Returns the length of a CDATA section's or comment's content, or 0 when it is never closed. */
function measureSection(xml: string, opener: string, contentStart: number): number {
  const nextOpenerIndex = xml.indexOf(opener, contentStart);
  const content = xml.slice(contentStart, nextOpenerIndex === -1 ? undefined : nextOpenerIndex);
  return Math.max(content.indexOf(opener === "<!--" ? "-->" : "]]>"), 0);
}

/** Yields each complete `tagName` element, ignoring tags in CDATA sections and comments. */
function* iterateElements(xml: string, tagName: string): Generator<string> {
  const token = new RegExp(`<(?:!\\[CDATA\\[|!--|${tagName}[\\s>]|/${tagName}\\s*>)`, "g");
  let start: number | null = null;

  for (let match = token.exec(xml); match; match = token.exec(xml)) {
    const text = match[0];
    if (text.startsWith("<!")) {
      token.lastIndex += measureSection(xml, text, token.lastIndex);
    } else if (!text.startsWith("</")) {
      start = match.index;
    } else if (start !== null) {
      yield xml.slice(start, token.lastIndex);
      start = null;
    }
  }
}

/** Cuts a document at entry boundaries, so that entries parse in batches and fail separately. */
export function splitFeed(body: string): FeedSections {
  const root = ROOT_TAG.exec(body);
  const rootName = root?.[1];
  if (!rootName || rootName.toLowerCase() === "html") {
    throw new FetchError("notFeed", `Body has no RSS or Atom root element: length=${body.length}`);
  }

  const entryTagName = rootName === "feed" ? "entry" : "item";
  const [firstEntryXml] = iterateElements(body, entryTagName);
  if (!firstEntryXml && !body.includes(`</${rootName}`)) {
    throw new FetchError("notFeed", `Body ends before its first entry: length=${body.length}`);
  }
  return {
    headerXml: firstEntryXml ? body.slice(root.index, body.indexOf(firstEntryXml)) : "",
    entryXmls: iterateElements(body, entryTagName),
  };
}
