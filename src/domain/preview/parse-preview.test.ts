import { parsePreview } from "./parse-preview";

const BASE_URL = "https://a.com/deals/1";

function renderLines(html: string) {
  return parsePreview(html, BASE_URL).map(
    ({ marker, spans }) => (marker ? `${marker} ` : "") + spans.map(({ text }) => text).join(""),
  );
}

it.each([
  ["paragraphs", "<p> One\n two </p>\n<div>Three</div>", ["One two", "Three"]],
  ["line breaks", "One<br>Two<br> <br><br>Three", ["One\nTwo", "Three"]],
  ["unclosed list items", "<ul><li>Lid<li><p>Base</p></ul>After", ["• Lid", "• Base", "After"]],
  ["numbered lists", "<ol><li>Clip</li><li>Pay</li></ol>", ["1. Clip", "2. Pay"]],
  ["an empty list item", "<ul><li></li></ul>After", ["After"]],
  ["table rows", "<table><tr><td>Size</td><td>2 L</td></tr></table>", ["Size 2 L"]],
  ["escaped markup", "&lt;b&gt;Tom &amp; Co&lt;/b&gt;", ["<b>Tom & Co</b>"]],
  ["a body cut inside a tag", 'Kettle <a href="https://a.co', ["Kettle"]],
])("reads %s", (_, html, expectedLines) => {
  expect(renderLines(html)).toEqual(expectedLines);
});

it.each([
  "<script>alert(1)</script>",
  "<style>p { color: red }</style>",
  '<iframe src="https://a.com"><p>Fallback</p></iframe>',
  '<img src="https://a.com/pixel.gif" onerror="alert(1)">',
])("renders nothing for %s", (html) => {
  expect(parsePreview(html, BASE_URL)).toEqual([]);
});

it("keeps bold text", () => {
  expect(parsePreview("Now <strong>$5</strong>", BASE_URL)[0]?.spans).toMatchObject([
    { text: "Now ", isBold: false },
    { text: "$5", isBold: true },
  ]);
});

it.each([
  ["https://shop.example/?a=1&amp;b=2", "https://shop.example/?a=1&b=2"],
  ["/go", "https://a.com/go"],
  [" JavaScript:alert(1)", null],
  ["java&#9;script:alert(1)", null],
  ["data:text/html,x", null],
  ["tel:5550100", null],
])("resolves the link %j to %s", (href, expectedUrl) => {
  expect(parsePreview(`<a href="${href}">Link</a>`, BASE_URL)[0]?.spans[0]?.url).toBe(expectedUrl);
});
