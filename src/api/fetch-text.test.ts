import { once } from "node:events";

import { startLoopbackServer } from "@test/loopback-server";

import { fetchText, MAX_BODY_LENGTH } from "./fetch-text";

it("decodes the body as UTF-8", async () => {
  const url = await startLoopbackServer((_, response) => response.end("Télé"));
  expect(await fetchText(url)).toBe("Télé");
});

it.each([
  ["user-agent", "Salewire (feed reader)"],
  ["cache-control", "no-cache"],
])("sends the %s header", async (name, expectedValue) => {
  const url = await startLoopbackServer((request, response) => response.end(request.headers[name]));
  expect(await fetchText(url)).toBe(expectedValue);
});

it.each([
  [403, "refused"],
  [406, "refused"],
  [429, "rateLimited"],
  [503, "serverError"],
])("rejects status %i as %s after one request", async (status, reason) => {
  const listener = jest.fn((_, response) => response.writeHead(status).end());
  const url = await startLoopbackServer(listener);
  await expect(fetchText(url)).rejects.toMatchObject({ reason });
  expect(listener).toHaveBeenCalledTimes(1);
});

it("rejects a reset connection as network", async () => {
  const url = await startLoopbackServer((request) => request.destroy());
  await expect(fetchText(url)).rejects.toMatchObject({ reason: "network" });
});

it("times out when the headers never arrive", async () => {
  const url = await startLoopbackServer(() => {});
  await expect(fetchText(url, { timeoutMs: 100 })).rejects.toMatchObject({ reason: "timeout" });
});

it("times out when the body stalls", async () => {
  const url = await startLoopbackServer((_, response) => response.write("<rss>"));
  await expect(fetchText(url, { timeoutMs: 200 })).rejects.toMatchObject({ reason: "timeout" });
});

it("closes the connection when the signal aborts", async () => {
  const controller = new AbortController();
  let closeEvent;
  const url = await startLoopbackServer((_, response) => {
    closeEvent = once(response, "close");
    controller.abort();
  });
  await expect(fetchText(url, { signal: controller.signal })).rejects.toThrow();
  await expect(closeEvent).resolves.toEqual([]);
});

it("refuses a declared length over 5 MB without reading the body", async () => {
  const url = await startLoopbackServer((_, response) =>
    response.writeHead(200, { "Content-Length": MAX_BODY_LENGTH + 1 }).flushHeaders(),
  );
  await expect(fetchText(url)).rejects.toMatchObject({ reason: "tooLarge" });
});

it("refuses a chunked body over 5 MB", async () => {
  const url = await startLoopbackServer((_, response) => {
    response.write("x".repeat(MAX_BODY_LENGTH));
    response.end("x");
  });
  await expect(fetchText(url)).rejects.toMatchObject({ reason: "tooLarge" });
});
