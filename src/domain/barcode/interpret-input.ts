import { collapseWhitespace } from "@/domain/text/normalize-text";
import { getDisplayHost, isHttpUrl } from "@/domain/url/http-url";
import type { ScannedCode } from "@/models/scanner";

import { expandUpcE, normalizeGtin } from "./gtin";

/** A GS1 Digital Link has the product's code in its path; group 1 is the code. */
const DIGITAL_LINK = /^[^?#]*\/01\/(\d{8,14})(?:[/?#]|$)/;

/** `text` is a 13-digit code when isCode is true. */
export interface ProductQuery {
  text: string;
  isCode: boolean;
}

export type ScanInput =
  | { kind: "product"; query: ProductQuery }
  | { kind: "link"; url: string; query?: ProductQuery }
  | { kind: "text"; text: string; query?: undefined }
  | { kind: "invalidCode"; query?: undefined };

function interpretGtin(gtin: string | null): ScanInput {
  return gtin ? { kind: "product", query: { text: gtin, isCode: true } } : { kind: "invalidCode" };
}

function normalizeUpcE(digits: string): string | null {
  return normalizeGtin(expandUpcE(digits) ?? "");
}

export function interpretScannedCode({ type, value }: ScannedCode): ScanInput {
  if (type === "upc-e") return interpretGtin(normalizeUpcE(value));
  if (type !== "qr") return interpretGtin(normalizeGtin(value));

  const text = value.trim();
  if (!isHttpUrl(text) || getDisplayHost(text) === "") return { kind: "text", text };
  // QR codes are often upper-case, and Android matches a scheme case-sensitively.
  const url = text.replace(/^https?/i, (scheme) => scheme.toLowerCase());
  const gtin = normalizeGtin(DIGITAL_LINK.exec(url)?.[1] ?? "");
  return { kind: "link", url, query: interpretGtin(gtin).query };
}

/** Exactly 8, 12 or 13 digits are a code, with or without the spaces printed under a barcode. */
export function interpretTypedText(text: string): ScanInput {
  const digits = text.replace(/[\s-]/g, "");
  if (/^(\d{8}|\d{12,13})$/.test(digits)) {
    return interpretGtin(normalizeUpcE(digits) ?? normalizeGtin(digits));
  }
  return { kind: "product", query: { text: collapseWhitespace(text), isCode: false } };
}
