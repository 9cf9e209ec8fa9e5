import uniqBy from "lodash/uniqBy";

import { normalizeText } from "@/domain/text/normalize-text";
import type { Locality } from "@/models/geo";

const MAX_MATCH_COUNT = 8;
const MIN_PREFIX_LENGTH = 3;

/** "02134" or "02134-1001", and "M5V" or "M5V 2T6", without separators; the groups are the keys. */
const POSTCODE = /^(?:(\d{5})(?:\d{4})?|([a-z]\d[a-z])(?:\d[a-z]?\d?)?)$/;
const ABBREVIATIONS = new Map([
  ["saint", "st"],
  ["sainte", "ste"],
  ["fort", "ft"],
  ["mount", "mt"],
]);

export interface LocalityTable {
  /** "key|region|name|lat|lng", by descending population. */
  cities: string[];
  /** "postcode|lat|lng" */
  postcodes: string[];
  regionCodesByName: Record<string, string>;
}

/** Spellings of one name have one key: "Saint-Jérôme" and "St. Jerome" are "stjerome". */
export function createLocalityKey(name: string): string {
  const words = normalizeText(name.replaceAll("-", " ")).split(" ");
  return words.map((word) => ABBREVIATIONS.get(word) ?? word).join("");
}

function findRows(rows: string[], prefix: string): string[] {
  return rows.filter((row) => row.startsWith(prefix));
}

/** Matches a key such as "portlandme" or "portlandmaine". */
function findCitiesInRegion(key: string, { cities, regionCodesByName }: LocalityTable): string[] {
  return Object.entries(regionCodesByName).flatMap(([regionName, regionCode]) => {
    const suffix = [regionName, regionCode.toLowerCase()].find((candidate) =>
      key.endsWith(candidate),
    );
    return suffix ? findRows(cities, `${key.slice(0, -suffix.length)}|${regionCode}|`) : [];
  });
}

function parsePostcodeRow(row: string): Locality {
  const [label = "", lat, lng] = row.split("|");
  return { label, lat: Number(lat), lng: Number(lng) };
}

function parseCityRow(row: string): Locality {
  const [, region, name, lat, lng] = row.split("|");
  return { label: `${name}, ${region}`, lat: Number(lat), lng: Number(lng) };
}

function findCityRows(key: string, table: LocalityTable): string[] {
  const namedRows = findRows(table.cities, `${key}|`);
  if (namedRows.length > 0) return namedRows;
  const regionalRows = findCitiesInRegion(key, table);
  if (regionalRows.length > 0) return regionalRows;
  return key.length >= MIN_PREFIX_LENGTH ? findRows(table.cities, key) : [];
}

/** Matches a postcode, a city, a city with its state or province, or the start of a city's name. */
export function matchLocalities(text: string, table: LocalityTable): Locality[] {
  const key = createLocalityKey(text);
  const [, zipCode, postalPrefix] = POSTCODE.exec(key) ?? [];
  const postcode = zipCode ?? postalPrefix?.toUpperCase();
  if (postcode) return findRows(table.postcodes, `${postcode}|`).map(parsePostcodeRow);

  const cities = findCityRows(key, table).map(parseCityRow);
  return uniqBy(cities, ({ label }) => label).slice(0, MAX_MATCH_COUNT);
}
