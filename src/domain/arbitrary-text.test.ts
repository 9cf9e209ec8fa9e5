import * as fc from "fast-check";

import { buildRss, buildSource, FETCHED_AT } from "@test/builders";

import { parseDeals } from "./deal/parse-deals";
import { parseFeedDate } from "./feed/parse-feed-date";
import { extractPrice } from "./price/extract-price";
import { canonicalizeUrl } from "./url/canonicalize-url";
import { expandUrlTemplate, resolveHttpUrl } from "./url/http-url";

const TOKENS = [
  ..."$.,:-+%/?#&<>(\ud83d ",
  "19",
  "000",
  " Jan ",
  " off",
  "from ",
  "free",
  "https://",
];
const arbitraryText = fc
  .array(fc.oneof(fc.constantFrom(...TOKENS), fc.string({ unit: "binary", maxLength: 3 })), {
    size: "large",
  })
  .map((tokens) => tokens.join(""));

function assertForAnyText(assertion: (text: string) => void): void {
  fc.assert(fc.property(arbitraryText, assertion), { numRuns: 500 });
}

it("extracts integer cents or no price", () => {
  assertForAnyText((text) => {
    expect(Number.isSafeInteger(extractPrice(text)?.priceCents ?? 0)).toBe(true);
  });
});

it("parses a finite date or none", () => {
  assertForAnyText((text) => {
    expect(Number.isFinite(parseFeedDate(text) ?? 0)).toBe(true);
  });
});

it("resolves an http(s) URL or none", () => {
  assertForAnyText((text) => {
    expect(resolveHttpUrl(text, "https://example.com/") ?? "https://").toMatch(/^https?:\/\//);
  });
});

it("canonicalises a URL the same with any fragment", () => {
  assertForAnyText((text) => {
    expect(canonicalizeUrl(`https://a.com/${text}#x`)).toBe(
      canonicalizeUrl(`https://a.com/${text}`),
    );
  });
});

it("keeps any query inside its own URL parameter", () => {
  assertForAnyText((text) => {
    const { searchParams } = new URL(expandUrlTemplate("https://a.com/?q={query}&rss=1", text));
    expect([...searchParams.keys()]).toEqual(["q", "rss"]);
  });
});

it.each(["$1", "1 ", "<a ", "<img ", " - ", "&", "<script>", " at A", "A", "<!--"])(
  "finishes an entry whose fields repeat %j 50,000 times",
  async (token) => {
    const text = token.repeat(50_000);
    const body = buildRss([
      { title: `Deal ${text}`, link: `https://a.com/${text}`, description: text },
    ]);
    expect(await parseDeals(body, buildSource("slickdeals"), FETCHED_AT)).toHaveLength(1);
  },
);
