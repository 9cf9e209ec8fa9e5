import { bundledStoreFinder } from "./store-finder";

const findNearToronto = (query: string) => bundledStoreFinder.nearby(query, 43.65, -79.38);
const findLabels = (text: string) =>
  bundledStoreFinder.findLocalities(text).map(({ label }) => label);

describe("nearby", () => {
  it.each([
    ["Bestbuy.ca", "Best Buy"],
    ["The Home Depot", "Home Depot"],
    ["Apple laptops on clearance at walmart", "Walmart"],
    ["home d", "Home Depot"],
  ])("matches %j to the stores of %s", (query, chain) => {
    expect(findNearToronto(query)).not.toEqual([]);
    expect(findNearToronto(query)).toEqual(findNearToronto(chain));
  });

  it("returns stores nearest first", () => {
    const distances = findNearToronto("").map(({ distanceM }) => distanceM);
    expect(distances).toEqual([...distances].sort((left, right) => left - right));
  });

  it.each([
    ["a chain without a store within 100 km", "Target"],
    ["an unknown merchant", "Corner Shop"],
  ])("returns nothing for %s", (_, query) => {
    expect(findNearToronto(query)).toEqual([]);
  });
});

describe("findLocalities", () => {
  it.each([
    ["m5v 2t6", "M5V"],
    ["M5V2T6", "M5V"],
    ["02134-1001", "02134"],
    ["montreal", "Montréal, QC"],
    ["Portland, ME", "Portland, ME"],
    ["portland maine", "Portland, ME"],
    ["new york", "New York, NY"],
    ["st jerome", "Saint-Jérôme, QC"],
    ["winnip", "Winnipeg, MB"],
  ])("resolves %j to %s", (text, expectedLabel) => {
    expect(findLabels(text)).toEqual([expectedLabel]);
  });

  it("lists cities that share a name by population", () => {
    expect(findLabels("Portland").slice(0, 2)).toEqual(["Portland, OR", "Portland, ME"]);
  });

  it.each(["00000", "H0H 0H0", "Atlantis Deep", "|"])("finds nothing for %j", (text) => {
    expect(findLabels(text)).toEqual([]);
  });

  it("loads the table on first use, not on import", () => {
    jest.isolateModules(() => {
      const loadTable = jest.fn(() => ({ cities: [], postcodes: [], regionCodesByName: {} }));
      jest.doMock("@/data/localities.json", loadTable);
      const storeFinder = jest.requireActual("./store-finder").bundledStoreFinder;
      expect(loadTable).not.toHaveBeenCalled();
      storeFinder.findLocalities("Toronto");
      expect(loadTable).toHaveBeenCalled();
      jest.dontMock("@/data/localities.json");
    });
  });
});
