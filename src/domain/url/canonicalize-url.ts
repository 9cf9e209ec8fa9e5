import { POST_NUMBER_PATTERNS } from "@/data/publisher-dialects";

/** Groups: host without "www.", path, query. */
const URL_PARTS = /^https?:\/\/(?:www\.)?([^/?#]*)([^?#]*)\??([^#]*)/i;

const TRACKING_PREFIXES = ["utm_", "mc_", "cm_", "pd_rd_", "pf_rd_"];
// prettier-ignore
const TRACKING_PARAMETERS = new Set([
  "gclid", "gbraid", "wbraid", "dclid", "fbclid", "msclkid", "igshid", "srsltid", "_ga",
  "ref", "ref_", "iref", "tag", "ascsubtag", "linkcode", "linkid", "nm_mc",
  "affid", "aff_id", "clickid", "irclickid", "irgwc", "cjevent",
]);

function isSignificantParameter(parameter: string): boolean {
  const [name = ""] = parameter.toLowerCase().split("=");
  if (name === "" || TRACKING_PARAMETERS.has(name)) return false;
  return !TRACKING_PREFIXES.some((prefix) => name.startsWith(prefix));
}

/**
 * Returns the identity of a link: no scheme, "www.", fragment or tracking parameters.
 * A link whose slug changes when the post is edited is reduced to its host and post number.
 */
export function canonicalizeUrl(url: string): string {
  const [, mixedCaseHost = url, path = "", query = ""] = URL_PARTS.exec(url) ?? [];
  const host = mixedCaseHost.toLowerCase();
  const address = host + (path.endsWith("/") ? path.slice(0, -1) : path);
  const parameters = query.split("&").filter(isSignificantParameter).sort();
  const canonicalUrl = parameters.length > 0 ? `${address}?${parameters.join("&")}` : address;

  for (const pattern of POST_NUMBER_PATTERNS) {
    const postNumber = pattern.exec(canonicalUrl)?.[1];
    if (postNumber) return `${host}#${postNumber}`;
  }
  return canonicalUrl;
}
