const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const MURMUR_MULTIPLIER = 0x5bd1e995;

function formatHex(hash: number): string {
  return (hash >>> 0).toString(16).padStart(8, "0");
}

/**
 * Returns a 64-bit hash as two independent 32-bit hashes.
 * Ids are stored, so the algorithm is part of the storage format and must not change.
 */
export function createDealId(sourceId: string, canonicalUrl: string): string {
  const text = `${sourceId} ${canonicalUrl}`;
  let high = FNV_OFFSET_BASIS;
  let low = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    high = Math.imul(high ^ code, FNV_PRIME);
    low = Math.imul(low ^ code, MURMUR_MULTIPLIER);
    low ^= low >>> 15;
  }
  return formatHex(high) + formatHex(low);
}
