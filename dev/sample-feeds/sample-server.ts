import { BUILT_IN_SOURCES } from "@/data/sources";
import { icons } from "@iconify-json/fluent-emoji";
import escape from "lodash/escape";
import type { RequestListener, ServerResponse } from "node:http";

import { createSampleFeed, type SampleFeedOptions } from "./create-sample-feed";
import { SAMPLE_PRODUCTS } from "./sample-products";

export const FAILING_SOURCE_ID = "clarkdeals";

const LATENCIES_MS = [300, 1500, 600, 900, 1200, 450, 1800, 750];

type SampleServerOptions = Pick<SampleFeedOptions, "newestDealNumber" | "entryCount"> & {
  hasLatency?: boolean;
};

function serveImage(fileName: string, response: ServerResponse): void {
  const icon = icons.icons[fileName.replace(".svg", "")];
  if (!icon) return void response.writeHead(404).end();
  response.writeHead(200, { "Content-Type": "image/svg+xml", "Cache-Control": "max-age=86400" });
  response.end(
    `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" viewBox="-4 -4 40 40">${icon.body}</svg>`,
  );
}

function serveFeed(
  sourceId: string,
  url: URL,
  response: ServerResponse,
  options: SampleServerOptions,
): void {
  const { hasLatency = true, ...feedOptions } = options;
  const sourceIndex = BUILT_IN_SOURCES.findIndex(({ id }) => id === sourceId);
  const source = BUILT_IN_SOURCES[sourceIndex];
  if (!source) return void response.writeHead(404).end();

  setTimeout(
    () => {
      if (source.id === FAILING_SOURCE_ID) return void response.writeHead(503).end();
      const query = url.searchParams.get("q") ?? undefined;
      response.writeHead(200, { "Content-Type": "application/xml; charset=utf-8" });
      response.end(createSampleFeed(source, { ...feedOptions, origin: url.origin, query }));
    },
    hasLatency ? LATENCIES_MS[sourceIndex % LATENCIES_MS.length] : 0,
  );
}

function renderProductFeed(query: string): string {
  const items = SAMPLE_PRODUCTS.filter(({ name }) =>
    name.toLowerCase().includes(query.toLowerCase()),
  ).map(
    ({ name, listPrice }, index) =>
      `<item><title>$${listPrice}.00 - ${escape(name)}</title><link>https://shop.example/p/${index}</link></item>`,
  );
  return `<rss version="2.0"><channel>${items.join("")}</channel></rss>`;
}

/** Serves /feeds/<source id>[?q=<query>], /products?q=<query> and /images/<emoji>.svg. */
export function createSampleListener(options: SampleServerOptions = {}): RequestListener {
  return (request, response) => {
    const url = new URL(request.url ?? "/", `http://${request.headers.host}`);
    const [, directory, name = ""] = url.pathname.split("/");
    response.setHeader("Access-Control-Allow-Origin", "*");
    response.setHeader("Access-Control-Allow-Headers", "*");
    response.setHeader("Timing-Allow-Origin", "*");

    if (request.method === "OPTIONS") response.writeHead(204).end();
    else if (directory === "feeds") serveFeed(name, url, response, options);
    else if (directory === "products")
      response.end(renderProductFeed(url.searchParams.get("q") ?? ""));
    else serveImage(name, response);
  };
}
