import { highlightTerms, parseSearchTerms } from "./search-query";

it.each([
  ["Smart TV, in store", "tv", ["TV"]],
  ["Wi-Fi router at Kohl’s", "wifi kohls", ["Wi-Fi", "Kohl’s"]],
  ["Café table", "cafe", ["Café"]],
  ["AT&T plan at Target", "at&t", ["AT&T"]],
  ["Xbox Series X", "series x", ["Series", "X"]],
])("highlights in %j the words that match %j", (text, query, expectedWords) => {
  const segments = highlightTerms(text, parseSearchTerms(query));
  expect(segments.filter(({ isMatch }) => isMatch).map(({ text }) => text)).toEqual(expectedWords);
});

it("keeps every character of the highlighted text", () => {
  const text = '55" TV (2027) – $399 🔥';
  expect(
    highlightTerms(text, ["tv"])
      .map(({ text }) => text)
      .join(""),
  ).toBe(text);
});
