import { buildDeal, buildSource } from "@test/builders";

it.each([
  ["redflagdeals", "[Bestbuy.ca] Kettle - $30", "Best Buy"],
  ["redflagdeals", "[Dana's No Frills] Soup $1", "No Frills"],
  ["redflagdeals", "[Corner Shop] Soup $1", "Corner Shop"],
  ["dealcatcher", "The Home Depot - Drill - 20V $99", "Home Depot"],
  ["bensbargains", "Work at Home Desk $99 at Desk Barn", "Desk Barn"],
  ["bensbargains", "Drill $99 at Tools.woot!", "Woot"],
  ["camelcamelcamel", "Kettle - down 10% ($3) to $27 from $30", "Amazon"],
  ["hip2save", "Jacket Just $8 on SamsClub.com (Reg. $19)", "Sam's Club"],
  ["alpha", "Amazon Basics tape $9 at Woot", "Woot"],
  ["alpha", "Walmart’s winter clearance", "Walmart"],
  ["alpha", "Save on Apple laptops", null],
  ["alpha", "Steam Mop $30", null],
  ["alpha", "The best buy of the year hits its target", null],
])("reads the merchant of the %s title %j as %s", (publisher, title, expectedMerchant) => {
  expect(buildDeal(title, {}, buildSource(publisher)).merchant).toBe(expectedMerchant);
});

it.each([
  ["Kettle Co via Amazon [amazon.com] has the kettle for $30.", "Amazon"],
  ["Acme Tools has the kettle for $30.", "Acme Tools"],
  ["Beating Amazon by $5, Anker is now offering the kettle.", "Anker"],
  ["This Kettle has a timer.", null],
])("reads the merchant of the summary %j as %s", (summary, expectedMerchant) => {
  expect(buildDeal("Kettle $30", { summary }).merchant).toBe(expectedMerchant);
});
