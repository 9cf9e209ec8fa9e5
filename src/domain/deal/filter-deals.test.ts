import type { DealFilters } from "@/models/settings";
import { buildDeal, buildSource } from "@test/builders";

import { addMutedPhrase, filterDeals, NO_FILTERS, parseTypedPriceCents } from "./filter-deals";

const DEALS = [
  buildDeal("Cat bed $20", { merchantText: "Kohl's" }),
  buildDeal("Catalogue sale", {}, buildSource("maple", { region: "CA" })),
  buildDeal("Cinema Gift Card $45"),
];

it.each<[Partial<DealFilters>, string[]]>([
  [{ region: "CA" }, ["Catalogue sale"]],
  [{ maxPriceCents: 2000 }, ["Cat bed $20"]],
  [{ mutedPhrases: ["CAT"] }, ["Catalogue sale", "Cinema Gift Card $45"]],
  [{ mutedPhrases: ["kohls", "gift card"] }, ["Catalogue sale"]],
])("applies the filters %j", (filters, expectedTitles) => {
  const deals = filterDeals(DEALS, { ...NO_FILTERS, ...filters }, () => false);
  expect(deals.map(({ title }) => title)).toEqual(expectedTitles);
});

it.each([" KOHL’S ", "", "!?"])("does not add the muted phrase %j", (phrase) => {
  expect(addMutedPhrase(["kohls"], phrase)).toEqual(["kohls"]);
});

it.each([
  ["25", 2500],
  ["25.", 2500],
  [" $1,299.99", 129999],
  ["19,99", 1999],
  ["19,5", 1950],
  ["cheap", null],
  ["-5", null],
  ["1.234", null],
])("parses the typed price %j as %s", (text, expectedCents) => {
  expect(parseTypedPriceCents(text)).toBe(expectedCents);
});
