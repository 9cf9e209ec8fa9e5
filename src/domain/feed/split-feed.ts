import { FetchError } from "@/models/fetch-error";

const ROOT_TAG = /<(rss|rdf:RDF|feed|html)[\s>]/i;

export interface FeedSections {
  /** From the root's opening tag to the first entry. */
  headerXml: string;
  entryXmls: string[];
}

interface Range {
  start: number;
  end: number;
}

/** Returns the range of each complete `tagName` element, ignoring tags in CDATA and comments. */
function findElementRanges(xml: string, tagName: string): Range[] {
  const token = new RegExp(`<(?:!\\[CDATA\\[|!--|${tagName}[\\s>]|/${tagName}\\s*>)`, "g");
  const ranges: Range[] = [];
  let start: number | null = null;

  for (let match = token.exec(xml); match; match = token.exec(xml)) {
    const [text] = match;
    if (text.startsWith("<!")) {
      const sectionEnd = xml.indexOf(text === "<!--" ? "-->" : "]]>", token.lastIndex);
      if (sectionEnd === -1) break;
      token.lastIndex = sectionEnd;
    } else if (!text.startsWith("</")) {
      start = match.index;
    } else if (start !== null) {
      ranges.push({ start, end: token.lastIndex });
      start = null;
    }
  }
  return ranges;
}

/** Cuts a document at entry boundaries, so that entries parse in batches and fail separately. */
export function splitFeed(body: string): FeedSections {
  const root = ROOT_TAG.exec(body);
  const rootName = root?.[1];
  if (!rootName || rootName.toLowerCase() === "html") {
    throw new FetchError("notFeed", `Body has no RSS or Atom root element: length=${body.length}`);
  }

  const ranges = findElementRanges(body, rootName === "feed" ? "entry" : "item");
  if (ranges.length === 0 && !body.includes(`</${rootName}`)) {
    throw new FetchError("notFeed", `Body ends before its first entry: length=${body.length}`);
  }
  return {
    headerXml: body.slice(root.index, ranges[0]?.start),
    entryXmls: ranges.map(({ start, end }) => body.slice(start, end)),
  };
}
