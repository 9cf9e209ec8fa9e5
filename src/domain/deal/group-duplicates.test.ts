import * as fc from "fast-check";

import type { Deal } from "@/models/deal";
import { buildDeal, buildSource, FETCHED_AT, HOUR_MS } from "@test/builders";

import { groupDuplicates } from "./group-duplicates";

function buildPost(sourceId: string, title: string, overrides = {}) {
  return buildDeal(title, { merchantText: "Amazon", ...overrides }, buildSource(sourceId));
}

const countGroups = (...deals: Deal[]) => new Set(groupDuplicates(deals).values()).size;
const publishHoursAgo = (hours: number) => ({ publishedAt: FETCHED_AT - hours * HOUR_MS });

it("merges deals whose URLs differ only in tracking parameters", () => {
  const first = buildPost("alpha", "Kettle", { url: "https://a.com/1?utm_source=alpha" });
  const second = buildPost("beta", "Tea maker", { url: "https://a.com/1?utm_source=beta" });
  expect(countGroups(first, second)).toBe(1);
});

it.each([
  [
    "price and shipping phrases",
    "Steel Kettle $30 + Free S&H",
    "Steel Kettle for $28 + free shipping",
  ],
  ["word order, case and accents", "2-Pack Café Mugs $9", "cafe mugs (2-pack) $9"],
  ["the merchant's name", "Steel Kettle $30 at Amazon", "Steel Kettle $30"],
  ["unit spelling", "Bottle 17 oz $10", "17-oz. Bottle $10"],
  [
    "extra words at the same price",
    "Acme Steel Gooseneck Kettle $30",
    "Acme Steel Gooseneck Kettle with Timer $29.49",
  ],
])("merges titles that differ in %s", (_, title, otherTitle) => {
  expect(countGroups(buildPost("alpha", title), buildPost("beta", otherTitle))).toBe(1);
});

it.each([
  ["face value", "$25 Cinema Gift Card $20", "$100 Cinema Gift Card $80"],
  ["a decimal size", '5.5" Chef Knife $20', '5" Chef Knife $15'],
  ["a plus suffix", "Nova S25+ Phone $700", "Nova S25 Phone $600"],
  [
    "extra words and price",
    "Acme Steel Gooseneck Kettle $30",
    "Acme Steel Gooseneck Kettle Pro $32",
  ],
  ["extra words, when one has under four", "Steel Kettle $30", "Acme Steel Gooseneck Kettle $30"],
])("separates titles that differ in %s", (_, title, otherTitle) => {
  expect(countGroups(buildPost("alpha", title), buildPost("beta", otherTitle))).toBe(2);
});

it("does not apply the extra-words rule within one publisher", () => {
  const first = buildPost("alpha", "Classic Film Box Collection $25");
  expect(countGroups(first, buildPost("alpha", "Classic Film Box Collection Vol. 2 $25"))).toBe(2);
});

it.each([
  ["different", "Amazon", "Target"],
  ["unknown", "", ""],
])("separates equal titles when the merchants are %s", (_, merchantText, otherMerchantText) => {
  const first = buildPost("alpha", "Kettle $30", { merchantText });
  const second = buildPost("beta", "Kettle $30", { merchantText: otherMerchantText });
  expect(countGroups(first, second)).toBe(2);
});

it("separates equal titles from different regions", () => {
  const canadianDeal: Deal = { ...buildPost("beta", "Kettle $30"), region: "CA" };
  expect(countGroups(buildPost("alpha", "Kettle $30"), canadianDeal)).toBe(2);
});

it.each([
  [48, 1],
  [49, 2],
])("puts equal titles %i hours apart in %i groups", (hours, expectedCount) => {
  const first = buildPost("alpha", "Kettle $30", publishHoursAgo(hours));
  expect(countGroups(first, buildPost("beta", "Kettle $30", publishHoursAgo(0)))).toBe(
    expectedCount,
  );
});

it("does not chain matches through a later member", () => {
  const deals = [80, 40, 0].map((hours) =>
    buildPost(`source${hours}`, "Kettle $30", publishHoursAgo(hours)),
  );
  expect(countGroups(...deals)).toBe(2);
});

it("gives the same groups for any order of input", () => {
  const deals = ["", "Red", "Blue", "Red Large", "Blue Large"].map((suffix, index) =>
    buildPost(`source${index}`, `Acme Steel Gooseneck Kettle ${suffix} $30`),
  );
  fc.assert(
    fc.property(fc.shuffledSubarray(deals, { minLength: deals.length }), (shuffledDeals) => {
      expect(groupDuplicates(shuffledDeals)).toEqual(groupDuplicates(deals));
    }),
  );
});
