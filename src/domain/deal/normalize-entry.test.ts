import { buildDeal, buildSource, DAY_MS, FETCHED_AT } from "@test/builders";

const CANADIAN_SOURCE = buildSource("maple", { region: "CA" });

it("takes the currency from the source's region", () => {
  expect(buildDeal("Télé 1 299,99 $", {}, CANADIAN_SOURCE)).toMatchObject({
    priceCents: 129999,
    currency: "CAD",
  });
});

it("prefers an explicit currency to the source's region", () => {
  expect(buildDeal("Game US$20", {}, CANADIAN_SOURCE).currency).toBe("USD");
});

it.each([
  ["missing", null],
  ["in the future", FETCHED_AT + 30 * DAY_MS],
])("dates a deal at its fetch when the date is %s", (_, publishedAt) => {
  expect(buildDeal("Kettle", { publishedAt }).publishedAt).toBe(FETCHED_AT);
});

it.each([
  ["It is $30, down from $45.", 4500],
  ["The larger model is $50, down from $75.", null],
  ["It is $30, or $55 with the stand.", null],
])("reads the list price of a $30 deal in the summary %j as %s", (summary, expectedCents) => {
  expect(buildDeal("Kettle $30", { summary }).listPriceCents).toBe(expectedCents);
});

it("keeps the URL exactly as published", () => {
  const url = "http://www.example.com/p/?utm_source=rss#top";
  expect(buildDeal("Kettle", { url }).url).toBe(url);
});

it("derives the id that released versions have stored", () => {
  expect(buildDeal("Kettle", { url: "https://example.com/1" }).id).toBe("f455a7729c812d95");
});

it("has no preview when the source does not support previews", () => {
  const source = buildSource("alpha", { supportsPreview: false });
  expect(buildDeal("Kettle", { bodyHtml: "<p>Steel</p>" }, source).previewHtml).toBeUndefined();
});

it.each([
  ["slickdeals", "Kettle (Black) $30 + Free Shipping w/ Prime or on $35+", "Kettle (Black)"],
  ["slickdeals", "Green tea $4.20 w/ S&S + Free S&H", "Green tea w/ S&S"],
  ["slickdeals", "$39.98: Laser level at Lowe's", "Laser level"],
  ["slickdeals", "$40 cinema gift card $32", "$40 cinema gift card"],
  ["dealnews", "Kettle for $30 + pickup", "Kettle"],
  ["dealnews", "Polo shirts for 2 for $17", "Polo shirts for 2 for $17"],
  ["dealnews", "Rug sale: Up to 70% off + free shipping", "Rug sale: Up to 70% off"],
  ["redflagdeals", "[Walmart] Easel - $69.00 (was $179.97)", "Easel"],
  ["redflagdeals", "[Costco] Dryer [$119.99]", "Dryer"],
  ["redflagdeals", "[No Frills] $1 soup clearance", "$1 soup clearance"],
  ["hip2save", "Mop Just $29.99 Shipped on Amazon (Reg. $70)", "Mop"],
  ["camelcamelcamel", "Steamer - down 21% ($6.76) to $25.23 from $31.99", "Steamer"],
  ["alpha", "Get free shipping on toys", "Get free shipping on toys"],
  ["alpha", "Boots $60, free shipping over $75", "Boots"],
  ["alpha", "Webcam drops to $30", "Webcam drops to $30"],
  ["9to5toys", "Grab this webcam for $30 (Reg. $60)", "Grab this webcam for $30 (Reg. $60)"],
])("shortens the %s title %j to %j", (publisher, title, expectedTitle) => {
  expect(buildDeal(title, {}, buildSource(publisher)).shortTitle).toBe(expectedTitle);
});
