const HTTP_URL = /^https?:\/\/[^\s/?#]/i;

export function isHttpUrl(url: string): boolean {
  return HTTP_URL.test(url);
}

function parseUrl(url: string, baseUrl?: string): URL | null {
  try {
    return new URL(url, baseUrl);
  } catch {
    return null;
  }
}

/** Returns an absolute http(s) URL unchanged, resolves a relative one, and rejects the rest. */
export function resolveHttpUrl(url: string, baseUrl: string): string | null {
  // The URL class is slow on Hermes, so absolute URLs bypass it.
  if (isHttpUrl(url)) return url;
  if (url === "" || url.includes("<")) return null;
  const resolvedUrl = parseUrl(url, baseUrl)?.href;
  return resolvedUrl && isHttpUrl(resolvedUrl) ? resolvedUrl : null;
}

/** Release builds on both platforms refuse cleartext HTTP. */
export function upgradeToHttps(url: string): string {
  return url.replace(/^http:/i, "https:");
}

/** Returns the host name without "www.", or "" when `url` is invalid. */
export function getDisplayHost(url: string): string {
  return parseUrl(url)?.hostname.replace(/^www\./, "") ?? "";
}

/** Replaces the `{query}` placeholder of `urlTemplate` with the form-encoded `query`. */
export function expandUrlTemplate(urlTemplate: string, query: string): string {
  // Unlike encodeURIComponent, URLSearchParams does not throw on an unpaired surrogate.
  const encodedQuery = new URLSearchParams({ q: query }).toString().slice("q=".length);
  return urlTemplate.replace("{query}", encodedQuery);
}
