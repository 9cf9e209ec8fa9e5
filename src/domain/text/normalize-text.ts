/** Whitespace other than a single space. */
export const IRREGULAR_WHITESPACE = /\s{2,}|[\t\n\r\u00a0]/g;

const NON_ASCII = /[\u0080-\uffff]/;
const COMBINING_MARKS = /[\u0300-\u036f\ufe0f]/g;
const APOSTROPHES_AND_HYPHENS = /['‘’\u2010\u2011-]/g;
/** Everything except digits and the letters of any script. */
const SEPARATORS = /[^a-z0-9\u00df-\u1fff\u3040-\ud7ff]+/g;

function removeAccents(text: string): string {
  // normalize() is a slow platform call on Android, and NFKD would expand "™" to letters.
  if (!NON_ASCII.test(text)) return text;
  return text.replaceAll("™", " ").normalize("NFKD").replace(COMBINING_MARKS, "");
}

/** Returns lower-case words separated by single spaces: "Kohl’s Wi-Fi café!" is "kohls wifi cafe". */
export function normalizeText(text: string): string {
  return removeAccents(text)
    .toLowerCase()
    .replace(APOSTROPHES_AND_HYPHENS, "")
    .replace(SEPARATORS, " ")
    .trim();
}

export function splitNormalizedWords(text: string): string[] {
  return normalizeText(text).split(" ").filter(Boolean);
}

export function collapseWhitespace(text: string): string {
  return text.replace(IRREGULAR_WHITESPACE, " ").trim();
}
