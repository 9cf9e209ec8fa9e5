import { decodeHTMLStrict } from "entities/decode";

import { collapseWhitespace, IRREGULAR_WHITESPACE } from "@/domain/text/normalize-text";

const MAX_SUMMARY_LENGTH = 300;
const MAX_TITLE_LENGTH = 400;

const INLINE_TAG_NAMES = ["a", "b", "i", "u", "em", "strong", "span", "font", "sup", "code"];
const INLINE_TAG = new RegExp(`</?(?:${INLINE_TAG_NAMES.join("|")})(?: [^<>=]*=[^<>]*)?>`, "gi");
/** An opening or closing tag, with its name in group 1, or the start of a comment. */
const MARKUP = /<(?:\/?([a-zA-Z][a-zA-Z0-9]*)\b[^<>]*>|!--)/g;

/** Returns `title` as plain text. Angle brackets that are not formatting tags stay: "Cable <2 m>". */
export function cleanTitle(title: string): string {
  const text = decodeHTMLStrict(title).replace(INLINE_TAG, "");
  return truncateText(collapseWhitespace(text.replaceAll("\u200b", "")), MAX_TITLE_LENGTH);
}

/** Returns the opening text of `html`. It stops reading once it has MAX_SUMMARY_LENGTH characters. */
export function extractSummary(html: string): string {
  let text = "";
  let index = 0;
  while (index < html.length && text.length <= MAX_SUMMARY_LENGTH + 1) {
    MARKUP.lastIndex = index;
    const markup = MARKUP.exec(html);
    text = appendText(text, html.slice(index, markup?.index));
    if (!markup) break;

    const tagName = markup[1]?.toLowerCase();
    if (tagName && !INLINE_TAG_NAMES.includes(tagName)) text = appendText(text, " ");
    index = findMarkupEnd(html, markup, tagName);
  }
  return truncateText(text.trim(), MAX_SUMMARY_LENGTH);
}

function appendText(text: string, encodedText: string): string {
  if (encodedText === "") return text;
  const addition = decodeHTMLStrict(encodedText).replace(IRREGULAR_WHITESPACE, " ");
  return text + (text === "" || text.endsWith(" ") ? addition.trimStart() : addition);
}

/** Returns the index after a tag, a comment, or the content of a script or style element. */
function findMarkupEnd(html: string, markup: RegExpExecArray, tagName?: string): number {
  const tagEnd = markup.index + markup[0].length;
  const isRawTextStartTag = (tagName === "script" || tagName === "style") && markup[0][1] !== "/";
  if (tagName && !isRawTextStartTag) return tagEnd;

  const terminator = tagName ? `</${markup[1]}>` : "-->";
  const terminatorIndex = html.indexOf(terminator, tagEnd);
  return terminatorIndex === -1 ? html.length : terminatorIndex + terminator.length;
}

function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const lastSpaceIndex = text.lastIndexOf(" ", maxLength - 1);
  return `${text.slice(0, lastSpaceIndex > 0 ? lastSpaceIndex : maxLength - 1)}…`;
}
