import { extractPrice } from "./extract-price";

describe("amount formats", () => {
  it.each([
    ["Sofa $2400", 240000],
    ["Sofa $2,400.00", 240000],
    ["Torch - $57.1", 5710],
    ["Pen $.99", 99],
    ["Soup only 79¢", 79],
    ["Télé 1 299,99 $", 129999],
    ["Télé 1\u202f299,99\u00a0$", 129999],
    ["Poêle 24,99$", 2499],
    ["Phone 15 799$", 79900],
    ["Brick set 75407 $48", 4800],
  ])("reads %j as %i cents", (title, expectedCents) => {
    expect(extractPrice(title)?.priceCents).toBe(expectedCents);
  });

  it.each([
    ["Game US$20", "USD"],
    ["Game $20 USD", "USD"],
    ["Game C$20", "CAD"],
    ["Game CAD $20", "CAD"],
    ["Cable USB-C $20", null],
  ])("reads the currency of %j as %s", (title, expectedCurrency) => {
    expect(extractPrice(title)?.amount?.currency).toBe(expectedCurrency);
  });
});

describe("titles with several amounts", () => {
  it.each([
    ["a face value", "$40 cinema gift card $32", 3200],
    ["a trailing face value", "Cinema gift card $40 for $32", 3200],
    ["a face value in parentheses", "Cinema gift card ($40) $32", 3200],
    ["a bonus", "Headset + $20 GC $180", 18000],
    ["a threshold", "Boots $60, free shipping over $75", 6000],
    ["a leading threshold", "Free shipping on $35+: boots $60", 6000],
    ["a discount", "Save $50 on a tablet, now $199", 19900],
    ["a price drop", "Steamer - down 21% ($6.76) to $25.23 from $31.99", 2523],
    ["a unit price", "Snack bars ($0.66 per bar) $10.54", 1054],
    ["a calculation", "Game $34.99 - $3 coupon = $31.99", 3199],
    ["a stated worth", "$80 worth of snacks only $22", 2200],
    ["a multiple", "$100 ride gift cards (2x $50) $74.99", 7499],
    ["a shipping fee", "$6 shipping on the lamp for $30", 3000],
    ["a store credit", "Kettle $30 after store cash", 3000],
  ])("skips %s in %j", (_, title, expectedCents) => {
    expect(extractPrice(title)?.priceCents).toBe(expectedCents);
  });
});

it.each([
  "Up to $150 off phones",
  "$10 off $20+",
  "$10 off $50 household order",
  "Everything $9.99 & up",
  "Free Spirit jackets on sale",
  "Gifts under $25",
  "Winter sale: jackets from $29",
  "Up to 70% off clogs, sandals only $15",
  "Coilover kits $170-$370",
  "Retailer fined $5M",
  "Boots + free shipping",
  "Dyson vacuum is $100 cheaper today",
  "Save nearly $100 on a vacuum",
  "Spend $50, get $15",
  "50 $ de rabais sur les pneus",
  "Free Standard 2-Day Shipping",
  "Free tote with $50+",
  "Deodorant Aluminum Free (3-pack)",
  "Sugar-free gum",
  "Snacks that are all gluten free",
  "Buy one, get one free",
])("finds no price in %j", (title) => {
  expect(extractPrice(title)).toBeNull();
});

it("takes the starting price of one product", () => {
  expect(extractPrice("Ski jacket (3 colours) from $21.99")?.priceCents).toBe(2199);
});

it.each(["Free game of the week", "Puzzle game (PC) Free", "Puzzle game is free until Friday"])(
  "prices %j at 0",
  (title) => {
    expect(extractPrice(title)?.priceCents).toBe(0);
  },
);

it.each([
  ["Mop just $30 (Reg. $70)", 7000],
  ["Easel - $69 (was $179.97)", 17997],
  ["Steamer - down 21% ($6.76) to $25.23 from $31.99", 3199],
  ["Mop $30 (Reg. $20)", null],
  ["Mop $30 + free shipping w/ $35", null],
])("reads the list price of %j as %s", (title, expectedCents) => {
  expect(extractPrice(title)?.listPriceCents).toBe(expectedCents);
});
