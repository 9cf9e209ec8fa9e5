import { canonicalizeUrl } from "./canonicalize-url";

it.each([
  ["tracking parameters", "https://a.com/p?id=7&utm_source=rss&fbclid=x", "https://a.com/p?id=7"],
  ["scheme, www and host case", "HTTP://WWW.A.com/p", "https://a.com/p"],
  ["a fragment and a trailing slash", "https://a.com/p/#rss", "https://a.com/p"],
  ["parameter order", "https://a.com/p?b=2&a=1", "https://a.com/p?a=1&b=2"],
  [
    "a Slickdeals slug",
    "https://slickdeals.net/f/42-kettle-30",
    "https://slickdeals.net/f/42-kettle-25",
  ],
  [
    "a DealNews slug",
    "https://www.dealnews.com/Kettle-for-30/42.html?iref=rss",
    "https://www.dealnews.com/42.html?iref=rss-c196",
  ],
  [
    "a RedFlagDeals topic",
    "https://forums.redflagdeals.com/viewtopic.php?t=7&p=90#p90",
    "https://forums.redflagdeals.com/viewtopic.php?p=90#p90",
  ],
])("ignores %s", (_, url, otherUrl) => {
  expect(canonicalizeUrl(url)).toBe(canonicalizeUrl(otherUrl));
});

it.each([
  ["a significant parameter", "https://a.com/?p=1", "https://a.com/?p=2"],
  ["path case", "https://a.com/aB", "https://a.com/Ab"],
  ["a post number", "https://slickdeals.net/f/42-kettle", "https://slickdeals.net/f/421-kettle"],
])("distinguishes %s", (_, url, otherUrl) => {
  expect(canonicalizeUrl(url)).not.toBe(canonicalizeUrl(otherUrl));
});
