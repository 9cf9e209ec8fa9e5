import { buildRss } from "@test/builders";
import { startLoopbackServer } from "@test/loopback-server";

import { createProductLookup } from "./product-lookup";

async function createLookup(listener, timeoutMs?: number) {
  return createProductLookup(`${await startLoopbackServer(listener)}/?q={query}`, timeoutMs);
}

const serveBody = (body: string) => createLookup((_, response) => response.end(body));

it("reads the title, price, image and link of a product", async () => {
  const lookup = await serveBody(
    buildRss([
      {
        title: "$1,449.99 - Laptop - 16 GB + $50 gift card",
        link: "https://market.example/p/1",
        description:
          '<img src="https://market.example/1.jpg"><img src="https://market.example/pixel">',
      },
    ]),
  );
  expect(await lookup.byText("laptop")).toEqual([
    {
      code: null,
      title: "Laptop - 16 GB + $50 gift card",
      priceCents: 144999,
      currency: "USD",
      imageUrl: "https://market.example/1.jpg",
      detailUrl: "https://market.example/p/1",
    },
  ]);
});

it.each(["Laptop", "$0.00 - Laptop"])("has no price for the title %j", async (title) => {
  const lookup = await serveBody(buildRss([title]));
  expect(await lookup.byText("laptop")).toMatchObject([{ title: "Laptop", priceCents: null }]);
});

it.each([
  ["0012345678905", "/?q=012345678905"],
  ["0000096385074", "/?q=96385074"],
  ["5901234123457", "/?q=5901234123457"],
])("requests the code %s as %s", async (code, expectedUrl) => {
  const lookup = await createLookup((request, response) => response.end(buildRss([request.url])));
  expect(await lookup.byCode(code)).toMatchObject([{ title: expectedUrl, code }]);
});

it("returns no products for an empty feed", async () => {
  const lookup = await serveBody(buildRss([]));
  expect(await lookup.byText("theremin")).toEqual([]);
});

it.each([
  ["timeout", () => {}, 100],
  ["network", (request) => request.destroy(), undefined],
  ["refused", (_, response) => response.writeHead(403).end(), undefined],
  ["notFeed", (_, response) => response.end("<html>Are you a human?</html>"), undefined],
])("rejects with %s instead of returning no products", async (reason, listener, timeoutMs) => {
  const lookup = await createLookup(listener, timeoutMs);
  await expect(lookup.byText("laptop")).rejects.toMatchObject({ reason });
});
