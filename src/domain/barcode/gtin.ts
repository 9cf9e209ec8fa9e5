const GTIN_LENGTH = 13;

function hasValidCheckDigit(digits: string): boolean {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return weightedSum % 10 === 0;
}

/** Returns the 13-digit form of an EAN-8, UPC-A, EAN-13 or GTIN-14, or null when it is invalid. */
export function normalizeGtin(digits: string): string | null {
  if (!/^(\d{8}|\d{12,13}|0\d{13})$/.test(digits) || !hasValidCheckDigit(digits)) return null;
  return digits.padStart(GTIN_LENGTH, "0").slice(-GTIN_LENGTH);
}

/** Returns the UPC-A form of an 8-digit UPC-E, or null when `digits` is not shaped like one. */
export function expandUpcE(digits: string): string | null {
  if (!/^[01]\d{7}$/.test(digits)) return null;
  const payload = digits.slice(1, 6);
  // The seventh digit says where the zeros were removed.
  const mode = Number(digits[6]);

  let expandedPayload = `${payload}0000${mode}`;
  if (mode <= 2) expandedPayload = `${payload.slice(0, 2)}${mode}0000${payload.slice(2)}`;
  else if (mode <= 4) expandedPayload = `${payload.slice(0, mode)}00000${payload.slice(mode)}`;
  return `${digits[0]}${expandedPayload}${digits[7]}`;
}

/** Returns the printed form of a 13-digit code: its EAN-8 or UPC-A form when it has one. */
export function shortenGtin(gtin: string): string {
  if (gtin.startsWith("00000")) return gtin.slice(-8);
  return gtin.startsWith("0") ? gtin.slice(-12) : gtin;
}
