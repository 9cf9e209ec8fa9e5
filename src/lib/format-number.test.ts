import { formatDiscount, formatMeters, formatPriceCents } from "./format-number";

const createLocale = (regionCode: string) => ({ languageTag: `en-${regionCode}`, regionCode });

it.each([
  [24800, "USD", "US", "$248"],
  [179999, "CAD", "US", "CA$1,799.99"],
  [1050, "CAD", "CA", "$10.50"],
  [2000, "USD", "CA", "US$20"],
  [2000, "USD", "AU", "US$20"],
  [0, "USD", "US", "Free"],
] as const)(
  "formats %i %s cents in region %s as %s",
  (cents, currency, regionCode, expectedText) => {
    expect(formatPriceCents(cents, currency, createLocale(regionCode))).toBe(expectedText);
  },
);

it.each([
  [24800, 39999, "38% off"],
  [1, 39999, "99% off"],
])("formats the discount of %i from %i cents as %s", (priceCents, listPriceCents, expectedText) => {
  expect(formatDiscount(priceCents, listPriceCents)).toBe(expectedText);
});

it.each([
  [800, "CA", "0.8 km"],
  [800, "US", "0.5 mi"],
  [42_400, "CA", "42 km"],
])("formats %i m in region %s as %s", (meters, regionCode, expectedText) => {
  expect(formatMeters(meters, createLocale(regionCode))).toBe(expectedText);
});
