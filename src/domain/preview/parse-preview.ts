import { Parser } from "htmlparser2";

import { resolveHttpUrl } from "@/domain/url/http-url";

interface PreviewSpan {
  text: string;
  isBold: boolean;
  /** Always http(s). */
  url: string | null;
}

interface PreviewBlock {
  /** "•" or "1." for a list item, and null for a paragraph. */
  marker: string | null;
  spans: PreviewSpan[];
}

const HIDDEN_TAG = /^(script|style|iframe|noscript|object|svg|template|form|video|audio|title)$/;
const BOLD_TAG = /^(b|strong|h[1-6]|th)$/;
const BLOCK_TAG = /^(p|div|h[1-6]|ul|ol|li|tr|blockquote|figure|section|article|pre|hr)$/;

/** The formatting that an element passes to its content. */
interface ElementStyle {
  tagName: string;
  isHidden: boolean;
  isBold: boolean;
  url: string | null;
  itemCount: number;
}

const ROOT_STYLE: ElementStyle = {
  tagName: "",
  isHidden: false,
  isBold: false,
  url: null,
  itemCount: 0,
};

/** Receives htmlparser2's events. Only text reaches the output, so markup stays inert. */
class PreviewBuilder {
  readonly blocks: PreviewBlock[] = [];
  private block: PreviewBlock = { marker: null, spans: [] };
  private readonly openElements: ElementStyle[] = [];

  constructor(private readonly baseUrl: string) {}

  private get style(): ElementStyle {
    return this.openElements.at(-1) ?? ROOT_STYLE;
  }

  onopentag(tagName: string, { href = "" }: Record<string, string>): void {
    const parent = this.style;
    if (BLOCK_TAG.test(tagName)) this.finishBlock();
    if (tagName === "li")
      this.block.marker = parent.tagName === "ol" ? `${++parent.itemCount}.` : "•";
    if (tagName === "br") this.breakLine();
    if (tagName === "td" || tagName === "th") this.ontext(" ");

    this.openElements.push({
      tagName,
      isHidden: parent.isHidden || HIDDEN_TAG.test(tagName),
      isBold: parent.isBold || BOLD_TAG.test(tagName),
      url: tagName === "a" ? resolveHttpUrl(href.trim(), this.baseUrl) : parent.url,
      itemCount: 0,
    });
  }

  onclosetag(tagName: string): void {
    this.openElements.pop();
    if (BLOCK_TAG.test(tagName)) this.finishBlock();
    if (tagName === "li") this.block.marker = null;
  }

  ontext(rawText: string): void {
    const { isHidden, isBold, url } = this.style;
    const lastSpan = this.block.spans.at(-1);
    const collapsedText = rawText.replace(/\s+/g, " ");
    const text = !lastSpan || /\s$/.test(lastSpan.text) ? collapsedText.trimStart() : collapsedText;
    if (isHidden || text === "") return;

    if (lastSpan?.isBold === isBold && lastSpan.url === url) lastSpan.text += text;
    else this.block.spans.push({ text, isBold, url });
  }

  onend(): void {
    this.finishBlock();
  }

  /** Two consecutive line breaks end the paragraph. */
  private breakLine(): void {
    const lastSpan = this.block.spans.at(-1);
    if (lastSpan?.text.endsWith("\n")) this.finishBlock();
    else if (lastSpan) lastSpan.text = `${lastSpan.text.trimEnd()}\n`;
  }

  private finishBlock(): void {
    const lastSpan = this.block.spans.at(-1);
    if (!lastSpan) return;
    lastSpan.text = lastSpan.text.trimEnd();
    this.blocks.push(this.block);
    this.block = { marker: null, spans: [] };
  }
}

/** Reduces feed HTML to paragraphs and list items of plain, bold and linked text. */
export function parsePreview(html: string, baseUrl: string): PreviewBlock[] {
  const builder = new PreviewBuilder(baseUrl);
  new Parser(builder).end(html);
  return builder.blocks;
}
