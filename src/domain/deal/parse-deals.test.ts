import { buildNumberedTitles, buildRss, buildSource, FETCHED_AT, wrapInRss } from "@test/builders";

import { parseDeals } from "./parse-deals";

async function parseDeal(publisher: string, title: string, fieldsXml: string) {
  const body = wrapInRss(
    `<item><title>${title}</title><link>https://a.com/1</link>${fieldsXml}</item>`,
  );
  const [deal] = await parseDeals(body, buildSource(publisher), FETCHED_AT);
  return deal;
}

const formatContent = (html: string) => `<content:encoded><![CDATA[${html}]]></content:encoded>`;

it.each([
  [
    "slickdeals",
    formatContent("<div>Thumb Score: +9 </div>Has:[LIST][*]Lid[*]Base[/LIST]"),
    { summary: "Has: Lid Base" },
  ],
  [
    "slickdeals",
    formatContent('<a data-store-slug="the-home-depot">Link</a>'),
    { merchant: "Home Depot" },
  ],
  [
    "slickdeals",
    formatContent('<a data-store-slug="desk-barn">Link</a>'),
    { merchant: "Desk Barn" },
  ],
  [
    "redflagdeals",
    formatContent("In stock<p>Statistics: Posted by member</p><hr />"),
    { summary: "In stock" },
  ],
  [
    "dealnews",
    "<dealnews:retailer>Barnes &amp; Noble</dealnews:retailer>",
    { merchant: "Barnes & Noble" },
  ],
  ["techbargains", "<vendorname>Dell</vendorname>", { merchant: "Dell" }],
  [
    "techbargains",
    "<imagelink>https://a.com/a.png</imagelink>",
    { imageUrl: "https://a.com/a.png" },
  ],
  [
    "hip2save",
    "<thumbnail-image>https://a.com/a.png</thumbnail-image>",
    { imageUrl: "https://a.com/a.png" },
  ],
  [
    "9to5toys",
    formatContent("Buy for $73 (Reg. $120)"),
    { priceCents: 7300, listPriceCents: 12000 },
  ],
])("reads the %s fields %s", async (publisher, fieldsXml, expectedFields) => {
  expect(await parseDeal(publisher, "Kettle", fieldsXml)).toMatchObject(expectedFields);
});

it.each([
  ["Rug for $9", "9.34", 934],
  ["Rug for $9", "35.00", 900],
  ["Rug for $34.50", "35.00", 3450],
  ["$10 off $20+", "20.00", null],
])(
  "combines the title %j and dealnews:price %s into %s cents",
  async (title, price, expectedCents) => {
    const deal = await parseDeal("dealnews", title, `<dealnews:price>${price}</dealnews:price>`);
    expect(deal?.priceCents).toBe(expectedCents);
  },
);

it("returns one deal for a link that a feed lists twice", async () => {
  const body = buildRss(["Kettle", "Kettle"]);
  expect(await parseDeals(body, buildSource("alpha"), FETCHED_AT)).toHaveLength(1);
});

it("lets timers run while it parses a long feed", async () => {
  const onTimeout = jest.fn();
  setTimeout(onTimeout, 0);
  await parseDeals(buildRss(buildNumberedTitles("Deal", 200)), buildSource("alpha"), FETCHED_AT);
  expect(onTimeout).toHaveBeenCalled();
});
