const splitNames = (names: string): string[] => names.trim().split(/,\s+/);

/** Merchants with no physical stores. */
export const ONLINE_ONLY_MERCHANTS: string[] = splitNames(`
  Amazon, AliExpress, Backcountry, BuyDig, Chewy, eBay, Epic Games, Etsy, Fanatical, GOG,
  Green Man Gaming, Groupon, HSN, Humble Bundle, Meh, Monoprice, MorningSave, Newegg,
  Nintendo eShop, Overstock, PlayStation Store, QVC, Shein, SideDeal, StackSocial, Steam, Temu,
  Well.ca, Woot, Zappos, 6pm`);

export const RETAILERS: string[] = splitNames(`
  Academy Sports, Ace Hardware, Adorama, Aldi, B&H Photo, Barnes & Noble, Bass Pro Shops,
  Bath & Body Works, Belk, Best Buy, BJ's, Cabela's, Canada Computers, Canadian Tire, Costco, CVS,
  Dick's Sporting Goods, Dollar General, Dollar Tree, Dollarama, DSW, Food Basics, FreshCo, GameStop,
  Giant Tiger, Harbor Freight, Home Depot, Home Hardware, IKEA, Indigo, JCPenney, Kohl's, Kroger,
  Loblaws, London Drugs, Lowe's, Macy's, Marshalls, Memory Express, Menards, Michaels,
  Micro Center, MEC, No Frills, Nordstrom, Nordstrom Rack, Office Depot, Old Navy, Petco, PetSmart,
  Princess Auto, Publix, Real Canadian Superstore, REI, Rexall, RONA, Safeway, Sam's Club, Scheels,
  Sephora, Shoppers Drug Mart, Sobeys, Sport Chek, Staples, Target, TJ Maxx, Tractor Supply, Ulta,
  Walgreens, Walmart, Wayfair`);

/** Manufacturers that sell directly and through retailers. */
export const BRANDS: string[] = splitNames(`
  adidas, Anker, Apple, Athleta, Bluetti, Bose, Columbia, Crocs, Dell, Dyson, EcoFlow, Gap, Hoka,
  HP, Jackery, Lands' End, LEGO, Lenovo, LG, lululemon, Microsoft, New Balance, Nike, Puma, Reebok,
  Samsung, Under Armour`);

/** Names that also occur in product titles, so that a bare mention does not identify the merchant. */
export const AMBIGUOUS_MERCHANTS: string[] = [
  ...BRANDS,
  ...splitNames("Chewy, Indigo, Meh, Staples, Steam, Well.ca"),
];

export const MERCHANTS_BY_ALIAS: Record<string, string> = {
  "Academy Sports + Outdoors": "Academy Sports",
  "B&H": "B&H Photo",
  "B&H Photo Video": "B&H Photo",
  "BJ's Wholesale Club": "BJ's",
  "Costco Wholesale": "Costco",
  "Dell Technologies": "Dell",
  "Dick's": "Dick's Sporting Goods",
  RCSS: "Real Canadian Superstore",
  "Ulta Beauty": "Ulta",
  "Woot! An Amazon Company": "Woot",
};
