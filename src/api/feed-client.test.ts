import { buildSource } from "@test/builders";
import { startLoopbackServer } from "@test/loopback-server";

import { httpFeedClient } from "./feed-client";

async function createEchoSource() {
  const origin = await startLoopbackServer((request, response) => response.end(request.url));
  return buildSource("alpha", {
    feedUrl: `${origin}/feed`,
    searchUrl: `${origin}/?q={query}&rss=1`,
  });
}

it("requests feedUrl when there is no query", async () => {
  expect(await httpFeedClient.fetchFeed(await createEchoSource())).toBe("/feed");
});

it.each([
  ['55" tv', "55%22+tv"],
  ["usb-c", "usb-c"],
  ["50%", "50%25"],
  ["at&t", "at%26t"],
  ["$& c++", "%24%26+c%2B%2B"],
])("encodes the query %j in searchUrl", async (query, expectedEncoding) => {
  const requestUrl = await httpFeedClient.fetchFeed(await createEchoSource(), { query });
  expect(requestUrl).toBe(`/?q=${expectedEncoding}&rss=1`);
});
