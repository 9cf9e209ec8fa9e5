import { BUILT_IN_SOURCES } from "@/data/sources";
import { parseDeals } from "@/domain/deal/parse-deals";
import { formatPriceCents } from "@/lib/format-number";
import { icons } from "@iconify-json/fluent-emoji";

import { createSampleFeed, FIXED_DEAL_NUMBER } from "./create-sample-feed";
import { createSampleDeal } from "./sample-deals";
import { SAMPLE_PRODUCTS } from "./sample-products";

it.each(BUILT_IN_SOURCES)("renders $id so that the app reads back every price", async (source) => {
  const body = createSampleFeed(source, {
    origin: "http://127.0.0.1",
    newestDealNumber: FIXED_DEAL_NUMBER,
  });
  const deals = await parseDeals(body, source, Date.now());
  const locale = { languageTag: "en", regionCode: source.region };

  expect(deals.length).toBeGreaterThanOrEqual(15);
  expect(
    deals.map(
      ({ priceCents, currency }) => currency && formatPriceCents(priceCents, currency, locale),
    ),
  ).toEqual(deals.map(({ url }) => createSampleDeal(Number(/\d{6,}/.exec(url))).price));
});

it("has a picture for every product", () => {
  expect(SAMPLE_PRODUCTS.filter(({ emoji }) => !icons.icons[emoji])).toEqual([]);
});
